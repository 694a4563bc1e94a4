import type { QuietHours } from '@awake-now/protocol';
import MoonStar from 'lucide-react-native/icons/moon-star';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getErrorMessage } from '../../errors/error-messages';
import { Button } from '../../ui/Button';
import { Message } from '../../ui/Message';
import { Row } from '../../ui/Row';
import { SwitchRow } from '../../ui/SwitchRow';
import { spacing } from '../../ui/theme';
import { QuietHoursTimes } from './QuietHoursTimes';
import { useSettings } from './settings-context';
import { useQuietHours } from './use-quiet-hours';

export function QuietHoursSetting(): ReactElement {
  const savedQuietHours = useSettings((state) => state.serverSettings?.quietHours);
  if (!savedQuietHours) {
    return <Row glyph={MoonStar} title="Quiet hours" description="Shown once you’re online" />;
  }
  return <QuietHoursEditor savedQuietHours={savedQuietHours} />;
}

function QuietHoursEditor({ savedQuietHours }: { savedQuietHours: QuietHours }): ReactElement {
  const { quietHours, hasEqualTimes, isSaving, saveError, changeQuietHours, retrySave } =
    useQuietHours(savedQuietHours);
  return (
    <>
      <SwitchRow
        glyph={MoonStar}
        title="Quiet hours"
        description={isSaving ? 'Saving…' : 'Pause notifications'}
        isOn={quietHours.isEnabled}
        onChange={(isEnabled) => changeQuietHours({ isEnabled })}
      />
      {quietHours.isEnabled && (
        <View style={styles.block}>
          <QuietHoursTimes quietHours={quietHours} onChange={changeQuietHours} />
          {hasEqualTimes && (
            <Message tone="error" text="Not saved. Start and end need to be different." />
          )}
        </View>
      )}
      {saveError !== null && (
        <View style={styles.block}>
          <Message tone="error" text={`Not saved. ${getErrorMessage(saveError)}`} />
          <Button variant="secondary" size="small" label="Try again" onPress={retrySave} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  block: { gap: spacing.sm, paddingBottom: spacing.lg },
});
