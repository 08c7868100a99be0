import { useState } from 'react';

import { playSelectionHaptic } from '@/components/ui/haptics';

export interface PointSelection<Item> {
  item: Item;
  /** Ignores undefined and the item that is already selected. */
  selectItem: (item: Item | undefined) => void;
  selectAdjacentItem: (indexOffset: number) => void;
}

/** Selects one of items by key, so that the selection survives a reload that still contains it. */
export function usePointSelection<Item>(
  items: readonly Item[],
  getKey: (item: Item) => string | number,
  defaultItem: Item,
): PointSelection<Item> {
  const [selectedKey, setSelectedKey] = useState<string | number>();
  const selectedItem = items.find((item) => getKey(item) === selectedKey) ?? defaultItem;

  function selectItem(item: Item | undefined) {
    if (item !== undefined && getKey(item) !== getKey(selectedItem)) {
      playSelectionHaptic();
      setSelectedKey(getKey(item));
    }
  }

  function selectAdjacentItem(indexOffset: number) {
    const selectedIndex = items.findIndex((item) => getKey(item) === getKey(selectedItem));
    selectItem(items[selectedIndex + indexOffset]);
  }

  return { item: selectedItem, selectItem, selectAdjacentItem };
}
