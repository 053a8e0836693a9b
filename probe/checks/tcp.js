const {connect} = require('../net/connect');
const {startStopwatch} = require('../net/stopwatch');

module.exports = async ({host, port}, _monitor, deadline, facts) => {
  const stopwatch = startStopwatch(facts);
  await connect(host, port, deadline, stopwatch);
  return stopwatch.totalMs();
};
