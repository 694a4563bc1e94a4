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
  const resync = useMutation({ mutationFn: () => resyncContacts() });

  function startResync(): void {
    if (!resync.isPending) {
      resync.mutate();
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
        trailing={resync.isPending && <BusyDots />}
        onPress={startResync}
      />
      {!resync.isIdle && (
        <View style={styles.outcome}>
          {resync.isPending && <Message tone="pending" text="Checking your contacts…" />}
          {resync.isSuccess && <Message tone="success" text="Contacts are up to date." />}
          <ErrorMessage error={resync.error} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  outcome: { marginTop: -spacing.xs, paddingBottom: spacing.md },
});
