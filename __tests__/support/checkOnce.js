// Runs checks in a process of their own, for what only the environment at start can set.
const {execFile} = require('node:child_process');
const {promisify} = require('node:util');
const {runCheck} = require('../../probe/runCheck');

const checkInProcess = async (monitors, env) =>
  JSON.parse(
    (
      await promisify(execFile)(
        process.execPath,
        [__filename, JSON.stringify(monitors)],
        {env},
      )
    ).stdout,
  );

if (require.main === module) {
  const checks = JSON.parse(process.argv[2]).map(monitor =>
    runCheck({timeoutMs: 10000, ...monitor}),
  );
  Promise.all(checks).then(results => console.log(JSON.stringify(results)));
}

module.exports = {checkInProcess};
