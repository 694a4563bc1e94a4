import { afterAll, beforeAll, expect, test } from 'vitest';

import { seedCircle } from '../../dev/seed/seed-circle';
import { SEED_PEOPLE } from '../../dev/seed/seed-people';
import { startThrowawayServer } from '../../dev/server/throwaway-server';
import { launchChromium } from '../../dev/tooling/chromium';
import { PREVIEW_LOAD_TIMEOUT_MS, startPreviewServer } from '../../dev/tooling/preview-server';

const ACTION_TIMEOUT_MS = 60_000;
const MAYA_FRAME_INDEX = 1;

let browser;
let server;
let preview;
let page;

// Starts what `npm run dev` does, on free ports, and starts a session on Helen's phone.
beforeAll(async () => {
  server = await startThrowawayServer();
  await seedCircle(server.urls);
  await server.startJobs();
  preview = await startPreviewServer(server.urls);
  browser = await launchChromium();
  page = await browser.newPage({ viewport: { width: 1440, height: 930 } });
  page.setDefaultTimeout(ACTION_TIMEOUT_MS);
  await page.goto(preview.previewUrl, { timeout: PREVIEW_LOAD_TIMEOUT_MS });
  await page.waitForFunction(hasRegisteredPushToken, MAYA_FRAME_INDEX);

  await getAppButton('Helen Brooks', 'I’m up').click();
}, 2 * PREVIEW_LOAD_TIMEOUT_MS);

afterAll(async () => {
  await browser?.close();
  await preview?.stop();
  await server?.stop();
});

function hasRegisteredPushToken(frameIndex: number) {
  return window.frames[frameIndex]?.phone?.network.requests.some(
    ({ route, responseStatus }) => route === 'PUT /me/device-token' && responseStatus === 204,
  );
}

function getAppButton(ownerName: string, name: string) {
  return page.getByTitle(`${ownerName}’s phone`).contentFrame().getByRole('button', { name });
}

function getRecordedItems(ownerName: string, listName: string) {
  return page
    .getByRole('region', { name: `${ownerName}’s phone` })
    .getByRole('list', { name: listName })
    .getByRole('listitem');
}

test('a tap on one phone lets the other phone call', async () => {
  await getAppButton('Maya Okafor', 'Helen Brooks, up for 0 min').waitFor();

  await getAppButton('Maya Okafor', 'Call Helen Brooks').click();

  const dialedNumber = await getRecordedItems('Maya Okafor', 'Dialed').textContent();
  expect(dialedNumber).toBe(SEED_PEOPLE.helen.phoneNumber);
});

test('a tap on one phone sends one push to the other phone', async () => {
  const pushes = getRecordedItems('Maya Okafor', 'Pushes');

  await pushes.waitFor();

  expect(await pushes.allTextContents()).toEqual(['A friend is up']);
});
