const {CheckFailure, TIMED_OUT} = require('./failures');

// One check's time limit, and the owner of what it opens. Far lighter than an AbortController.
const startDeadline = timeoutMs => {
  const cleanUps = [];
  let over = false;
  let timer;
  const passed = new Promise((_, reject) => {
    timer = setTimeout(() => reject(new CheckFailure(TIMED_OUT)), timeoutMs);
  });
  passed.catch(() => {});

  return {
    timeoutMs,
    race: work => Promise.race([work, passed]),
    atEnd: cleanUp => (over ? cleanUp() : cleanUps.push(cleanUp)),
    end() {
      over = true;
      clearTimeout(timer);
      cleanUps.forEach(cleanUp => cleanUp());
    },
  };
};

module.exports = {startDeadline};
