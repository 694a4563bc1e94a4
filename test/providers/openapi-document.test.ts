import { expect } from 'vitest';

import { test } from '../support/server';

test('docs/openapi.json is current (update it with npm run generate-openapi)', async ({
  server,
}) => {
  await server.app.ready();

  const documentText = `${JSON.stringify(server.app.swagger(), null, 2)}\n`;

  await expect(documentText).toMatchFileSnapshot('../../docs/openapi.json');
});
