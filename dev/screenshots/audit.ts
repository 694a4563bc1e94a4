import { sizes } from '@awake-now/mobile/src/ui/theme';
import type { Page } from 'playwright-core';
import sharp from 'sharp';

import { getRelativeLuminance } from './relative-luminance';

const MIN_FONT_SIZE = 16;
const MAX_MEAN_LUMINANCE = 0.06;

export interface Audit {
  meanLuminance: number;
  violations: string[];
}

/** Measures the page and its `screenshot` against the rules in LOOK.md. */
export async function auditScreen(page: Page, screenshot: Buffer): Promise<Audit> {
  const meanLuminance = await measureMeanLuminance(screenshot);
  const violations = [
    ...(await page.evaluate(findControlViolations, sizes.minTarget)),
    ...(await page.evaluate(findTextViolations, MIN_FONT_SIZE)),
  ];
  if (meanLuminance > MAX_MEAN_LUMINANCE) {
    violations.push(
      `mean luminance is ${meanLuminance.toFixed(3)}; the maximum is ${MAX_MEAN_LUMINANCE}`,
    );
  }
  return { meanLuminance, violations };
}

/** Returns the mean relative luminance, in linear light, from 0 (black) to 1 (white). */
async function measureMeanLuminance(screenshot: Buffer): Promise<number> {
  const pixels = await sharp(screenshot).removeAlpha().raw().toBuffer();
  let luminanceSum = 0;
  for (let offset = 0; offset < pixels.length; offset += 3) {
    luminanceSum += getRelativeLuminance(pixels.readUIntBE(offset, 3));
  }
  return luminanceSum / (pixels.length / 3);
}

/** Runs in the page. The header's back button is left out: on a phone the system draws it. */
function findControlViolations(minTargetSize: number): string[] {
  const controls = document.querySelectorAll<HTMLElement>('[tabindex="0"], input, textarea');
  return [...controls]
    .filter((control) => control.checkVisibility() && !control.ariaLabel?.endsWith(' back'))
    .flatMap(({ ariaLabel, role, offsetWidth, offsetHeight, tagName, textContent }) => {
      if (!ariaLabel || (!role && tagName === 'DIV')) {
        return `control "${textContent}" lacks a role or a label`;
      }
      const isTooSmall = Math.min(offsetWidth, offsetHeight) < minTargetSize;
      return isTooSmall ? `control "${ariaLabel}" measures ${offsetWidth}x${offsetHeight}` : [];
    });
}

/** Runs in the page. */
function findTextViolations(minFontSize: number): string[] {
  return [...document.querySelectorAll<HTMLElement>('[dir="auto"]:not(input, textarea)')]
    .filter((element) => element.checkVisibility() && element.textContent !== '')
    .flatMap((element) => {
      const { fontSize } = getComputedStyle(element);
      if (parseFloat(fontSize) < minFontSize) {
        return `text "${element.textContent}" has font size ${fontSize}`;
      }
      const { left, right } = element.getBoundingClientRect();
      const isOverflowing = element.scrollWidth > element.clientWidth + 1;
      const isClipped = isOverflowing || left < 0 || right > window.innerWidth;
      return isClipped ? `text "${element.textContent}" is clipped` : [];
    });
}
