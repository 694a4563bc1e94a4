import type { QueryResultRow } from 'pg';

import type { Queryable } from './database';

/** Matches `:name`, but not the cast `::type`. */
const PARAMETER_PATTERN = /(?<!:):([a-z]\w*)/g;

export interface PreparedStatement<Parameters, Row> {
  execute: (database: Queryable, parameters: Parameters) => Promise<Row[]>;
}

/**
 * Defines a statement that PostgreSQL parses once per connection. Unlike a Drizzle prepared query,
 * which is bound to the pool, it can also run in a transaction.
 */
export function defineStatement<Parameters, Row extends QueryResultRow = never>(
  name: string,
  sql: string,
): PreparedStatement<Parameters, Row> {
  const parameterNames: (keyof Parameters)[] = [];
  const text = sql.replace(PARAMETER_PATTERN, (_match, parameterName: keyof Parameters) => {
    if (!parameterNames.includes(parameterName)) {
      parameterNames.push(parameterName);
    }
    return `$${parameterNames.indexOf(parameterName) + 1}`;
  });
  return {
    execute: async (database, parameters) => {
      const values = parameterNames.map((parameterName) => parameters[parameterName]);
      const { rows } = await database.$client.query<Row>({ name, text, values });
      return rows;
    },
  };
}
