// The few places where SQLite and PostgreSQL differ.
const {PostgresAdapter} = require('kysely');

const isPostgres = db => db.getExecutor().adapter instanceof PostgresAdapter;

// SQLite has one writer at a time, so its transactions need no row locks.
const locking = (db, query) => (isPostgres(db) ? query.forUpdate() : query);

module.exports = {isPostgres, locking};
