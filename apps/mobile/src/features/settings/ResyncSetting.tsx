import { useMutation } from '@tanstack/react-query';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BusyDots } from '../../ui/BusyDots';
import { ErrorMessage, Message } from '../../ui/Message';
import { LinkRow, Row } from '../../ui/Row';
import { spacing } from '../../ui/theme';
import { hasContactsAccess } from '../contacts/contacts-access';
import { useAllowContacts, useContactDirectory, useContacts } from '../contacts/contacts-context';

export function ResyncSetting(): ReactElement {
  const { resyncContacts } = useContactDirectory();
  const allowContacts = useAllowContacts();
  const hasAccess = useContacts((state) => hasContactsAccess(state.permission));
  const resyncMutation = useMutation({ mutationFn: () => resyncContacts() });

  function startResync(): void {
    if (!resyncMutation.isPending) {
      resyncMutation.mutate();
    }
  }

  if (!hasAccess) {
    return <LinkRow glyph={RefreshCw} title="Re-allow contacts" onPress={allowContacts} />;
  }
  return (
    <>
      <Row
        glyph={RefreshCw}
        title="Resync contacts"
        trailing={resyncMutation.isPending && <BusyDots />}
        onPress={startResync}
      />
      {!resyncMutation.isIdle && (
        <View style={styles.outcome}>
          {resyncMutation.isPending && <Message tone="pending" text="Checking your contacts…" />}
          {resyncMutation.isSuccess && <Message tone="success" text="Contacts are up to date." />}
          <ErrorMessage error={resyncMutation.error} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  outcome: { marginTop: -spacing.xs, paddingBottom: spacing.md },
});
