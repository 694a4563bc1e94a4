import { useWindowDimensions } from 'react-native';

interface LayoutMode {
  /** Art shrinks so that the main action shows without scrolling. */
  isShort: boolean;
  /** Avatars are hidden and titles are smaller. */
  isNarrow: boolean;
  /** Side-by-side content stacks. */
  hasLargeText: boolean;
}

export function useLayoutMode(): LayoutMode {
  const { width, height, fontScale } = useWindowDimensions();
  return {
    isShort: height < 700,
    isNarrow: width / fontScale < 350,
    hasLargeText: fontScale >= 1.35,
  };
}
