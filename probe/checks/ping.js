const {execFile} = require('node:child_process');
const {isIPv6} = require('node:net');
const {CannotCheck, CheckFailure, TIMED_OUT} = require('../failures');
const {firstToSucceed} = require('../net/firstToSucceed');
const {resolveHost} = require('../net/resolve');
const {startStopwatch} = require('../net/stopwatch');

const PACKETS = 3;
const MAX_SPACING_MS = 1000;
const NO_REPLY = 'No reply to ping';

const errorOf = (error, output) => {
  if (error?.code === 'ENOENT') {
    return new CannotCheck('ping is not installed');
  }
  if (
    error?.code === 'EACCES' ||
    /not permitted|permission denied/i.test(output)
  ) {
    return new CannotCheck('ping is not permitted to open a socket');
  }
  if (typeof error?.code === 'string') {
    return error;
  }
  return new CheckFailure(
    /unreachable/i.test(output) ? 'Host unreachable' : NO_REPLY,
  );
};

// One packet a process: these two flags are all that every `ping` agrees on.
const sendPacket = (address, deadline) =>
  new Promise((resolve, reject) => {
    const command =
      process.platform === 'darwin' && isIPv6(address) ? 'ping6' : 'ping';
    const env = {PATH: process.env.PATH, LC_ALL: 'C'};
    const child = execFile(
      command,
      ['-n', '-c', '1', address],
      {env},
      (error, stdout, stderr) => {
        const time = /time[=<] ?([\d.]+) ?ms/.exec(stdout);
        if (time && !error) {
          resolve(Number(time[1]));
        } else {
          reject(errorOf(error, stdout + stderr));
        }
      },
    );
    deadline.atEnd(() => child.kill());
  });

module.exports = async ({host}, _monitor, deadline, facts) => {
  const addresses = await resolveHost(host, deadline, startStopwatch(facts));
  const attempts = Array.from(
    {length: Math.max(PACKETS, addresses.length)},
    (_, index) => () =>
      sendPacket(addresses[index % addresses.length], deadline),
  );
  const spacingMs = Math.min(
    MAX_SPACING_MS,
    deadline.timeoutMs / (attempts.length + 1),
  );
  return deadline
    .race(firstToSucceed(attempts, spacingMs, deadline))
    .catch(error => {
      throw error.message === TIMED_OUT ? new CheckFailure(NO_REPLY) : error;
    });
};
