import { expect, onTestFinished, test } from 'vitest';

import { seedCircle } from '../../dev/seed/seed-circle';
import { SEED_PEOPLE } from '../../dev/seed/seed-people';
import { startThrowawayServer } from '../../dev/server/throwaway-server';
import { launchChromium } from '../../dev/tooling/chromium';
import { PREVIEW_LOAD_TIMEOUT_MS } from '../../dev/tooling/frame-page';
import { startPreviewServer } from '../../dev/tooling/preview-server';

const ACTION_TIMEOUT_MS = 60_000;
const MAYA_FRAME_INDEX = 1;

/** Starts what `npm run dev` does, on free ports, and returns the page with both phones. */
async function openPreview() {
  const browser = await launchChromium();
  onTestFinished(() => browser.close());
  const server = await startThrowawayServer();
  onTestFinished(server.stop);
  await seedCircle(server.urls);
  await server.startJobs();
  const preview = await startPreviewServer(server.urls);
  onTestFinished(preview.stop);

  const page = await browser.newPage({ viewport: { width: 1440, height: 930 } });
  page.setDefaultTimeout(ACTION_TIMEOUT_MS);
  await page.goto(preview.previewUrl, { timeout: PREVIEW_LOAD_TIMEOUT_MS });
  return page;
}

function hasRegisteredPushToken(frameIndex: number) {
  return window.frames[frameIndex]?.phone?.network.requests.some(
    ({ route, responseStatus }) => route === 'PUT /me/device-token' && responseStatus === 204,
  );
}

test(
  'a tap on one phone lets the other phone call',
  { timeout: 2 * PREVIEW_LOAD_TIMEOUT_MS },
  async () => {
    const page = await openPreview();
    const helenApp = page.getByTitle('Helen Brooks’s phone').contentFrame();
    const mayaApp = page.getByTitle('Maya Okafor’s phone').contentFrame();
    const mayaPane = page.getByRole('region', { name: 'Maya Okafor’s phone' });
    const pushes = mayaPane.getByRole('list', { name: 'Pushes' }).getByRole('listitem');
    const dialedNumbers = mayaPane.getByRole('list', { name: 'Dialed' }).getByRole('listitem');
    await page.waitForFunction(hasRegisteredPushToken, MAYA_FRAME_INDEX);

    await helenApp.getByRole('button', { name: 'I’m up' }).click();
    await mayaApp.getByRole('button', { name: 'Helen Brooks, up for 0 min' }).waitFor();
    await pushes.waitFor();
    await mayaApp.getByRole('button', { name: 'Call Helen Brooks' }).click();

    expect(await dialedNumbers.textContent()).toBe(SEED_PEOPLE.helen.phoneNumber);
    expect(await pushes.allTextContents()).toEqual(['A friend is up']);
  },
);
