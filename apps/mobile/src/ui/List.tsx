import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, Ref } from 'react';

import { spacing } from './theme';
import { useBottomPadding } from './use-bottom-padding';

export type ListProps<Item> = FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> };

/** A recycling list with the screen's margins. */
export function List<Item>(listProps: ListProps<Item>): ReactElement {
  const paddingBottom = useBottomPadding();
  return (
    <FlashList
      contentContainerStyle={{ paddingHorizontal: spacing.screen, paddingBottom }}
      indicatorStyle="white"
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      // Otherwise a row inserted at the top would be scrolled out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      {...listProps}
    />
  );
}
