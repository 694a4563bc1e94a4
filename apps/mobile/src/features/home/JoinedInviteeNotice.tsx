import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';

import { useErrorLog } from '../../errors/error-log';
import { Button } from '../../ui/Button';
import { ErrorMessage } from '../../ui/Message';
import { Notice } from '../../ui/Notice';
import { useAddLink } from '../circle/use-add-link';
import type { MatchedContact } from '../contacts/contact-directory';
import { useContactDirectory } from '../contacts/contacts-context';

export function JoinedInviteeNotice({ contact }: { contact: MatchedContact }): ReactElement {
  const { clearInvite } = useContactDirectory();
  const { recordError } = useErrorLog();
  const addLinkMutation = useAddLink();
  return (
    <Notice
      glyph={Sparkles}
      title={`${contact.displayName} has joined`}
      description="Your invite worked."
      onDismiss={() => void clearInvite(contact.userId).catch(recordError)}
    >
      <ErrorMessage error={addLinkMutation.error} />
      <Button
        size="small"
        label="Add"
        accessibilityLabel={`Add ${contact.displayName}`}
        isBusy={addLinkMutation.isPending}
        onPress={() => addLinkMutation.mutate(contact)}
      />
    </Notice>
  );
}
