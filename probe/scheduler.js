// Decides which monitors to check when. Times are the server's.
const {currentCycleAt, nextCycleAt} = require('../rules/schedule');
const {SECOND, fromIso} = require('../rules/time');

// However many are due, as after a start or a bulk import, they begin at this pace.
const STARTS_AT_ONCE = 20;
const PACE_MS = 40;

const entryFor = (monitor, now) => {
  const {intervalSec, phaseMs, startAt, lastCheckedAt} = monitor;
  const schedule = {intervalSec, phaseMs, startAt: fromIso(startAt)};
  const checked = fromIso(lastCheckedAt) >= currentCycleAt(schedule, now);
  return {
    monitor,
    schedule,
    dueAt: checked ? nextCycleAt(schedule, now) : currentCycleAt(schedule, now),
  };
};

const createScheduler = () => {
  let entries = new Map();

  return {
    assign(monitors, now) {
      entries = new Map(
        monitors.map(monitor => {
          const known = entries.get(monitor.id);
          const unchanged = known?.monitor.startAt === monitor.startAt;
          return [monitor.id, unchanged ? known : entryFor(monitor, now)];
        }),
      );
    },

    // Gives the checks to start now, as {monitor, cycleAt}, and how long until there may be more.
    takeDue(now) {
      const due = [];
      let waitMs = SECOND;
      for (const entry of entries.values()) {
        const clockWasSetBack =
          entry.dueAt - now > 2 * entry.schedule.intervalSec * SECOND;
        if (entry.dueAt <= now || clockWasSetBack) {
          due.push(entry);
        } else {
          waitMs = Math.min(waitMs, entry.dueAt - now);
        }
      }
      // The most recently due go first, so that catching up delays no regular or first check.
      const starting = due
        .sort((a, b) => b.dueAt - a.dueAt)
        .slice(0, STARTS_AT_ONCE);
      const checks = starting.map(entry => {
        entry.dueAt = nextCycleAt(entry.schedule, now);
        return {
          monitor: entry.monitor,
          cycleAt: currentCycleAt(entry.schedule, now),
        };
      });
      return {checks, waitMs: due.length > starting.length ? PACE_MS : waitMs};
    },
  };
};

module.exports = {createScheduler};
