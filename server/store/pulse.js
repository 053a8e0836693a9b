// When the engine last ran, in any process that shares the database.
const readPulse = async db =>
  (await db.selectFrom('engine').select('aliveAt').executeTakeFirstOrThrow())
    .aliveAt;

const savePulse = (db, aliveAt) =>
  db.updateTable('engine').set({aliveAt}).execute();

module.exports = {readPulse, savePulse};
