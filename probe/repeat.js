const {setTimeout: sleep} = require('node:timers/promises');

// A failed connection to several addresses has only a code.
const reasonOf = error => error.message || error.code;

// Runs `task` again and again, pausing between runs for `pauseMs`, or for the ms that it gives.
// A failure is logged when it begins and when it ends. Gives a function that stops it.
const repeat = (name, pauseMs, log, task) => {
  const stopping = new AbortController();
  const {signal} = stopping;

  const loop = async () => {
    let failure = null;
    while (!signal.aborted) {
      let pause = pauseMs;
      try {
        pause = (await task(signal)) ?? pauseMs;
        if (failure !== null) {
          log.info(`${name} works again.`);
        }
        failure = null;
      } catch (error) {
        if (!signal.aborted && reasonOf(error) !== failure) {
          failure = reasonOf(error);
          log.error(`${name} failed, and will be retried: ${failure}`);
        }
      }
      await sleep(pause, null, {signal}).catch(() => {});
    }
  };

  const finished = loop();
  return () => {
    stopping.abort();
    return finished;
  };
};

module.exports = {repeat};
