const {randomUUID} = require('node:crypto');
const {Client} = require('pg');
const {cleanUpLater} = require('./cleanUp');

const administer = async sql => {
  const client = new Client(process.env.TEST_DATABASE_URL);
  await client.connect();
  await client.query(sql).finally(() => client.end());
};

// Gives the URL of a new, empty database.
const tempPostgres = async () => {
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await administer(`create database ${name}`);
  cleanUpLater(() => administer(`drop database ${name} with (force)`));
  return new URL(`/${name}`, process.env.TEST_DATABASE_URL).href;
};

module.exports = {tempPostgres};
