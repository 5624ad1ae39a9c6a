import pg from 'pg';
import { logFault } from '../log';
import { queriesOf, type Database } from './database';

export function openPostgres(connectionString: string): Database {
  // Every bigint here is a time in milliseconds or a size in bytes, which a number holds exactly.
  pg.types.setTypeParser(pg.types.builtins.INT8, Number);
  const pool = new pg.Pool({ connectionString, connectionTimeoutMillis: 15_000 });
  // A dropped connection would end the process if nothing listened, whether it is idle or lent out.
  pool.on('connect', (client) => client.on('error', logFault));
  pool.on('error', () => {});

  return {
    ...queriesOf(pool),
    async transaction(work) {
      const client = await pool.connect();
      try {
        await client.query('BEGIN');
        const result = await work(queriesOf(client));
        await client.query('COMMIT');
        return result;
      } catch (error) {
        await client.query('ROLLBACK');
        throw error;
      } finally {
        client.release();
      }
    },
    close: () => pool.end(),
  };
}
