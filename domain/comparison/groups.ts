import type { SlicedTask } from '@/utils/timeSlices';

export function appendToGroup<Key, Item>(groups: Map<Key, Item[]>, key: Key, item: Item): void {
  const group = groups.get(key);
  if (group) group.push(item);
  else groups.set(key, [item]);
}

/** Omits the items whose key is null. Each group keeps the order of `items`. */
export function* groupByKey<Key, Item>(
  items: readonly Item[],
  getKey: (item: Item) => Key | null,
): SlicedTask<Map<Key, Item[]>> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    if (key !== null) appendToGroup(groups, key, item);
    yield;
  }
  return groups;
}

/** A page or a placement, which has at most one counterpart in the other document. */
interface Linkable<Self> {
  counterpart: Self | null;
}

export function linkCounterparts<Item extends Linkable<Item>>(oldItem: Item, newItem: Item): void {
  oldItem.counterpart = newItem;
  newItem.counterpart = oldItem;
}

export function* listUnlinked<Item extends Linkable<Item>>(
  items: readonly Item[],
): SlicedTask<Item[]> {
  const unlinkedItems: Item[] = [];
  for (const item of items) {
    if (item.counterpart === null) unlinkedItems.push(item);
    yield;
  }
  return unlinkedItems;
}
