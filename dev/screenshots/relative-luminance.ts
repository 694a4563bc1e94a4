const LINEAR_VALUES = Array.from({ length: 256 }, (_, byte) => {
  const value = byte / 255;
  return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
});

/** Returns the WCAG relative luminance of a 0xRRGGBB sRGB colour. */
export function getRelativeLuminance(color: number): number {
  return (
    0.2126 * getLinearValue(color >> 16) +
    0.7152 * getLinearValue(color >> 8) +
    0.0722 * getLinearValue(color)
  );
}

function getLinearValue(bits: number): number {
  return LINEAR_VALUES[bits & 0xff] ?? 0;
}
