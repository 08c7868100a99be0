import IconChevronLeft from '@tabler/icons-react-native/IconChevronLeft';
import IconChevronRight from '@tabler/icons-react-native/IconChevronRight';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import type { Page } from '@/domain/analysis/pages';

interface CoursePagerProps<Item> {
  page: Page<Item>;
  courseCount: number;
  onSelectPage: (pageItems: Item[]) => void;
}

/** Steps through the pages of a chart that has one item for each course. */
export function CoursePager<Item>({ page, courseCount, onSelectPage }: CoursePagerProps<Item>) {
  const { t } = useTranslation();

  if (page.items.length === courseCount) {
    return null;
  }
  return (
    <View style={styles.pager}>
      <IconButton
        label={t('analysis.pager.previous')}
        icon={IconChevronLeft}
        isDisabled={page.previousPageItems.length === 0}
        onPress={() => onSelectPage(page.previousPageItems)}
      />
      <AppText variant="control" align="center" style={styles.position}>
        {t('analysis.pager.position', {
          first: page.startIndex + 1,
          last: page.startIndex + page.items.length,
          total: courseCount,
        })}
      </AppText>
      <IconButton
        label={t('analysis.pager.next')}
        icon={IconChevronRight}
        isDisabled={page.nextPageItems.length === 0}
        onPress={() => onSelectPage(page.nextPageItems)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  pager: { flexDirection: 'row', alignItems: 'center' },
  position: { flex: 1 },
});
