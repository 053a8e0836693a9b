const {Kysely, Migrator} = require('kysely');

const MIGRATIONS = {
  '001-initial': require('./migrations/001-initial'),
};

// Opens PostgreSQL if there is a `databaseUrl`, or else the SQLite file, and brings it up to date.
const openDatabase = async ({databaseUrl, databaseFile}) => {
  const db = new Kysely({
    dialect: databaseUrl
      ? require('./postgres').postgresDialect(databaseUrl)
      : require('./sqlite').sqliteDialect(databaseFile),
  });
  const provider = {getMigrations: async () => MIGRATIONS};
  const {error} = await new Migrator({db, provider}).migrateToLatest();
  if (error) {
    await db.destroy();
    throw error;
  }
  return db;
};

// Inside `work`, use only the handle it is given: on SQLite, `db` would wait for ever.
const inTransaction = (db, work) => db.transaction().execute(work);

module.exports = {inTransaction, openDatabase};
