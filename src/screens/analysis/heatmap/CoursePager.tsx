import IconChevronLeft from '@tabler/icons-react-native/IconChevronLeft';
import IconChevronRight from '@tabler/icons-react-native/IconChevronRight';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import type { HeatmapPage } from '@/domain/analysis/heatmap';

interface CoursePagerProps {
  page: HeatmapPage;
  courseCount: number;
  onSelectPage: (pageIndex: number) => void;
}

export function CoursePager({ page, courseCount, onSelectPage }: CoursePagerProps) {
  const { t } = useTranslation();

  return (
    <View style={styles.pager}>
      <IconButton
        label={t('analysis.heatmap.previousPage')}
        icon={IconChevronLeft}
        isDisabled={page.startRowIndex === 0}
        onPress={() => onSelectPage(page.pageIndex - 1)}
      />
      <AppText variant="control" align="center" style={styles.position}>
        {t('analysis.heatmap.page', {
          first: page.startRowIndex + 1,
          last: page.endRowIndex,
          total: courseCount,
        })}
      </AppText>
      <IconButton
        label={t('analysis.heatmap.nextPage')}
        icon={IconChevronRight}
        isDisabled={page.endRowIndex === courseCount}
        onPress={() => onSelectPage(page.pageIndex + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  pager: { flexDirection: 'row', alignItems: 'center' },
  position: { flex: 1 },
});
