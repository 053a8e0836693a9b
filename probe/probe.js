// One location: fetches its monitors, checks them on time and delivers the results.
const path = require('node:path');
const {SECOND, fromIso, toIso} = require('../rules/time');
const {callServer} = require('./callServer');
const {startOutbox} = require('./outbox');
const {repeat} = require('./repeat');
const {runCheck} = require('./runCheck');
const {createScheduler} = require('./scheduler');
const {openSpool} = require('./spool');

const POLL_SEC = 20;
const RETRY_MS = 2 * SECOND;
// A bulk import changes the list all the time, so a longer list is fetched less often.
const refetchPauseMs = monitors => 100 + monitors.length / 4;

// Gives a function that stops the probe, keeping undelivered results on disk.
const startProbe = ({serverUrl, token, dataDir}, log) => {
  const scheduler = createScheduler();
  let version = '';
  let location;
  let outbox;
  let timer;
  // The server's clock, carried on by ours. This host's own date plays no part.
  let clockOffset;
  const now = () => Math.floor(performance.now() + clockOffset);

  const run = async ({monitor, cycleAt}) => {
    const checkedAt = toIso(Math.max(now(), cycleAt));
    const outcome = await runCheck({...monitor, location});
    const result = {
      monitorId: monitor.id,
      startAt: monitor.startAt,
      cycleAt: toIso(cycleAt),
      checkedAt,
      ...outcome,
    };
    // Someone is waiting to see a first result.
    outbox.add(result, {
      routine: outcome.ok && result.cycleAt !== result.startAt,
    });
  };

  const startDueCheck = () => {
    clearTimeout(timer);
    const {check, waitMs} = scheduler.takeDue(now());
    timer = setTimeout(startDueCheck, waitMs);
    if (check) {
      run(check);
    }
  };

  const deliver = (body, signal) =>
    callServer(`${serverUrl}/probe/results`, {token, body, signal});

  const stopPolling = repeat(
    'Fetching monitors',
    RETRY_MS,
    log,
    async signal => {
      const answer = await callServer(
        `${serverUrl}/probe/monitors?version=${version}&wait=${POLL_SEC}`,
        {token, signal, heldMs: POLL_SEC * SECOND},
      ).catch(error => {
        // The server may come back from a backup, with other monitors under the same version.
        version = '';
        if (error.status === 401) {
          scheduler.assign([], now());
        }
        throw error;
      });
      clockOffset = fromIso(answer.serverTime) - performance.now();
      location = answer.location;
      outbox ??= startOutbox(
        deliver,
        openSpool(path.join(dataDir, `probe-${location}.db`)),
        log,
      );
      version = answer.version;
      if (answer.monitors) {
        scheduler.assign(answer.monitors, now());
        startDueCheck();
      }
      return refetchPauseMs(answer.monitors ?? []);
    },
  );

  return async () => {
    await stopPolling();
    clearTimeout(timer);
    await outbox?.stop();
  };
};

module.exports = {startProbe};
