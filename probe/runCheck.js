const {readTarget} = require('../rules/targets');
const {startDeadline} = require('./deadline');
const {CheckFailure, outcomeOfError} = require('./failures');

// A check takes (target, monitor, deadline, facts) and gives the response time in ms, or throws.
// What it learns on the way goes in `facts`, which is reported either way.
const CHECKS = {
  http: require('./checks/http'),
  ping: require('./checks/ping'),
  tcp: require('./checks/tcp'),
};

// Gives a result's {ok, responseMs, error, …}, or {skipped}. Never throws.
const runCheck = async monitor => {
  const deadline = startDeadline(monitor.timeoutMs);
  const facts = {};
  try {
    const target = readTarget(monitor.type, monitor.target);
    if (target.error) {
      throw new CheckFailure(target.error);
    }
    const ms = await CHECKS[target.check](target, monitor, deadline, facts);
    return {...facts, ok: true, responseMs: Math.round(ms)};
  } catch (error) {
    return {...facts, ...outcomeOfError(error)};
  } finally {
    deadline.end();
  }
};

module.exports = {runCheck};
