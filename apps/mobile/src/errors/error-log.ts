import { errorCodeSchema, LIMITS, type ErrorCode } from '@awake-now/protocol';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { readValue, writeValue, type StoredValue } from '../database/stored-value';
import type { LocalDatabase } from '../platform/database-provider';
import type { Unsubscribe } from '../platform/subscription';
import { createRequiredContext } from '../state/required-context';
import { getErrorCode } from './app-error';

const STORED_ERROR_CODES: StoredValue<ErrorCode[]> = {
  key: 'error_codes',
  schema: z.array(errorCodeSchema),
  defaultValue: [],
};

/** Recent error codes for problem reports, newest first. Messages and times are not kept. */
export interface ErrorLog {
  store: StoreApi<{ errorCodes: ErrorCode[] }>;
  recordError: (error: unknown) => void;
}

export const [ErrorLogContext, useErrorLog] = createRequiredContext<ErrorLog>('ErrorLog');

export function createErrorLog(): ErrorLog {
  const store = createStore<{ errorCodes: ErrorCode[] }>(() => ({ errorCodes: [] }));
  return {
    store,
    recordError: (error) => {
      const errorCode = getErrorCode(error);
      const { errorCodes } = store.getState();
      // Skipping a repeat also ends the cycle in which a failed write of the log is recorded.
      if (errorCodes[0] !== errorCode) {
        store.setState({ errorCodes: keepRecentCodes([errorCode, ...errorCodes]) });
      }
    },
  };
}

/** Adds the codes of earlier launches to the log. */
export async function restoreErrorLog({ store }: ErrorLog, database: LocalDatabase): Promise<void> {
  const storedCodes = await readValue(database, STORED_ERROR_CODES);
  store.setState({ errorCodes: keepRecentCodes([...store.getState().errorCodes, ...storedCodes]) });
}

export function persistErrorLog(errorLog: ErrorLog, database: LocalDatabase): Unsubscribe {
  return errorLog.store.subscribe(({ errorCodes }) => {
    writeValue(database, STORED_ERROR_CODES, errorCodes).catch(errorLog.recordError);
  });
}

function keepRecentCodes(errorCodes: ErrorCode[]): ErrorCode[] {
  return [...new Set(errorCodes)].slice(0, LIMITS.maxReportedErrorCodeCount);
}
