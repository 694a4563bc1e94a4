import BellRing from 'lucide-react-native/icons/bell-ring';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDependencies } from '../../platform/dependencies-context';
import { Card } from '../../ui/Card';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { sizes, spacing } from '../../ui/theme';
import { useSettingsService } from '../settings/settings-context';
import { DO_NOT_DISTURB_STEPS } from './do-not-disturb-steps';
import { TestNotification } from './TestNotification';

export function DoNotDisturbGuideScreen(): ReactElement {
  const { platform } = useDependencies().deviceInfo;
  const { markDoNotDisturbGuideSeen } = useSettingsService();
  const { introduction, appSteps, callSteps } = DO_NOT_DISTURB_STEPS[platform];

  useEffect(() => markDoNotDisturbGuideSeen(), [markDoNotDisturbGuideSeen]);

  return (
    <Screen>
      <Text color="textMuted">{introduction}</Text>
      <StepList title="To see who’s up" steps={appSteps} />
      <StepList title="To get a friend’s call" steps={callSteps} />
      <Section title="The trade-off">
        <Notice
          glyph={BellRing}
          title="People you allow can also ring while you sleep"
          description="If you’d rather they couldn’t, skip that part. You can always call them."
        />
      </Section>
      <Section title="Try it">
        <TestNotification />
      </Section>
    </Screen>
  );
}

function StepList({ title, steps }: { title: string; steps: string[] }): ReactElement {
  return (
    <Section title={title}>
      <Card>
        {steps.map((step, index) => (
          <View key={step} accessible style={styles.step}>
            <Text variant="smallHeading" color="accent" isCentered style={styles.stepNumber}>
              {index + 1}
            </Text>
            <Text style={styles.stepText}>{step}</Text>
          </View>
        ))}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', gap: spacing.md, paddingVertical: spacing.lg },
  stepNumber: { minWidth: sizes.icon },
  stepText: { flex: 1 },
});
