import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CardSegment } from '@/components/ui/CardSegment';
import { spacing } from '@/constants/theme';

interface SegmentListProps<Item> {
  header: ReactNode;
  items: readonly Item[];
  renderItem: (item: Item) => ReactNode;
  footer?: ReactNode;
  onEndReached?: () => void;
}

/** A virtualised list whose items look like one card. The header and footer scroll with it. */
export function SegmentList<Item>({
  header,
  items,
  renderItem,
  footer,
  onEndReached,
}: SegmentListProps<Item>) {
  return (
    <FlashList
      data={items}
      renderItem={({ item, index }) => (
        <CardSegment isFirst={index === 0} isLast={index === items.length - 1}>
          {renderItem(item)}
        </CardSegment>
      )}
      ListHeaderComponent={<View style={styles.header}>{header}</View>}
      ListFooterComponent={<View style={styles.footer}>{footer}</View>}
      onEndReached={onEndReached}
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
