import type { FlashListRef } from '@shopify/flash-list';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { Background } from './Background';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { List, type ListProps } from './List';
import { TextField } from './TextField';
import { spacing } from './theme';
import { useLayoutMode } from './use-layout-mode';

type SearchScreenProps<Item> = ListProps<Item> & {
  searchLabel: string;
  query: string;
  onChangeQuery: (query: string) => void;
};

/** A search field above a list of its results. */
export function SearchScreen<Item>({
  searchLabel,
  query,
  onChangeQuery,
  ...listProps
}: SearchScreenProps<Item>): ReactElement {
  const { hasLargeText } = useLayoutMode();
  const listRef = useRef<FlashListRef<Item>>(null);

  function changeQuery(nextQuery: string): void {
    listRef.current?.scrollToTop({ animated: false });
    onChangeQuery(nextQuery);
  }

  return (
    <Background>
      <View style={styles.searchBar}>
        <TextField
          aria-label={searchLabel}
          placeholder={hasLargeText ? 'Search' : searchLabel}
          role="searchbox"
          value={query}
          onChangeText={changeQuery}
          autoCorrect={false}
          enterKeyHint="search"
          leading={<Icon glyph={Search} color="textMuted" />}
          trailing={
            query !== '' && (
              <IconButton glyph={X} label="Clear search" onPress={() => changeQuery('')} />
            )
          }
        />
      </View>
      <KeyboardAvoidingView behavior="padding" automaticOffset style={styles.results}>
        <List ref={listRef} {...listProps} />
      </KeyboardAvoidingView>
    </Background>
  );
}

const styles = StyleSheet.create({
  searchBar: { paddingHorizontal: spacing.screen, paddingVertical: spacing.sm },
  results: { flex: 1, marginTop: spacing.sm },
});
