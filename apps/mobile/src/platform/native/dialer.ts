import { Linking } from 'react-native';

import type { Dialer } from '../dialer';

export function createDialer(): Dialer {
  return {
    // `canOpenURL` would answer false: the app declares no query for the `tel` scheme.
    dialNumber: (phoneNumber) =>
      Linking.openURL(`tel:${phoneNumber}`).then(
        () => true,
        () => false,
      ),
  };
}
