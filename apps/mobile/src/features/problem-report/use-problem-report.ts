import { LIMITS, type ProblemReport } from '@awake-now/protocol';
import { useState } from 'react';

import { useErrorLog } from '../../errors/error-log';
import { useDependencies } from '../../platform/dependencies-context';
import { maskPhoneNumbers } from './mask-phone-numbers';

/** Builds the report once, so that the preview is exactly what is sent, also on a retry. */
export function useProblemReport(note: string): ProblemReport {
  const { deviceInfo, generateUuid } = useDependencies();
  const errorLog = useErrorLog();
  const [report] = useState(() => ({
    id: generateUuid(),
    appVersion: deviceInfo.appVersion,
    osVersion: deviceInfo.osVersion.slice(0, LIMITS.maxDeviceDetailLength),
    deviceModel: deviceInfo.deviceModel.slice(0, LIMITS.maxDeviceDetailLength),
    errorCodes: errorLog.store.getState().errorCodes,
    note: maskPhoneNumbers(note.replaceAll('\0', '').trim()),
  }));
  return report;
}
