import { rm } from 'node:fs/promises';

import { MS_PER_DAY } from '@awake-now/protocol';
import type { Browser } from 'playwright-core';

import { createOffsetClock, type OffsetClock } from '../fakes/offset-clock';
import { createControlClient } from '../server/control-client';
import { startThrowawayServer } from '../server/throwaway-server';
import { launchChromium } from '../tooling/chromium';
import { startPreviewServer } from '../tooling/preview-server';
import { OUTPUT_DIRECTORY, type Capture } from './capture-state';
import { createDriver, type Environment, type Flow } from './driver';
import * as homeFlows from './flows/home-flows';
import * as peopleFlows from './flows/people-flows';
import * as settingsFlows from './flows/settings-flows';
import * as signInFlows from './flows/sign-in-flows';
import { DEFAULT_VARIANT } from './variants';

const FLOWS: Record<string, Flow> = {
  ...signInFlows,
  ...homeFlows,
  ...peopleFlows,
  ...settingsFlows,
};
const CONCURRENT_FLOW_COUNT = 2;
const AREA_CODES = ['202', '212', '312'];

/** Returns a clock that starts at 03:12 UTC tomorrow. */
function createNightClock(): OffsetClock {
  const clock = createOffsetClock();
  clock.setOffsetMs(new Date().setUTCHours(3, 12, 0, 0) + MS_PER_DAY - Date.now());
  return clock;
}

/** Allocates from 555-0100 to 555-0199, which are reserved for fiction. */
function createPhoneNumberAllocator(): () => string {
  let nextIndex = 0;
  return () => {
    const index = nextIndex++;
    return ['+1', AREA_CODES[Math.floor(index / 100)], '5550', 100 + (index % 100)].join('');
  };
}

/** Takes flows from the shared `queue` until it is empty. */
async function runFlows(
  queue: [string, Flow][],
  browser: Browser,
  environment: Environment,
): Promise<void> {
  for (let entry = queue.shift(); entry; entry = queue.shift()) {
    const [flowName, runFlow] = entry;
    const page = await browser.newPage({
      viewport: DEFAULT_VARIANT.viewport,
      deviceScaleFactor: 2,
    });
    await runFlow(createDriver(page, environment)).catch((error: unknown) => {
      console.error(`${flowName} failed:`, error);
      process.exitCode = 1;
    });
    await page.close();
  }
}

function printReport(captures: Capture[]): void {
  for (const { filePath, violations } of captures) {
    for (const violation of violations) {
      console.error(`${filePath}: ${violation}`);
      process.exitCode = 1;
    }
  }
  const maxLuminance = Math.max(0, ...captures.map(({ meanLuminance }) => meanLuminance));
  console.log(`Wrote ${captures.length} pictures to ${OUTPUT_DIRECTORY}/`);
  console.log(`Highest mean luminance: ${(maxLuminance * 100).toFixed(1)}%`);
}

// An argument is a regular expression that selects flows by name.
const flowPattern = process.argv[2];
const queue = Object.entries(FLOWS).filter(([flowName]) =>
  new RegExp(flowPattern ?? '', 'i').test(flowName),
);
if (flowPattern === undefined) {
  await rm(OUTPUT_DIRECTORY, { recursive: true, force: true });
}

const browser = await launchChromium();
const { urls, stop: stopServer } = await startThrowawayServer();
const { previewUrl, stop: stopPreview } = await startPreviewServer(urls);
try {
  const clock = createNightClock();
  await createControlClient(urls.controlUrl).setClockOffset(clock.getOffsetMs());
  const allocatePhoneNumber = createPhoneNumberAllocator();
  const environment: Environment = { urls, previewUrl, clock, allocatePhoneNumber, captures: [] };
  await Promise.all(
    Array.from({ length: CONCURRENT_FLOW_COUNT }, () => runFlows(queue, browser, environment)),
  );
  printReport(environment.captures);
} finally {
  await browser.close();
  await stopPreview();
  await stopServer();
}
