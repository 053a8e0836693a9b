const project = (folder, more) => ({
  displayName: folder,
  testMatch: [`<rootDir>/__tests__/${folder}/**/*.test.js`],
  setupFilesAfterEnv: ['<rootDir>/__tests__/support/setUp.js'],
  ...more,
});

// The backend runs as written, with no Babel.
const inNode = (folder, more) =>
  project(folder, {testEnvironment: 'node', transform: {}, ...more});

const onPostgres = process.env.TEST_DATABASE_URL
  ? [inNode('server', {displayName: 'postgres', globals: {ON_POSTGRES: true}})]
  : [];

module.exports = {
  testTimeout: 60000,
  projects: [
    ...['rules', 'server', 'probe', 'processes', 'browser'].map(folder =>
      inNode(folder),
    ),
    ...onPostgres,
  ],
};
