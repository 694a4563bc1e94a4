import { useNavigation } from '@react-navigation/native';
import BellOff from 'lucide-react-native/icons/bell-off';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Moon from 'lucide-react-native/icons/moon';
import Phone from 'lucide-react-native/icons/phone';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Street } from '../../ui/art/Street';
import { Button } from '../../ui/Button';
import { Heading } from '../../ui/Heading';
import { Notice } from '../../ui/Notice';
import { Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/theme';
import { useLayoutMode } from '../../ui/use-layout-mode';
import { useAuthService } from '../auth/auth-context';

const SIGN_OUT_NOTICES = {
  signedOut: null,
  tokenRevoked: {
    glyph: Smartphone,
    title: 'You’ve been signed out',
    description:
      'This happens when your number signs in on another phone, or after six months away.',
  },
  accountDeleted: {
    glyph: CircleCheck,
    title: 'Your account is deleted',
    description: 'You’re welcome back any night.',
  },
};

export function WelcomeScreen(): ReactElement {
  const navigation = useNavigation();
  const { isShort, hasLargeText } = useLayoutMode();
  const signOutReason = useStore(useAuthService().store, (state) => state.signOutReason);
  const notice = signOutReason && SIGN_OUT_NOTICES[signOutReason];
  return (
    <Screen
      hasHeader={false}
      footer={<Button label="Continue" onPress={() => navigation.navigate('PhoneSignIn')} />}
    >
      <View style={styles.introduction}>
        {notice && <Notice {...notice} isAnnounced />}
        <Street hasSky={!isShort && !hasLargeText && !notice} hasLitWindows />
        <Heading
          size="large"
          title="Someone you love might be up too."
          description="For nights broken by perimenopause or menopause."
        />
        <View style={styles.features}>
          <Row glyph={Moon} title="One tap tells your circle you’re&nbsp;up" />
          <Row glyph={BellOff} title="Always silent, so it wakes&nbsp;nobody" />
          <Row glyph={Phone} title="If a friend is up too, you can call" />
        </View>
      </View>
      <Text variant="caption" color="textMuted" isCentered>
        No chat, feed or location.{'\n'}No sleep tracking or medical advice.
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { flexGrow: 1 },
  features: { marginTop: spacing.md },
});
