const inNode = name => ({
  displayName: name,
  testEnvironment: 'node',
  testMatch: [`<rootDir>/__tests__/${name}/**/*.test.js`],
  // The backend runs as written, with no Babel.
  transform: {},
});

module.exports = {
  testTimeout: 30000,
  projects: ['rules', 'server', 'probe', 'browser'].map(inNode),
};
