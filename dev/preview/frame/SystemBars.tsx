import { Icon } from '@awake-now/mobile/src/ui/Icon';
import { Text } from '@awake-now/mobile/src/ui/Text';
import { colors, radii, spacing } from '@awake-now/mobile/src/ui/theme';
import BatteryMedium from 'lucide-react-native/icons/battery-medium';
import Plane from 'lucide-react-native/icons/plane';
import Wifi from 'lucide-react-native/icons/wifi';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { FakePhone } from '../../fakes/fake-phone';
import { usePolledValue } from '../use-polled-value';
import type { SafeAreaInsets } from './frame-api';

const ICON_SIZE = 18;

interface SystemBarsProps {
  phone: FakePhone;
  insets: SafeAreaInsets;
}

/** Draws the status bar and the home indicator over the app, as the system does. */
export function SystemBars({ phone, insets }: SystemBarsProps): ReactElement {
  const status = usePolledValue(phone, readStatus);
  return (
    <View id="system-bars" aria-hidden style={styles.overlay}>
      <View style={[styles.statusBar, { height: insets.top }]}>
        <Text variant="label" style={styles.time}>
          {status?.time}
        </Text>
        <Icon glyph={status?.isOffline ? Plane : Wifi} color="text" size={ICON_SIZE} />
        <Icon glyph={BatteryMedium} color="text" size={ICON_SIZE} />
      </View>
      {insets.bottom > 0 && <View style={styles.homeIndicator} />}
    </View>
  );
}

function readStatus(phone: FakePhone): { time: string; isOffline: boolean } {
  const time = new Date(phone.clock.getTimeMs()).toLocaleTimeString('en-US', {
    timeStyle: 'short',
    timeZone: phone.deviceInfo.getTimeZone(),
  });
  return { time: time.replace(/\s[AP]M$/, ''), isOffline: !phone.network.isOnline() };
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    inset: 0,
    justifyContent: 'space-between',
    pointerEvents: 'none',
  },
  statusBar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xxl,
  },
  time: { flex: 1 },
  homeIndicator: {
    alignSelf: 'center',
    width: 132,
    height: 5,
    marginBottom: spacing.sm,
    borderRadius: radii.round,
    backgroundColor: colors.inputBorder,
  },
});
