// A monitor's standing: its status and the streaks behind it, moved on by one cycle at a time.
const {freshForMs} = require('./freshness');

const freshStanding = (status, since) => ({
  status,
  since,
  checkedAt: null,
  failing: [],
  lastFailures: [],
  upRun: 0,
  degradedRun: 0,
  allFailedRun: 0,
  downSpan: null,
});

const hasFailed = outcome => outcome.error !== null;

const statusOf = (failedCount, threshold) => {
  if (failedCount >= threshold) {
    return 'down';
  }
  return failedCount > 0 ? 'degraded' : 'up';
};

// `outcomes` holds one {location, checkedAt, error} for each location that reported; a pass has a null error.
const nextStanding = (monitor, before, outcomes) => {
  const times = outcomes.map(outcome => outcome.checkedAt);
  const checkedAt = Math.max(Math.min(...times), before.checkedAt ?? 0);
  const failed = outcomes
    .filter(hasFailed)
    .map(({location, error}) => ({location, error}));
  const lastFailures = failed.concat(
    before.lastFailures.filter(({location}) =>
      outcomes.every(outcome => outcome.location !== location),
    ),
  );
  // Silence is not recovery.
  const heldDown =
    before.status === 'down' &&
    failed.length < monitor.failThreshold &&
    lastFailures.length >= monitor.failThreshold;
  const failing = heldDown ? lastFailures : failed;
  const status = statusOf(failing.length, monitor.failThreshold);
  const spanGoesOn = before.downSpan && checkedAt <= before.downSpan.to;
  return {
    status,
    since: status === before.status ? before.since : checkedAt,
    checkedAt,
    failing,
    lastFailures,
    upRun: status === 'up' ? before.upRun + 1 : 0,
    degradedRun: status === 'degraded' ? before.degradedRun + 1 : 0,
    allFailedRun:
      failed.length === outcomes.length ? before.allFailedRun + 1 : 0,
    // Until the next cycle says otherwise, time Down ends where this one goes stale.
    downSpan:
      status === 'down'
        ? {
            from: spanGoesOn ? before.downSpan.from : checkedAt,
            to: Math.max(checkedAt, ...times) + freshForMs(monitor),
          }
        : null,
  };
};

// The Down spans to store, keyed by `from`, when `after` takes over from `before` at time `at`.
const changedDownSpans = (before, after, at) => {
  const spans = after.downSpan ? [after.downSpan] : [];
  const {downSpan} = before;
  return downSpan && downSpan.from !== after.downSpan?.from
    ? [{from: downSpan.from, to: Math.min(downSpan.to, at)}, ...spans]
    : spans;
};

module.exports = {changedDownSpans, freshStanding, hasFailed, nextStanding};
