import { usePreventRemove } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, type ButtonProps } from './Button';
import { Heading } from './Heading';
import { spacing } from './theme';
import { useAnnouncement } from './use-announcement';

interface ConfirmationProps {
  title: string;
  description: string;
  confirmButton: ButtonProps;
  cancelLabel: string;
  onCancel: () => void;
  /** The outcome of the confirmed action, shown above the buttons. */
  children: ReactNode;
}

/** A question on a sheet. */
export function Confirmation({
  title,
  description,
  confirmButton,
  cancelLabel,
  onCancel,
  children,
}: ConfirmationProps): ReactElement {
  useAnnouncement(title);
  // The sheet stays open during the action, so that a failure is seen.
  usePreventRemove(confirmButton.isBusy ?? false, () => undefined);
  return (
    <>
      <Heading title={title} description={description} />
      {children}
      <View style={styles.buttons}>
        <Button {...confirmButton} />
        <Button
          variant="secondary"
          label={cancelLabel}
          isDisabled={confirmButton.isBusy}
          onPress={onCancel}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: spacing.md, marginTop: spacing.xs },
});
