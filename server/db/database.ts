export interface Queries {
  query<Row>(sql: string, params?: unknown[]): Promise<Row[]>;
}

/** The little that the server needs of PostgreSQL, embedded or not. */
export interface Database extends Queries {
  transaction<Result>(work: (tx: Queries) => Promise<Result>): Promise<Result>;
  /** Upkeep that a full PostgreSQL does in the background by itself. */
  maintain?(): Promise<void>;
  close(): Promise<void>;
}

interface Driver {
  query(sql: string, params?: unknown[]): Promise<{ rows: unknown[] }>;
}

export const queriesOf = (driver: Driver): Queries => ({
  query: async <Row>(sql: string, params?: unknown[]) => (await driver.query(sql, params)).rows as Row[],
});
