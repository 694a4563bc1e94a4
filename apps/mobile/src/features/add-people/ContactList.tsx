import { LIMITS } from '@awake-now/protocol';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CardSegment, getCardPosition, type CardPosition } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { SearchScreen } from '../../ui/SearchScreen';
import { spacing } from '../../ui/theme';
import { useCircle } from '../circle/circle-context';
import { useRelationships } from '../circle/use-relationships';
import type { Person } from '../contacts/contact-directory';
import { ContactListNotices } from './ContactListNotices';
import { ContactRow } from './ContactRow';
import { useContactSearch, type ContactSearchResults } from './use-contact-search';

export function ContactList({ people }: { people: readonly Person[] }): ReactElement {
  const [query, setQuery] = useState('');
  const results = useContactSearch(people, query);
  const getRelationship = useRelationships();
  const isCircleFull = (useCircle().members?.length ?? 0) >= LIMITS.maxLinkCount;
  return (
    <SearchScreen
      searchLabel="Search contacts"
      query={query}
      onChangeQuery={setQuery}
      data={results.people}
      keyExtractor={(person) => person.id}
      getItemType={(person) => (person.matches.length > 0 ? 'matched' : 'unmatched')}
      renderItem={({ item: person, index }) => {
        const position = getResultPosition(index, results);
        return (
          <View style={position.isLast && styles.lastRow}>
            <CardSegment position={position}>
              <ContactRow
                person={person}
                getRelationship={getRelationship}
                isCircleFull={isCircleFull}
              />
            </CardSegment>
          </View>
        );
      }}
      ListHeaderComponent={<ContactListNotices isCircleFull={isCircleFull} />}
      ListEmptyComponent={
        <EmptyState
          glyph={SearchX}
          title="Nobody found"
          description="Try another spelling, or save their number in your contacts first."
          isCompact
        />
      }
    />
  );
}

/** Those who use the app share one card, and the others a second. */
function getResultPosition(
  index: number,
  { people, matchedCount }: ContactSearchResults,
): CardPosition {
  return index < matchedCount
    ? getCardPosition(index, matchedCount)
    : getCardPosition(index - matchedCount, people.length - matchedCount);
}

const styles = StyleSheet.create({
  lastRow: { paddingBottom: spacing.lg },
});
