import { formatPhoneNumber, LIMITS, type Region } from '@awake-now/protocol';
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { isTransientError } from '../../errors/app-error';
import { Button } from '../../ui/Button';
import { Heading } from '../../ui/Heading';
import { Screen } from '../../ui/Screen';
import { spacing } from '../../ui/theme';
import { useLayoutMode } from '../../ui/use-layout-mode';
import { CodeField } from './CodeField';
import { CodeStatus } from './CodeStatus';
import { useCodeVerification } from './use-code-verification';

const NO_BREAK_SPACE = '\u00A0';

export function CodeScreen({
  route,
}: StaticScreenProps<{ phoneNumber: string; region: Region }>): ReactElement {
  const { phoneNumber, region } = route.params;
  const navigation = useNavigation();
  const verification = useCodeVerification(phoneNumber, region);
  const isLockedOut = verification.lockoutSeconds > 0;
  // At large text sizes the number is wider than a line.
  const separator = useLayoutMode().hasLargeText ? ' ' : NO_BREAK_SPACE;
  const formattedNumber = formatPhoneNumber(phoneNumber).replaceAll(' ', separator);

  function openHelp(): void {
    Keyboard.dismiss();
    navigation.navigate('CodeHelp');
  }

  return (
    <Screen>
      <Heading
        size="large"
        title="Enter your code"
        description={`Look for 6 digits in your texts, or the email set up for ${formattedNumber}. They work for ${LIMITS.codeLifetimeMinutes} minutes.`}
      />
      <View style={styles.group}>
        <CodeField
          code={verification.code}
          rejectedCode={verification.rejectedCode}
          isDisabled={isLockedOut}
          onChangeText={verification.changeCode}
        />
        <View style={styles.status}>
          <CodeStatus verification={verification} />
        </View>
        {(verification.isSlow || isTransientError(verification.verifyError)) && (
          <Button label="Try again" onPress={verification.retryVerification} />
        )}
        <Button
          variant="secondary"
          label="Send a new code"
          busyLabel="Sending"
          isBusy={verification.isResending}
          isDisabled={isLockedOut}
          onPress={verification.resendCode}
        />
        <View style={styles.links}>
          <Button variant="plain" size="small" label="No code?" onPress={openHelp} />
          <Button
            variant="plain"
            size="small"
            label="Change number"
            onPress={() => navigation.goBack()}
          />
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.md },
  status: { minHeight: spacing.xxl },
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-evenly' },
});
