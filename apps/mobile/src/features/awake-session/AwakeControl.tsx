import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { GlowingDisc } from '../../ui/art/GlowingDisc';
import { Stars } from '../../ui/art/Stars';
import { Button } from '../../ui/Button';
import { ErrorMessage } from '../../ui/Message';
import { MotionView } from '../../ui/MotionView';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/theme';
import { useAnnouncement } from '../../ui/use-announcement';
import { useConnectionStatus } from '../circle/circle-context';
import { useAwakeSessionService, useOwnSessionState } from './awake-session-context';
import { Countdown } from './Countdown';
import { useDiscDiameter } from './DiscContent';
import type { OwnSessionState } from './own-session-state';
import { StartButton } from './StartButton';

const OFFLINE_HINT = 'Keep the app open. It sends once you’re online.';

/** The "I'm up" button, which becomes the countdown and "End now". */
export function AwakeControl(): ReactElement {
  const { endSession, refusalStore } = useAwakeSessionService();
  const refusal = useStore(refusalStore);
  const diameter = useDiscDiameter();
  const sessionState = useOwnSessionState();
  const hint = getHint(sessionState, useConnectionStatus() === 'offline');
  const { session, isConfirmed } = sessionState;
  useAnnouncement(!session && !isConfirmed ? 'Ending your status' : null);
  return (
    <View style={styles.control}>
      <View style={styles.centered}>
        <Stars />
        <View style={{ width: diameter, height: diameter }}>
          <MotionView
            motion="crossfade"
            style={[StyleSheet.absoluteFill, { opacity: session && !isConfirmed ? 0 : 1 }]}
          >
            <GlowingDisc diameter={diameter} />
          </MotionView>
          {session ? (
            <MotionView motion="fade">
              <Countdown session={session} isConfirmed={isConfirmed} />
            </MotionView>
          ) : (
            <StartButton />
          )}
        </View>
      </View>
      {session && (
        <MotionView motion="fade" style={[styles.endButton, { minWidth: diameter - spacing.xl }]}>
          <Button variant="secondary" label="End now" onPress={endSession} />
        </MotionView>
      )}
      {hint !== null && (
        <Text variant="caption" color="textMuted" isCentered>
          {hint}
        </Text>
      )}
      <ErrorMessage error={refusal.error} />
    </View>
  );
}

function getHint({ session, isConfirmed }: OwnSessionState, isOffline: boolean): string | null {
  if (session) {
    return !isConfirmed && isOffline ? OFFLINE_HINT : null;
  }
  if (isConfirmed) {
    return 'Your signal is always silent.';
  }
  return isOffline
    ? `Not sent yet, so friends may still see you as up. ${OFFLINE_HINT}`
    : 'Not sent yet';
}

const styles = StyleSheet.create({
  control: { gap: spacing.lg },
  centered: { alignItems: 'center' },
  endButton: { alignSelf: 'center' },
});
