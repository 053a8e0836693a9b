// Results that the server has not taken yet, on disk, oldest first.
const {mkdirSync} = require('node:fs');
const path = require('node:path');
const Database = require('better-sqlite3');

// About 150 MB: eight hours at 1,000 monitors a minute.
const MAX_RESULTS = 500000;

const openSpool = (file, maxResults = MAX_RESULTS) => {
  mkdirSync(path.dirname(file), {recursive: true, mode: 0o700});
  const db = new Database(file);
  db.pragma('auto_vacuum = FULL');
  db.exec(
    'create table if not exists results (id integer primary key, json text not null)',
  );
  const insert = db.prepare('insert into results (json) values (?)');
  const oldest = db.prepare('select id, json from results order by id limit ?');
  const dropUpTo = db.prepare('delete from results where id <= ?');

  return {
    // Past the limit, the oldest results give way.
    append: db.transaction(results => {
      const ids = results.map(
        result => insert.run(JSON.stringify(result)).lastInsertRowid,
      );
      dropUpTo.run(Math.max(0, ids.at(-1) - maxResults));
    }),

    // Gives up to `count` results, whether there are `more`, and a function that drops those given.
    peek(count) {
      const rows = oldest.all(count + 1);
      const taken = rows.slice(0, count);
      return {
        results: taken.map(row => JSON.parse(row.json)),
        more: rows.length > count,
        drop: () => dropUpTo.run(taken.at(-1).id),
      };
    },

    close: () => db.close(),
  };
};

module.exports = {openSpool};
