import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactElement } from 'react';

import { Button } from '../../ui/Button';
import { ErrorMessage } from '../../ui/Message';
import { PersonRow } from '../circle/PersonRow';
import { useAddLink } from '../circle/use-add-link';
import { RELATIONSHIP_LABELS, type Relationship } from '../circle/use-relationships';
import { useSharing } from '../circle/use-sharing';
import type { MatchedContact, Person } from '../contacts/contact-directory';
import { useContacts } from '../contacts/contacts-context';

const RELATIONSHIP_GLYPHS = { mutual: Check, waiting: Hourglass, blocked: Ban };

interface ContactRowProps {
  person: Person;
  getRelationship: (userId: string) => Relationship;
  isCircleFull: boolean;
}

export function ContactRow({
  person,
  getRelationship,
  isCircleFull,
}: ContactRowProps): ReactElement {
  // Of a person's two accounts, the row stands for the one already added or blocked.
  const contact =
    person.matches.find(({ userId }) => getRelationship(userId) !== 'notAdded') ??
    person.matches[0];
  if (!contact) {
    return <UnmatchedRow person={person} />;
  }
  return (
    <MatchedRow
      // Resets the request state when the list recycles this cell for another person.
      key={person.id}
      name={person.displayName}
      contact={contact}
      relationship={getRelationship(contact.userId)}
      isCircleFull={isCircleFull}
    />
  );
}

interface MatchedRowProps {
  name: string;
  contact: MatchedContact;
  relationship: Relationship;
  isCircleFull: boolean;
}

function MatchedRow({ name, contact, relationship, isCircleFull }: MatchedRowProps): ReactElement {
  const addLinkMutation = useAddLink();
  const rowProps = { name, userId: contact.userId, status: RELATIONSHIP_LABELS[relationship] };
  if (relationship !== 'notAdded') {
    return <PersonRow {...rowProps} statusGlyph={RELATIONSHIP_GLYPHS[relationship]} />;
  }
  return (
    <PersonRow
      {...rowProps}
      statusColor="accent"
      action={
        <Button
          size="small"
          label="Add"
          accessibilityLabel={`Add ${name}`}
          isBusy={addLinkMutation.isPending}
          isDisabled={isCircleFull}
          onPress={() => addLinkMutation.mutate(contact)}
        />
      }
      message={<ErrorMessage error={addLinkMutation.error} />}
    />
  );
}

function UnmatchedRow({ person }: { person: Person }): ReactElement {
  const { shareInvite } = useSharing();
  const matchStatus = useContacts((state) =>
    state.hasUncheckedNumbers ? 'Not checked yet' : 'Not on the app',
  );
  if (person.phoneHashes.length === 0) {
    return (
      <PersonRow
        name={person.displayName}
        status="Add a country code to this number in your contacts"
      />
    );
  }
  return (
    <PersonRow
      name={person.displayName}
      status={person.isInvited ? 'Invited' : matchStatus}
      action={
        <Button
          variant="secondary"
          size="small"
          label="Invite"
          accessibilityLabel={`Invite ${person.displayName}`}
          onPress={() => shareInvite(person)}
        />
      }
    />
  );
}
