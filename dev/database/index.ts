export { getDatabaseUrl } from './database-url';
export { ensureDatabase } from './ensure-database';
export { createThrowawayDatabase } from './throwaway-database';
