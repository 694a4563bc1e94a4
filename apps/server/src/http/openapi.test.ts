import { expect } from 'vitest';

import { listOperations, test } from '../../../../test/support/server';

test('describes every operation in the OpenAPI document', async ({ server }) => {
  const operations = await listOperations(server);

  expect(operations).toMatchObject(
    Array(19).fill({
      summary: expect.any(String),
      security: expect.any(Array),
      responses: { 503: { description: 'errorCode: service_unavailable' } },
    }),
  );
});

test('docs/openapi.json is current (update it with npm run generate-openapi)', async ({
  server,
}) => {
  await server.app.ready();

  const documentText = `${JSON.stringify(server.app.swagger(), null, 2)}\n`;

  await expect(documentText).toMatchFileSnapshot('../../../../docs/openapi.json');
});
