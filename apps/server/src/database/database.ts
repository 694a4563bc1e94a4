import type { NodePgDatabase } from 'drizzle-orm/node-postgres';
import type pg from 'pg';

export type Database = NodePgDatabase & { $client: pg.Pool };

export type Transaction = NodePgDatabase & { $client: pg.PoolClient };

export type Queryable = NodePgDatabase & { $client: pg.Pool | pg.PoolClient };
