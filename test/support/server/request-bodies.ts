import { randomUUID } from 'node:crypto';

import type { ProblemReport, StartSessionRequest } from '@awake-now/protocol';

export function buildStartRequest(overrides?: Partial<StartSessionRequest>): StartSessionRequest {
  return { id: randomUUID(), durationMinutes: 30, ...overrides };
}

export function buildProblemReport(overrides?: Partial<ProblemReport>): ProblemReport {
  return {
    id: randomUUID(),
    appVersion: '1.0.0',
    osVersion: 'iOS 26.1',
    deviceModel: 'iPhone 15',
    errorCodes: ['network_timeout'],
    note: 'The list did not update.',
    ...overrides,
  };
}

export function buildIncorrectCode(verificationCode: string) {
  return verificationCode === '000000' ? '000001' : '000000';
}
