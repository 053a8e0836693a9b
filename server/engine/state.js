// What the engine keeps for each monitor.
const {freshCycles} = require('../../rules/cycles');
const {MAX_CLOCK_AHEAD_MS} = require('../../rules/limits');
const {reportsToUs} = require('../../rules/monitorTypes');
const {freshReports} = require('../../rules/reports');

// The state after creation, a pause, a resume or an edit of check settings.
const restartedState = (monitor, now) => ({
  cycles: freshCycles(monitor.paused ? 'paused' : 'pending', now),
  // A paused monitor still shows how it last did. Any other restart makes those results misleading.
  latest: (monitor.paused && monitor.state?.latest) || [],
  skipped: [],
  hours: monitor.state?.hours ?? [],
  reports: reportsToUs(monitor.type) ? freshReports() : undefined,
});

const startAtOf = monitor => monitor.restartedAt ?? monitor.createdAt;

const without = (list, location) =>
  list.filter(item => item.location !== location);

const noteLatest = (state, result, now) => {
  const {monitorId, locationId, cycleAt, startAt, ...latest} = result;
  const known = state.latest.find(({location}) => location === result.location);
  const outranked =
    known?.checkedAt > result.checkedAt &&
    known.checkedAt <= now + MAX_CLOCK_AHEAD_MS;
  if (!outranked) {
    state.latest = [...without(state.latest, result.location), latest];
    state.skipped = without(state.skipped, result.location);
  }
};

const noteSkipped = (state, {location, skipped}) => {
  state.skipped = [...without(state.skipped, location), {location, skipped}];
};

module.exports = {noteLatest, noteSkipped, restartedState, startAtOf};
