const {mkdtempSync, rmSync} = require('node:fs');
const {tmpdir} = require('node:os');
const path = require('node:path');

const pending = [];

// Runs when the test or benchmark ends, last in first out.
const cleanUpLater = task => pending.push(task);

const cleanUp = async () => {
  while (pending.length > 0) {
    await pending.pop()();
  }
};

const tempDir = () => {
  const dir = mkdtempSync(path.join(tmpdir(), 'infra-monitor-'));
  cleanUpLater(() => rmSync(dir, {recursive: true, force: true}));
  return dir;
};

module.exports = {cleanUp, cleanUpLater, tempDir};
