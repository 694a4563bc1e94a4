import type { Clock } from '@awake-now/protocol';

const SLICE_DURATION_MS = 10;
const MAX_UNSLICED_SORT_LENGTH = 500;

/** Splits long computations so that the JavaScript thread can handle input between the slices. */
export interface TimeSlicer {
  visitItems: <Item>(
    items: readonly Item[],
    visitItem: (item: Item, index: number) => void,
  ) => Promise<void>;
  filterItems: <Item>(items: readonly Item[], isKept: (item: Item) => boolean) => Promise<Item[]>;
  sortItems: <Item>(items: readonly Item[], compareItems: Comparator<Item>) => Promise<Item[]>;
}

type Comparator<Item> = (first: Item, second: Item) => number;

/** `yieldThread` must settle in a later task of the event loop. Its rejection ends the work. */
export function createTimeSlicer(clock: Clock, yieldThread: () => Promise<void>): TimeSlicer {
  let sliceStartMs = clock.getTimeMs();

  async function visitItems<Item>(
    items: readonly Item[],
    visitItem: (item: Item, index: number) => void,
  ): Promise<void> {
    let index = 0;
    for (const item of items) {
      if (Math.abs(clock.getTimeMs() - sliceStartMs) >= SLICE_DURATION_MS) {
        await yieldThread();
        sliceStartMs = clock.getTimeMs();
      }
      visitItem(item, index++);
    }
  }

  async function filterItems<Item>(
    items: readonly Item[],
    isKept: (item: Item) => boolean,
  ): Promise<Item[]> {
    const keptItems: Item[] = [];
    await visitItems(items, (item) => {
      if (isKept(item)) {
        keptItems.push(item);
      }
    });
    return keptItems;
  }

  /** A merge sort, because one call of `Array.prototype.sort` cannot be interrupted. */
  async function sortItems<Item>(
    items: readonly Item[],
    compareItems: Comparator<Item>,
  ): Promise<Item[]> {
    if (items.length <= MAX_UNSLICED_SORT_LENGTH) {
      return [...items].sort(compareItems);
    }
    const middleIndex = Math.floor(items.length / 2);
    const leftItems = await sortItems(items.slice(0, middleIndex), compareItems);
    const rightItems = await sortItems(items.slice(middleIndex), compareItems);
    const mergedItems: Item[] = [];
    let rightIndex = 0;
    await visitItems(leftItems, (leftItem) => {
      let rightItem = rightItems[rightIndex];
      while (rightItem !== undefined && compareItems(rightItem, leftItem) < 0) {
        mergedItems.push(rightItem);
        rightItem = rightItems[++rightIndex];
      }
      mergedItems.push(leftItem);
    });
    return mergedItems.concat(rightItems.slice(rightIndex));
  }

  return { visitItems, filterItems, sortItems };
}
