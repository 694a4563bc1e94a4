const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@127.0.0.1:5432/awake_now';

/** Returns `DATABASE_URL`, or the development default if it is unset or empty. */
export function getDatabaseUrl(): string {
  const databaseUrl = process.env.DATABASE_URL || DEFAULT_DATABASE_URL;
  if (!/^postgres(ql)?:\/\/[^/]*\/[^?]/.test(databaseUrl) || !URL.canParse(databaseUrl)) {
    throw new Error('DATABASE_URL must have the form postgres://user:password@host:port/database');
  }
  return databaseUrl;
}

export function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}
