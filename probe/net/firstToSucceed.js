// Starts an attempt every `staggerMs`, or sooner when one fails, and leaves the earlier ones running.
// Node's own autoSelectFamily abandons them, which fails a distant host that has a broken second address.
const firstToSucceed = (attempts, staggerMs, deadline) =>
  new Promise((resolve, reject) => {
    const errors = [];
    let started = 0;
    let timer;

    const startNoMore = () => {
      started = attempts.length;
      clearTimeout(timer);
    };

    const startNext = () => {
      clearTimeout(timer);
      if (started === attempts.length) {
        return;
      }
      const attempt = attempts[started++];
      if (started < attempts.length) {
        timer = setTimeout(startNext, staggerMs);
      }
      attempt().then(
        value => {
          startNoMore();
          resolve(value);
        },
        error =>
          errors.push(error) === attempts.length ? reject(errors) : startNext(),
      );
    };

    deadline.atEnd(startNoMore);
    startNext();
  }).catch(errors => {
    // A family that this host cannot reach at all says least about the target.
    const unroutable = ['ENETUNREACH', 'EADDRNOTAVAIL', 'EAFNOSUPPORT'];
    throw errors.find(error => !unroutable.includes(error.code)) ?? errors[0];
  });

module.exports = {firstToSucceed};
