import { colors, radii } from '../../ui/theme';
import type { SheetPresentation } from '../sheet-presentation';

export function createSheetPresentation(): SheetPresentation {
  return {
    screenOptions: {
      presentation: 'formSheet',
      headerShown: false,
      sheetAllowedDetents: 'fitToContents',
      sheetCornerRadius: radii.sheet,
      sheetGrabberVisible: true,
      contentStyle: { backgroundColor: colors.surface },
    },
  };
}
