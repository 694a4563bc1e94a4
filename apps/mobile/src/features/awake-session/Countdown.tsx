import type { AwakeSession } from '@awake-now/protocol';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServerTime } from '../../api/server-clock-context';
import { Text } from '../../ui/Text';
import { useAnnouncement } from '../../ui/use-announcement';
import { getDurationMinutes, getRemainingSeconds } from '../circle/session-time';
import { CountdownRing } from './CountdownRing';
import { DiscContent, useDiscDiameter } from './DiscContent';
import { formatCountdown } from './format-countdown';

/** The diameter that each character of the full-size countdown needs. */
const DIAMETER_PER_CHARACTER = 38;

interface CountdownProps {
  session: AwakeSession;
  isConfirmed: boolean;
}

/** The only component that renders every second. */
export function Countdown({ session, isConfirmed }: CountdownProps): ReactElement {
  const diameter = useDiscDiameter();
  const remainingSeconds = useServerTime((timeMs) => getRemainingSeconds(session, timeMs));
  const durationMinutes = getDurationMinutes(session);
  const status = isConfirmed ? 'You’re up' : 'Not sent yet';
  const countdown = formatCountdown(remainingSeconds);
  const isCompact = countdown.length * DIAMETER_PER_CHARACTER > diameter;
  useAnnouncement(status);
  return (
    <View
      accessible
      role="timer"
      // In minutes, so that a screen reader does not speak every second.
      aria-label={`${status}. ${Math.ceil(remainingSeconds / 60)} of ${durationMinutes} minutes left`}
    >
      <CountdownRing
        diameter={diameter}
        remainingFraction={remainingSeconds / 60 / durationMinutes}
        isConfirmed={isConfirmed}
      />
      <DiscContent>
        <Text variant="label" color={isConfirmed ? 'accent' : 'text'}>
          {status}
        </Text>
        <Text variant={isCompact ? 'countdownCompact' : 'countdown'} style={styles.digits}>
          {countdown}
        </Text>
        <Text variant="caption" color="textMuted">
          of {durationMinutes} minutes
        </Text>
      </DiscContent>
    </View>
  );
}

const styles = StyleSheet.create({
  digits: { fontVariant: ['tabular-nums'] },
});
