import type { Region } from '@awake-now/protocol';
import type { ReactElement } from 'react';

import { getErrorCode } from '../../errors/app-error';
import { useDependencies } from '../../platform/dependencies-context';
import { BottomGroup } from '../../ui/BottomGroup';
import { Button } from '../../ui/Button';
import { Heading } from '../../ui/Heading';
import { ErrorMessage, Message } from '../../ui/Message';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { TextField } from '../../ui/TextField';
import { useOpenPrivacyPolicy } from '../settings/use-open-privacy-policy';
import { resolveRegion } from './countries';
import { CountryField } from './CountryField';
import { SLOW_REQUEST_TEXT } from './use-is-slow';
import { usePhoneSignIn } from './use-phone-sign-in';

interface PhoneSignInScreenProps {
  /** The country picker returns its choice in `params`. */
  route: { params?: { region: Region } };
}

export function PhoneSignInScreen({ route }: PhoneSignInScreenProps): ReactElement {
  const { deviceInfo } = useDependencies();
  const openPrivacyPolicy = useOpenPrivacyPolicy();
  const region = route.params?.region ?? resolveRegion(deviceInfo.getRegion());
  const signIn = usePhoneSignIn(region);
  return (
    <Screen
      footer={
        <Button
          label={signIn.isSlow ? 'Try again' : 'Send code'}
          busyLabel="Sending"
          isBusy={signIn.isSending}
          onPress={signIn.requestCode}
        />
      }
    >
      <Heading
        size="large"
        title="What’s your number?"
        description="Only people who already have it can find you. There is no profile."
      />
      <Section title="Country">
        <CountryField region={region} />
      </Section>
      <Section title="Mobile number">
        <TextField
          aria-label="Mobile number"
          value={signIn.input}
          onChangeText={signIn.changeInput}
          onSubmitEditing={signIn.requestCode}
          isInvalid={signIn.isInputInvalid}
          inputMode="tel"
          autoComplete="tel"
          autoFocus
        />
        {signIn.isInputInvalid && (
          <Message tone="error" text="That number doesn’t look right. Check it and the country." />
        )}
        {signIn.isSlow && <Message tone="pending" text={SLOW_REQUEST_TEXT} />}
        <ErrorMessage error={signIn.error} />
      </Section>
      {getErrorCode(signIn.error) === 'rate_limited' && (
        <Button variant="secondary" label="I already have a code" onPress={signIn.openCodeScreen} />
      )}
      <BottomGroup>
        <Button variant="plain" size="small" label="Privacy policy" onPress={openPrivacyPolicy} />
      </BottomGroup>
    </Screen>
  );
}
