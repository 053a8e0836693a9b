// The work that time alone brings on: cycles that stop waiting, missed reports, silent locations.
const {setImmediate: yieldTurn} = require('node:timers/promises');
const {HOUR, SECOND, toIso} = require('../../rules/time');
const {listIdsDueBy} = require('../store/monitors');
const {readPulse, savePulse} = require('../store/pulse');
const {advanceMonitors} = require('./advance');
const {excuseDowntime, takeDeadlines} = require('./reports');
const {alertSilentLocations} = require('./silence');

const PULSE_MS = 5 * SECOND;
// A longer gap between pulses means that we were down or asleep, or that the clock jumped.
const STALLED_AFTER_MS = 20 * SECOND;
const MONITORS_A_STEP = 200;

const advanceDueBy = async (context, time, gather) => {
  const ids = await listIdsDueBy(context.db, time);
  while (ids.length > 0) {
    await advanceMonitors(context, ids.splice(0, MONITORS_A_STEP), gather);
    await yieldTurn();
  }
};

const createTicker = context => {
  const {db, clock, log} = context;
  let pulsedAt = null;
  let tickedAt = null;

  const pulse = async now => {
    const aliveAt = await readPulse(db);
    if (pulsedAt !== null && Math.abs(now - aliveAt) > STALLED_AFTER_MS) {
      log.info(
        `Time went from ${toIso(aliveAt)} to ${toIso(
          now,
        )}: the clock was set, or the server was held up.`,
      );
    }
    if (pulsedAt === null || now - aliveAt > STALLED_AFTER_MS) {
      context.upSince = now;
      const downtime = {from: aliveAt ?? now, to: now};
      await advanceDueBy(context, now + HOUR, excuseDowntime(downtime));
    }
    context.upSince = Math.min(context.upSince, now);
    await savePulse(db, now);
    await alertSilentLocations(context);
    pulsedAt = now;
  };

  return {
    async tick() {
      const now = clock.now();
      if (pulsedAt === null || Math.abs(now - pulsedAt) >= PULSE_MS) {
        await pulse(now);
      }
      await advanceDueBy(context, now, takeDeadlines);
      tickedAt = now;
    },
    isStalled: () => clock.now() - tickedAt > STALLED_AFTER_MS,
  };
};

module.exports = {createTicker};
