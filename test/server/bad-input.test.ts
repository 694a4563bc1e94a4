import { expect } from 'vitest';

import {
  buildProblemReport,
  buildStartRequest,
  createUser,
  sendRequest,
  test,
} from '../support/server';

const phoneNumber = '+12025550142';
const phoneHash = 'a'.repeat(64);
const quietHours = { isEnabled: true, startTime: '22:00', endTime: '06:00' };

async function sendAsUser(server, route, body, contentType = 'application/json') {
  const { authToken } = await createUser(server, { platform: null });
  const [method, url] = route.split(' ');
  const headers = body === undefined ? {} : { 'content-type': contentType };
  return sendRequest(server, { method, url, body, headers, authToken });
}

// Each message is compared in full, which also shows that it does not quote the input.
test.for([
  ['POST /auth/verify', 'body is not valid JSON', `{"phoneNumber":"${phoneNumber}`],
  ['POST /auth/verify', 'body is not valid JSON', '{"__proto__":{"isAdmin":true}}'],
  ['POST /auth/verify', 'body is empty although Content-Type is application/json', ''],
  ['POST /auth/verify', 'body is not valid JSON', Buffer.from([0xff])],
  ['POST /auth/verify', 'body must be of type object', undefined],
  ['POST /auth/verify', 'body must be of type object', '['.repeat(50_000) + ']'.repeat(50_000)],
  ['POST /auth/verify', 'verificationCode is required', { phoneNumber }],
  [
    'POST /auth/verify',
    'verificationCode must be of type string',
    { phoneNumber, verificationCode: 123456 },
  ],
  [
    'POST /auth/verify',
    'verificationCode has 5 characters; the minimum is 6',
    { phoneNumber, verificationCode: '12345' },
  ],
  [
    'POST /auth/verify',
    'verificationCode must contain only ASCII digits',
    { phoneNumber, verificationCode: '12345\0' },
  ],
  ['POST /auth/request-code', 'phoneNumber must be in E.164 format', { phoneNumber: '2025550142' }],
  [
    'POST /auth/request-code',
    'phoneNumber must be in E.164 format',
    { phoneNumber: `${phoneNumber}\n` },
  ],
  ['POST /contacts/match', 'phoneHashes must be of type array', { phoneHashes: phoneHash }],
  [
    'POST /contacts/match',
    'phoneHashes has 1200 items; the maximum is 1000',
    { phoneHashes: Array(1200).fill(phoneHash) },
  ],
  [
    'POST /contacts/match',
    'phoneHashes[1] must be 64 lower-case hexadecimal characters',
    { phoneHashes: [phoneHash, phoneNumber] },
  ],
  ['POST /links', 'phoneHash must be of type string', { phoneHash: null }],
  ['GET /circle?knownVersion=a&knownVersion=b', 'knownVersion must be of type string'],
  ['DELETE /links/%00', 'userId must be a valid uuid'],
  ['DELETE /blocks/%zz', 'URL path has invalid percent-encoding'],
  [`PUT /blocks/${'a'.repeat(101)}`, 'URL path parameter is too long; it must be a UUID'],
  ['POST /sessions/1/end', 'id must be a valid uuid'],
  ...[
    ['durationMinutes must be one of 30, 60, 90, 120', { durationMinutes: 45 }],
    ['durationMinutes must be one of 30, 60, 90, 120', { durationMinutes: '30' }],
    ['tappedAt must be a valid datetime', { tappedAt: '2027-02-30T00:00:00Z' }],
    ['tappedAt must be a valid datetime', { tappedAt: '2027-01-12T03:10:00+99:00' }],
    ['tappedAt must be a valid datetime', { tappedAt: '+275760-09-13T00:00:00Z' }],
    ['tappedAt is more than 366 days after the server time', { tappedAt: '9999-12-31T23:59:59Z' }],
  ].map(([message, fields]) => ['POST /sessions', message, buildStartRequest(fields)]),
  ...[
    ['timeZone must be an IANA time zone', { timeZone: 'Mars/Olympus' }],
    ['timeZone must be an IANA time zone', { timeZone: 'UTC\0' }],
    ['timeZone must be an IANA time zone', { timeZone: '+05:30' }],
    ['defaultDurationMinutes must be one of 30, 60, 90, 120', { defaultDurationMinutes: null }],
    [
      'quietHours.endTime must be in HH:mm format',
      { quietHours: { ...quietHours, endTime: '24:00' } },
    ],
    [
      'quietHours.endTime must differ from startTime',
      { quietHours: { ...quietHours, endTime: '22:00' } },
    ],
  ].map(([message, patch]) => ['PATCH /me/settings', message, patch]),
  ...[
    ['platform must be one of ios, android', { platform: 'web' }],
    ['pushToken has 1025 characters; the maximum is 1024', { pushToken: 'a'.repeat(1025) }],
    ['pushToken must contain only letters, digits, "_", ":" and "-"', { pushToken: '../a\0' }],
  ].map(([message, fields]) => ['PUT /me/device-token', message, { platform: 'ios', ...fields }]),
  ...[
    ['note has 501 characters; the maximum is 500', { note: '🌙'.repeat(501) }],
    ['note must not contain a NUL character', { note: 'a\0b' }],
    ['deviceModel has 101 characters; the maximum is 100', { deviceModel: 'a'.repeat(101) }],
    ['errorCodes has 21 items; the maximum is 20', { errorCodes: Array(21).fill('circle_full') }],
  ].map(([message, fields]) => ['POST /problem-reports', message, buildProblemReport(fields)]),
])('%s responds with 400: %s', async ([route, message, body], { server }) => {
  const response = await sendAsUser(server, route, body);

  expect(response).toMatchObject({ status: 400, body: { errorCode: 'invalid_request', message } });
});

test.for(['text/plain', 'application/xml', ';'])(
  'refuses the content type %s',
  async (contentType, { server }) => {
    const response = await sendAsUser(server, 'POST /links', '{}', contentType);

    expect(response).toMatchObject({
      status: 400,
      body: { message: 'Content-Type must be application/json' },
    });
  },
);

test('responds with 409 to a tap in the year 0', async ({ server }) => {
  const body = buildStartRequest({ tappedAt: '0000-01-01T00:00:00Z' });

  const response = await sendAsUser(server, 'POST /sessions', body);

  expect(response).toMatchObject({ status: 409, body: { errorCode: 'session_finished' } });
});

test('responds with 413 to a body over 128 KiB', async ({ server }) => {
  const body = buildProblemReport({ note: 'a'.repeat(128 * 1024) });

  const response = await sendAsUser(server, 'POST /problem-reports', body);

  expect(response).toMatchObject({
    status: 413,
    body: {
      errorCode: 'request_too_large',
      message: 'body is too large; the maximum is 131072 bytes',
    },
  });
});

test('responds with 404 to an unknown route', async ({ server }) => {
  const response = await sendRequest(server, { url: `/users/${phoneNumber}` });

  expect(response).toMatchObject({
    status: 404,
    body: { errorCode: 'route_not_found', message: 'No GET route matches the URL path' },
  });
});

test('accepts a note that ends in an unpaired surrogate', async ({ server }) => {
  const body = buildProblemReport({ note: '🌙'.slice(0, 1) });

  const response = await sendAsUser(server, 'POST /problem-reports', body);

  expect(response.status).toBe(204);
});
