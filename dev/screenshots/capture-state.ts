import path from 'node:path';

import type { Locator, Page } from 'playwright-core';

import { auditScreen, type Audit } from './audit';
import { applyVariant, DEFAULT_VARIANT, VARIANTS, waitForLayout } from './variants';

export const OUTPUT_DIRECTORY = 'screenshots';

export interface Capture extends Audit {
  filePath: string;
}

/** Writes and audits one picture per variant, scrolled just far enough to show `subject`. */
export async function captureState(
  page: Page,
  stateName: string,
  subject: Locator,
): Promise<Capture[]> {
  const captures: Capture[] = [];
  await subject.waitFor();
  for (const variant of VARIANTS) {
    await applyVariant(page, variant);
    await page.evaluate(() =>
      document.querySelectorAll('div').forEach((element) => (element.scrollTop = 0)),
    );
    await subject.evaluate((element) => {
      element.style.scrollMargin = '56px';
      element.scrollIntoView({ block: 'nearest' });
    });
    await waitForLayout(page);
    const filePath = path.join(OUTPUT_DIRECTORY, variant.name, `${stateName}.png`);
    const screenshot = await page.screenshot({ path: filePath, animations: 'disabled' });
    captures.push({ filePath, ...(await auditScreen(page, screenshot)) });
  }
  await applyVariant(page, DEFAULT_VARIANT);
  return captures;
}
