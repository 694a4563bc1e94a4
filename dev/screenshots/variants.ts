import type { Page } from 'playwright-core';

import type { SafeAreaInsets } from '../preview/frame/frame-api';

export interface Variant {
  name: string;
  viewport: { width: number; height: number };
  insets: SafeAreaInsets;
  fontScale: number;
}

const LARGE_PHONE = { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } };
const SMALL_PHONE = { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } };

export const DEFAULT_VARIANT: Variant = { name: '390x844', ...LARGE_PHONE, fontScale: 1 };

export const VARIANTS: Variant[] = [
  DEFAULT_VARIANT,
  { name: '320x568', ...SMALL_PHONE, fontScale: 1 },
  { name: '390x844-text-200', ...LARGE_PHONE, fontScale: 2 },
  { name: '320x568-text-200', ...SMALL_PHONE, fontScale: 2 },
];

export async function applyVariant(page: Page, variant: Variant): Promise<void> {
  await page.setViewportSize(variant.viewport);
  await page.evaluate(({ insets, fontScale }) => {
    window.setInsets(insets);
    window.setFontScale(fontScale);
  }, variant);
  await waitForLayout(page);
  await page.evaluate(scaleText, variant.fontScale);
  await waitForLayout(page);
}

/** Waits until the page has not changed for a moment: insets and list cells settle in steps. */
export async function waitForLayout(page: Page): Promise<void> {
  await page.evaluate(async () => {
    let previousHtml;
    while (previousHtml !== document.body.innerHTML) {
      previousHtml = document.body.innerHTML;
      await new Promise((resolve) => setTimeout(() => requestAnimationFrame(resolve), 80));
    }
  });
}

/** Runs in the page. Multiplies each text node's font size and line height, as a phone does. */
function scaleText(fontScale: number): void {
  document.adoptedStyleSheets = [];
  const styleSheet = new CSSStyleSheet();
  document
    .querySelectorAll<HTMLElement>('[dir="auto"]:not(#system-bars *)')
    .forEach((element, index) => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      element.dataset.textIndex = String(index);
      styleSheet.insertRule(`[data-text-index="${index}"] {
      font-size: calc(${fontSize} * ${fontScale}) !important;
      line-height: calc(${lineHeight} * ${fontScale}) !important;
    }`);
    });
  document.adoptedStyleSheets = fontScale === 1 ? [] : [styleSheet];
}
