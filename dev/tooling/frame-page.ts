import type { Page } from 'playwright-core';

import { FRAME_PATH, type FrameOptions } from '../preview/frame/frame-api';
import { PREVIEW_LOAD_TIMEOUT_MS } from './preview-server';

/** Loads one phone into `page`. Evaluate `window.launchApp()` there to start the app. */
export async function loadFrame(
  page: Page,
  previewUrl: string,
  options: FrameOptions,
): Promise<void> {
  await page.goto(previewUrl + FRAME_PATH, { timeout: PREVIEW_LOAD_TIMEOUT_MS });
  await page.waitForFunction(() => 'installApp' in window);
  await page.evaluate((frameOptions) => window.installApp(frameOptions), options);
}
