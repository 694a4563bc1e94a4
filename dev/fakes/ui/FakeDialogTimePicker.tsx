import type { TimePickerProps } from '@awake-now/mobile/src/platform/time-picker';
import { Button } from '@awake-now/mobile/src/ui/Button';
import { Text } from '@awake-now/mobile/src/ui/Text';
import { colors, radii, spacing } from '@awake-now/mobile/src/ui/theme';
import { useState, type ReactElement } from 'react';
import { Modal, StyleSheet, View } from 'react-native';

import { Backdrop } from './Backdrop';
import { FakeInlineTimePicker } from './FakeInlineTimePicker';

/** Stands in for Android's time dialog. */
export function FakeDialogTimePicker(props: TimePickerProps): ReactElement {
  const { label, time, onChange, onCancel } = props;
  const [selectedTime, setSelectedTime] = useState(time);
  return (
    <Modal transparent onRequestClose={onCancel}>
      <View style={styles.screen}>
        <Backdrop label="Close dialog" onPress={onCancel} />
        <View style={styles.dialog}>
          <Text variant="label" color="textMuted">
            {label}
          </Text>
          <FakeInlineTimePicker label={label} time={selectedTime} onChange={setSelectedTime} />
          <View style={styles.actions}>
            <Button label="Cancel" variant="plain" size="small" onPress={onCancel} />
            <Button label="OK" size="small" onPress={() => onChange(selectedTime)} />
          </View>
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, justifyContent: 'center', padding: spacing.xxl },
  dialog: {
    gap: spacing.md,
    padding: spacing.xl,
    borderRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  actions: { flexDirection: 'row', justifyContent: 'flex-end', gap: spacing.sm },
});
