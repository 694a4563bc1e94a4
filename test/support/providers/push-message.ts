export const CURRENT_TIME_MS = Date.parse('2027-01-09T03:10:00Z');

/** Expires 30 minutes and 500 ms after `CURRENT_TIME_MS`. */
export const PUSH_MESSAGE = {
  pushToken: 'ab12'.repeat(16),
  sessionId: '5f0c1f4e-8a7b-4c3d-9e2f-1a2b3c4d5e6f',
  expiresAt: new Date('2027-01-09T03:40:00.500Z'),
};
