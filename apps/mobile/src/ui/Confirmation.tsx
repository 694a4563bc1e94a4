import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, type ButtonProps } from './Button';
import { Heading } from './Heading';
import { ErrorMessage } from './Message';
import { spacing } from './theme';
import { useAnnouncement } from './use-announcement';
import { useDismissalGuard } from './use-dismissal-guard';

interface ConfirmationProps {
  title: string;
  description: string;
  confirmButton: ButtonProps;
  cancelLabel: string;
  onCancel: () => void;
  error?: Error | null;
  /** Shown above the buttons. */
  children?: ReactNode;
}

/** A question on a sheet. */
export function Confirmation({
  title,
  description,
  confirmButton,
  cancelLabel,
  onCancel,
  error = null,
  children,
}: ConfirmationProps): ReactElement {
  useAnnouncement(title);
  useDismissalGuard(confirmButton.isBusy ?? false, error);
  return (
    <>
      <Heading title={title} description={description} />
      <ErrorMessage error={error} />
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
