import type { ConnectionStatus } from '../circle/circle-service';
import { groupMembers, type NamedMember } from '../circle/named-members';
import type { MatchedContact } from '../contacts/contact-directory';

export type HomeNoticeName =
  | 'offline'
  | 'staleNotification'
  | 'contactsRevoked'
  | 'notificationsOff'
  | 'doNotDisturbOffer'
  | 'nobodyAwake'
  | 'onlyWaiting'
  | 'loading'
  | 'notLoaded'
  | 'emptyCircle';

export type HomeItem = { key: string } & (
  | { type: 'notice'; name: HomeNoticeName }
  | { type: 'title'; title: string; isHighlighted: boolean }
  | { type: 'joinedInvitee'; contact: MatchedContact }
  | { type: 'awakeMember'; member: NamedMember; isFromNotification: boolean }
  | { type: 'member'; member: NamedMember; index: number; rowCount: number }
);

export interface HomeState {
  /** Null until the circle has been read once. */
  members: NamedMember[] | null;
  joinedInvitees: readonly MatchedContact[];
  connectionStatus: ConnectionStatus;
  openedSessionId: string | null;
  hasContactsAccess: boolean;
  isNotificationPermissionMissing: boolean;
  hasSeenDoNotDisturbGuide: boolean;
}

/** Lists what Home shows below the main button. Friends who are up precede every large notice. */
export function buildHomeItems(state: HomeState): HomeItem[] {
  const { members, connectionStatus, openedSessionId } = state;
  const isOffline = connectionStatus === 'offline';
  if (members === null) {
    return [
      ...buildNotice('offline', isOffline),
      ...buildNotice('notLoaded', isOffline),
      ...buildNotice('loading', !isOffline),
    ];
  }
  const { awake, notAwake, waiting } = groupMembers(members);
  const joinedInvitees = buildJoinedInvitees(state.joinedInvitees, members);
  const hasMutualMember = members.length > waiting.length;
  const isOpenedSessionActive = awake.some(({ session }) => session?.id === openedSessionId);
  // The cache may predate the session, so only a live circle shows that it is over.
  const isNotificationStale =
    openedSessionId !== null && !isOpenedSessionActive && connectionStatus === 'live';

  return [
    ...buildNotice('offline', isOffline),
    ...buildNotice('staleNotification', isNotificationStale),
    ...buildAwakeSection(awake, openedSessionId),
    ...joinedInvitees,
    ...buildNotice('contactsRevoked', !state.hasContactsAccess && members.length > 0),
    ...buildNotice('notificationsOff', state.isNotificationPermissionMissing),
    ...buildNotice('doNotDisturbOffer', hasMutualMember && !state.hasSeenDoNotDisturbGuide),
    ...buildNotice('emptyCircle', members.length === 0 && joinedInvitees.length === 0),
    ...buildMemberSection('Your circle', notAwake),
    ...buildMemberSection('Waiting for them to add you', waiting),
    ...buildNotice(
      'nobodyAwake',
      hasMutualMember && awake.length === 0 && connectionStatus === 'live',
    ),
    ...buildNotice('onlyWaiting', !hasMutualMember && waiting.length + joinedInvitees.length > 0),
  ];
}

function buildNotice(name: HomeNoticeName, isVisible: boolean): HomeItem[] {
  return isVisible ? [{ type: 'notice', key: name, name }] : [];
}

function buildAwakeSection(members: NamedMember[], openedSessionId: string | null): HomeItem[] {
  const rows = members.map<HomeItem>((member) => ({
    type: 'awakeMember',
    key: `awake:${member.userId}`,
    member,
    isFromNotification: member.session?.id === openedSessionId,
  }));
  return prependTitle('Up now', rows, true);
}

function buildMemberSection(title: string, members: NamedMember[]): HomeItem[] {
  const rows = members.map<HomeItem>((member, index) => ({
    type: 'member',
    key: member.userId,
    member,
    index,
    rowCount: members.length,
  }));
  return prependTitle(title, rows, false);
}

function prependTitle(title: string, rows: HomeItem[], isHighlighted: boolean): HomeItem[] {
  return rows.length > 0 ? [{ type: 'title', key: title, title, isHighlighted }, ...rows] : [];
}

function buildJoinedInvitees(
  contacts: readonly MatchedContact[],
  members: NamedMember[],
): HomeItem[] {
  return contacts
    .filter(({ userId }) => !members.some((member) => member.userId === userId))
    .map((contact) => ({ type: 'joinedInvitee', key: `invitee:${contact.userId}`, contact }));
}
