import type { FlashListRef } from '@shopify/flash-list';
import { type RefObject, useEffect, useEffectEvent } from 'react';

import type { Bet } from '@/domain/bet';

async function scrollRowIntoView(list: FlashListRef<Bet>, index: number, coveredHeight: number) {
  const { startIndex, endIndex } = list.computeVisibleIndices();
  if (index < startIndex || index > endIndex) {
    await list.scrollToIndex({ index, viewPosition: 0.3 });
  }
  // scrollToIndex cannot reach into the bottom padding, which the last rows need.
  const { y = 0, height = 0 } = list.getLayout(index) ?? {};
  const rowBottom = list.getFirstItemOffset() + y + height;
  const minOffset = rowBottom + coveredHeight - list.getWindowSize().height;
  if (minOffset > list.getAbsoluteLastScrollOffset()) {
    list.scrollToOffset({ offset: minOffset, skipFirstItemOffset: true });
  }
}

/**
 * Scrolls the row at savedIndex into view, above the bottom coveredHeight points of the viewport.
 * It does nothing when savedIndex is -1.
 */
export function useSavedBetScroll(
  listRef: RefObject<FlashListRef<Bet> | null>,
  savedIndex: number,
  coveredHeight: number,
): void {
  const scrollToRow = useEffectEvent((index: number) => {
    if (listRef.current && index >= 0) {
      void scrollRowIntoView(listRef.current, index, coveredHeight);
    }
  });

  useEffect(() => scrollToRow(savedIndex), [savedIndex]);
}
