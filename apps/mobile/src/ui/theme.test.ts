import { expect, test } from 'vitest';

import { getRelativeLuminance } from '../../../../dev/screenshots/relative-luminance';
import { colors, typography } from './theme';

const TEXT_COLORS = ['text', 'textMuted', 'accent', 'danger'];
const SURFACE_COLORS = ['background', 'backgroundTop', 'surface', 'surfaceRaised', 'accentSurface'];

function getContrastRatio(...hexColors) {
  const luminances = hexColors.map((color) => getRelativeLuminance(parseInt(color.slice(1), 16)));
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test('the contrast formula gives the WCAG reference value for grey on white', () => {
  expect(getContrastRatio('#767676', '#FFFFFF')).toBeCloseTo(4.54);
});

test.each([
  ...TEXT_COLORS.flatMap((text) => SURFACE_COLORS.map((surface) => [text, surface])),
  ['onAccent', 'accent'],
  ['danger', 'dangerSurface'],
  ['text', 'accentGradientStart'],
])('%s on %s has a contrast of at least 7:1', (text, surface) => {
  expect(getContrastRatio(colors[text], colors[surface])).toBeGreaterThanOrEqual(7);
});

test.each(Object.keys(typography))('%s text is at least 16 points', (variant) => {
  expect(typography[variant].fontSize).toBeGreaterThanOrEqual(16);
});
