import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

/** How the navigator presents its group of sheet screens. */
export interface SheetPresentation {
  screenOptions: NativeStackNavigationOptions;
  /** Wraps each sheet's content where the system does not draw the sheet itself. */
  screenLayout?: (props: { children: ReactElement }) => ReactElement;
}
