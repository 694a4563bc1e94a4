import { useNavigation } from '@react-navigation/native';
import BookUser from 'lucide-react-native/icons/book-user';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Moon from 'lucide-react-native/icons/moon';
import PhoneIncoming from 'lucide-react-native/icons/phone-incoming';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Street } from '../../ui/art/Street';
import { Button } from '../../ui/Button';
import { Heading } from '../../ui/Heading';
import { Icon } from '../../ui/Icon';
import { Notice } from '../../ui/Notice';
import { SkeletonCard } from '../../ui/SkeletonCard';
import { colors, radii, spacing } from '../../ui/theme';
import { useLayoutMode } from '../../ui/use-layout-mode';
import { useAllowContacts } from '../contacts/contacts-context';
import { useNotificationService } from '../notifications/notifications-context';
import { NotificationsOffNotice } from '../notifications/NotificationsOffNotice';
import { useSettingsService } from '../settings/settings-context';
import type { HomeNoticeName } from './home-items';

const MUTUAL_RULE_TEXT = 'You’ll see each other once they add you too.';

export function HomeNotice({ name }: { name: HomeNoticeName }): ReactElement {
  switch (name) {
    case 'offline':
      return <Notice glyph={CloudOff} title="Offline — status may be stale" isAnnounced />;
    case 'staleNotification':
      return <StaleNotificationNotice />;
    case 'contactsRevoked':
      return <ContactsRevokedCard />;
    case 'notificationsOff':
      return <NotificationsOffNotice />;
    case 'doNotDisturbOffer':
      return <DoNotDisturbOffer />;
    case 'loading':
      return (
        <View style={styles.section}>
          <SkeletonCard title="Finding your circle…" />
        </View>
      );
    case 'notLoaded':
      return (
        <StreetMessage
          title="Waiting to connect"
          description="Your circle will appear here once you’re online."
        />
      );
    case 'nobodyAwake':
      return <StreetMessage title="All quiet for now" description="Nobody else is up right now." />;
    case 'onlyWaiting':
      return <StreetMessage title="Almost there" description={MUTUAL_RULE_TEXT} />;
    case 'emptyCircle':
      return (
        <StreetMessage title="Your circle is empty — add someone" description={MUTUAL_RULE_TEXT} />
      );
  }
}

function StaleNotificationNotice(): ReactElement {
  const { setOpenedSessionId } = useNotificationService();
  return (
    <Notice
      glyph={Moon}
      title="They’re no longer up"
      description="That note was from earlier."
      isAnnounced
      onDismiss={() => setOpenedSessionId(null)}
    />
  );
}

function DoNotDisturbOffer(): ReactElement {
  const navigation = useNavigation();
  const { markDoNotDisturbGuideSeen } = useSettingsService();
  return (
    <Notice
      glyph={PhoneIncoming}
      title="Use Do Not Disturb?"
      description="Let your circle through."
      onPress={() => navigation.navigate('DoNotDisturbGuide')}
      onDismiss={markDoNotDisturbGuideSeen}
    />
  );
}

function ContactsRevokedCard(): ReactElement {
  const allowContacts = useAllowContacts();
  return (
    <View style={styles.card}>
      <View style={styles.icon}>
        <Icon glyph={BookUser} size={36} />
      </View>
      <Heading
        title="Your circle is still here"
        description="Names and numbers come from your contacts, and access is off."
        isCentered
      />
      <Button label="Re-allow contacts" onPress={allowContacts} />
    </View>
  );
}

function StreetMessage(texts: { title: string; description: string }): ReactElement {
  const { isShort, hasLargeText } = useLayoutMode();
  return (
    <View style={styles.section}>
      {!isShort && !hasLargeText && <Street hasSky={false} hasLitWindows={false} />}
      <Heading {...texts} isCentered />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.lg,
    marginVertical: spacing.sm,
    padding: spacing.screen,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  icon: { alignItems: 'center', marginBottom: -spacing.sm },
  section: { paddingTop: spacing.sm },
});
