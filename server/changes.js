const {EventEmitter} = require('node:events');

// Another process sharing the database cannot wake us, so waiting also looks again this often.
const LOOK_AGAIN_MS = 1000;

// Lets long polls wait for a topic to change.
const createChanges = () => {
  const topics = new EventEmitter().setMaxListeners(0);
  let closed = false;

  const pause = (topic, ms) =>
    new Promise(resolve => {
      const wake = () => {
        clearTimeout(timer);
        topics.off(topic, wake);
        resolve();
      };
      const timer = setTimeout(wake, ms);
      topics.on(topic, wake);
    });

  return {
    announce: topic => topics.emit(topic),

    // Returns once `isOver` says so, `waitMs` has passed, or the server is stopping.
    async waitUntil(topic, waitMs, isOver) {
      const deadline = performance.now() + waitMs;
      while (!closed && performance.now() < deadline && !(await isOver())) {
        await pause(
          topic,
          Math.min(LOOK_AGAIN_MS, deadline - performance.now()),
        );
      }
    },

    close() {
      closed = true;
      topics.eventNames().forEach(topic => topics.emit(topic));
    },
  };
};

module.exports = {createChanges};
