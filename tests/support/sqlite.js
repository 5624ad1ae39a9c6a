const { Database } = require('node-sqlite3-wasm');

/** Real SQLite behind the app's `Connection`. */
function openConnection(file = ':memory:') {
  const database = new Database(file);
  return {
    exec: async (script) => database.exec(script),
    async rows(statement, parameters) {
      // The library keys a row by column name, so a select is given numbered names to keep equal ones apart.
      const width = /^\s*select/i.test(statement) ? columnCount(database, statement) : 0;
      const names = Array.from({ length: width }, (_, index) => `c${index}`);
      const source = width ? `with result(${names}) as (${statement}) select * from result` : statement;
      return database.all(source, parameters).map(Object.values);
    },
    close: () => database.close(),
  };
}

function columnCount(database, statement) {
  try {
    database.prepare(`with result(c) as (${statement}) select * from result`).finalize();
    return 1;
  } catch (error) {
    const [, count] = /has (\d+) values/.exec(error.message) ?? [];
    if (!count) throw error;
    return Number(count);
  }
}

module.exports = { openConnection };
