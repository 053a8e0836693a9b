// Decides which monitors to check when. Times are the server's.
const {currentCycleAt, nextCycleAt} = require('../rules/schedule');
const {SECOND, fromIso} = require('../rules/time');

// Checks start one at a time, or each would be timed with the others' connection set-up in it.
const GAP_MS = 2;
const GAP_AFTER_TLS_MS = 10;
// With this many waiting, as after a start or a bulk import, keeping up matters more.
const LONG_QUEUE = 50;

const gapAfter = ({target}, queued) =>
  target.startsWith('https:') && queued < LONG_QUEUE
    ? GAP_AFTER_TLS_MS
    : GAP_MS;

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

    // Gives the `check` to start now, if any, as {monitor, cycleAt}, and how long until there may be another.
    takeDue(now) {
      let next;
      let queued = 0;
      let waitMs = SECOND;
      for (const entry of entries.values()) {
        const clockWasSetBack =
          entry.dueAt - now > 2 * entry.schedule.intervalSec * SECOND;
        if (entry.dueAt <= now || clockWasSetBack) {
          queued += 1;
          // The most recently due goes first, so that catching up delays no regular or first check.
          next = next?.dueAt >= entry.dueAt ? next : entry;
        } else {
          waitMs = Math.min(waitMs, entry.dueAt - now);
        }
      }
      if (!next) {
        return {waitMs};
      }
      const {monitor, schedule} = next;
      next.dueAt = nextCycleAt(schedule, now);
      return {
        check: {monitor, cycleAt: currentCycleAt(schedule, now)},
        waitMs: queued > 1 ? gapAfter(monitor, queued) : waitMs,
      };
    },
  };
};

module.exports = {createScheduler};
