import CloudOff from 'lucide-react-native/icons/cloud-off';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';

import { getErrorMessage } from '../../errors/error-messages';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { ErrorMessage } from '../../ui/Message';
import { Screen } from '../../ui/Screen';
import { SkeletonCard } from '../../ui/SkeletonCard';
import { Text } from '../../ui/Text';
import { useContacts } from '../contacts/contacts-context';
import { PersonRow } from './PersonRow';
import { useBlockedUserIds, useUnblockUser } from './use-blocks';
import { useMissingNameText } from './use-missing-name-text';

export function BlockedScreen(): ReactElement {
  return (
    <Screen>
      <BlockedList />
    </Screen>
  );
}

function BlockedList(): ReactElement {
  const { data: userIds, error, refetch } = useBlockedUserIds();
  if (!userIds && error) {
    return (
      <EmptyState
        glyph={CloudOff}
        title="This list didn’t load"
        description={getErrorMessage(error)}
      >
        <Button label="Try again" onPress={() => void refetch()} />
      </EmptyState>
    );
  }
  if (!userIds) {
    return <SkeletonCard title="One moment…" />;
  }
  if (userIds.length === 0) {
    return (
      <EmptyState
        glyph={ShieldCheck}
        title="Nobody is blocked"
        description="You can block anyone, at any time, without a reason. They aren’t told."
      />
    );
  }
  return (
    <>
      <Text color="textMuted">
        They can’t see you, and they weren’t told. If you unblock someone, you’ll both need to add
        each other again.
      </Text>
      <Card>
        {userIds.map((userId) => (
          <BlockedRow key={userId} userId={userId} />
        ))}
      </Card>
    </>
  );
}

function BlockedRow({ userId }: { userId: string }): ReactElement {
  const name = useContacts((state) => state.contactsByUserId.get(userId)?.displayName);
  const unblockMutation = useUnblockUser(userId);
  const missingNameText = useMissingNameText();
  return (
    <PersonRow
      name={name}
      action={
        <Button
          variant="secondary"
          size="small"
          label="Unblock"
          accessibilityLabel={`Unblock ${name ?? missingNameText}`}
          isBusy={unblockMutation.isPending}
          onPress={unblockMutation.mutate}
        />
      }
      message={<ErrorMessage error={unblockMutation.error} />}
    />
  );
}
