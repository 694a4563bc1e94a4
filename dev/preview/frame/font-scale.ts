import { Dimensions } from 'react-native';

/**
 * Returns a function that sets the `fontScale` that the app reads, which is otherwise always 1 in a
 * browser. Call it before the app mounts, so that its listener runs before the app's.
 */
export function createFontScaleSetter(): (fontScale: number) => void {
  let currentFontScale = 1;
  Dimensions.addEventListener('change', ({ window }: { window: { fontScale: number } }) => {
    window.fontScale = currentFontScale;
  });
  return (fontScale) => {
    currentFontScale = fontScale;
    window.visualViewport?.dispatchEvent(new Event('resize'));
  };
}
