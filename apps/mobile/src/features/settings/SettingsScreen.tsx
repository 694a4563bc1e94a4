import { formatPhoneNumber } from '@awake-now/protocol';
import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import LogOut from 'lucide-react-native/icons/log-out';
import PhoneIncoming from 'lucide-react-native/icons/phone-incoming';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Timer from 'lucide-react-native/icons/timer';
import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';

import { useDependencies } from '../../platform/dependencies-context';
import { Card } from '../../ui/Card';
import { LinkRow, Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { useAccount } from '../auth/auth-context';
import { QuietHoursSetting } from './QuietHoursSetting';
import { ResyncSetting } from './ResyncSetting';
import { useDefaultDuration } from './settings-context';
import { useOpenPrivacyPolicy } from './use-open-privacy-policy';

export function SettingsScreen(): ReactElement {
  const navigation = useNavigation();
  const { appVersion } = useDependencies().deviceInfo;
  const { phoneNumber } = useAccount();
  const durationMinutes = useDefaultDuration();
  const openPrivacyPolicy = useOpenPrivacyPolicy();
  return (
    <Screen>
      <Section title="At night">
        <Card>
          <LinkRow
            glyph={Timer}
            title="Default duration"
            value={durationMinutes === null ? 'Not set' : `${durationMinutes} min`}
            onPress={() => navigation.navigate('DefaultDuration')}
          />
          <QuietHoursSetting />
          <LinkRow
            glyph={PhoneIncoming}
            title="Using Do Not Disturb"
            onPress={() => navigation.navigate('DoNotDisturbGuide')}
          />
        </Card>
      </Section>
      <Section title="People">
        <Card>
          <LinkRow glyph={Ban} title="Blocked" onPress={() => navigation.navigate('Blocked')} />
          <ResyncSetting />
        </Card>
      </Section>
      <Section title="Help and account">
        <Card>
          <LinkRow
            glyph={LifeBuoy}
            title="Report a problem"
            onPress={() => navigation.navigate('ReportNote')}
          />
          <LinkRow glyph={ShieldCheck} title="Privacy policy" onPress={openPrivacyPolicy} />
          <Row glyph={LogOut} title="Sign out" onPress={() => navigation.navigate('SignOut')} />
          <Row
            glyph={Trash}
            title="Delete account"
            isDestructive
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        </Card>
      </Section>
      <Text variant="caption" color="textMuted" isCentered>
        Signed in as {formatPhoneNumber(phoneNumber)}
        {'\n'}Awake Now {appVersion}
      </Text>
    </Screen>
  );
}
