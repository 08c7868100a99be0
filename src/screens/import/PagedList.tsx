import { FlashList } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';

/** The list grows by this many items, because FlashList computes a layout for each of them. */
const PAGE_SIZE = 200;

interface PagedListProps<Item> {
  header: ReactNode;
  items: readonly Item[];
  renderItem: (item: Item, position: { isFirst: boolean; isLast: boolean }) => ReactElement;
  footer?: ReactNode;
}

/** A virtualised list that opens as fast with any number of items. Header and footer scroll with it. */
export function PagedList<Item>({ header, items, renderItem, footer }: PagedListProps<Item>) {
  const [pageCount, setPageCount] = useState(1);
  const shownItems = items.slice(0, pageCount * PAGE_SIZE);
  const hasNextPage = shownItems.length < items.length;

  return (
    <FlashList
      data={shownItems}
      renderItem={({ item, index }) =>
        renderItem(item, { isFirst: index === 0, isLast: index === shownItems.length - 1 })
      }
      ListHeaderComponent={<View style={styles.header}>{header}</View>}
      ListFooterComponent={<View style={styles.footer}>{footer}</View>}
      onEndReached={hasNextPage ? () => setPageCount(pageCount + 1) : undefined}
      onEndReachedThreshold={2}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.screen },
  header: { gap: spacing.gap, paddingBottom: spacing.gap },
  footer: { gap: spacing.gap, paddingTop: spacing.gap },
});
