import { LIMITS } from '@awake-now/protocol';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../ui/Button';
import { Message } from '../../ui/Message';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { TextField } from '../../ui/TextField';
import { spacing } from '../../ui/theme';
import { useNoteDraft } from './note-draft';

export function ReportNoteScreen(): ReactElement {
  const navigation = useNavigation();
  const { note, setNote } = useNoteDraft();
  const characterCount = Array.from(note).length;
  // The field has no `maxLength`, which would silently cut pasted or dictated text.
  const isTooLong = characterCount > LIMITS.maxNoteLength;
  return (
    <Screen
      footer={
        <Button
          label="Preview report"
          isDisabled={isTooLong}
          onPress={() => navigation.navigate('ReportPreview')}
        />
      }
    >
      <Text color="textMuted">
        Tell us what happened, and please leave names out. You’ll see it all before it goes.
      </Text>
      <Section title="Your note (optional)">
        <TextField
          aria-label="Your note"
          placeholder="What went wrong?"
          value={note}
          onChangeText={setNote}
          isInvalid={isTooLong}
          multiline
        />
        <Text variant="caption" color={isTooLong ? 'danger' : 'textMuted'} style={styles.length}>
          {characterCount} of {LIMITS.maxNoteLength} characters
        </Text>
        {isTooLong && <Message tone="error" text="That’s a little too long. Please shorten it." />}
      </Section>
    </Screen>
  );
}

const styles = StyleSheet.create({
  length: { alignSelf: 'flex-end', paddingHorizontal: spacing.xs },
});
