const {PAGE_SIZE} = require('../../rules/limits');

const insertAlerts = (trx, alerts) =>
  trx.insertInto('alerts').values(alerts).execute();

const listAlerts = (db, userId, {before, after}) =>
  db
    .selectFrom('alerts')
    .selectAll()
    .where('userId', '=', userId)
    .$if(before !== undefined, query => query.where('id', '<', before))
    .$if(after !== undefined, query => query.where('id', '>', after))
    .orderBy('id', 'desc')
    .limit(PAGE_SIZE)
    .execute();

const markAlertRead = (db, userId, id) =>
  db
    .updateTable('alerts')
    .set({read: 1})
    .where('id', '=', id)
    .where('userId', '=', userId)
    .returningAll()
    .executeTakeFirst();

module.exports = {insertAlerts, listAlerts, markAlertRead};
