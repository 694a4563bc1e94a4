import { useConnectionStatus } from '../circle/circle-context';
import { useNamedMembers } from '../circle/use-named-members';
import { hasContactsAccess } from '../contacts/contacts-access';
import { useContacts } from '../contacts/contacts-context';
import {
  useIsNotificationPermissionMissing,
  useNotifications,
} from '../notifications/notifications-context';
import { useSettings } from '../settings/settings-context';
import { buildHomeItems, type HomeItem } from './home-items';

export function useHomeItems(): HomeItem[] {
  const members = useNamedMembers();
  const joinedInvitees = useContacts((state) => state.joinedInvitees);
  const contactsPermission = useContacts((state) => state.permission);
  const connectionStatus = useConnectionStatus();
  const openedSessionId = useNotifications((state) => state.openedSessionId);
  const isNotificationPermissionMissing = useIsNotificationPermissionMissing();
  const hasSeenDoNotDisturbGuide = useSettings((state) => state.hasSeenDoNotDisturbGuide);
  return buildHomeItems({
    members,
    joinedInvitees,
    connectionStatus,
    openedSessionId,
    hasContactsAccess: hasContactsAccess(contactsPermission),
    isNotificationPermissionMissing,
    hasSeenDoNotDisturbGuide,
  });
}
