import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { colors, sizes, spacing } from '@/constants/theme';
import { getCellKey, type HeatmapCell, type HeatmapRow } from '@/domain/analysis/heatmap';
import type { Page } from '@/domain/analysis/pages';
import { DISTANCE_CATEGORIES } from '@/domain/race';
import { useAnalysisLabels } from '@/hooks/analysis/useAnalysisLabels';
import { useLanguage } from '@/hooks/app/useLanguage';
import { useIsNarrowWindow } from '@/hooks/ui/useIsNarrowWindow';

import type { HeatmapMetric } from './heatmapMetrics';
import { HeatmapTile } from './HeatmapTile';
import type { PointSelection } from './usePointSelection';

interface HeatmapGridProps {
  page: Page<HeatmapRow>;
  metric: HeatmapMetric;
  summary: string;
  selection: PointSelection<HeatmapCell>;
}

/** Fits the longest course name of each language. */
const COURSE_COLUMN_WIDTHS = { en: 74, ja: 48 };

/** The columns cannot widen with the text size. The card's header has the scalable text. */
const FIXED_TEXT_SIZE = { maxFontSizeMultiplier: 1 };

export function HeatmapGrid({ page, metric, summary, selection }: HeatmapGridProps) {
  const { t } = useTranslation();
  const { getCourseLabel } = useAnalysisLabels();
  const courseColumnStyle = { width: COURSE_COLUMN_WIDTHS[useLanguage()] };
  const rangesKey = useIsNarrowWindow() ? 'narrowDistanceRanges' : 'distanceRanges';

  return (
    <View style={styles.grid}>
      <View accessible role="img" aria-label={summary} style={styles.row}>
        <View style={courseColumnStyle} />
        {DISTANCE_CATEGORIES.map((category) => (
          <View key={category} style={styles.columnHeading}>
            <AppText {...FIXED_TEXT_SIZE} variant="label" numberOfLines={1} style={styles.heading}>
              {t(`common.distanceCategories.${category}`)}
            </AppText>
            <AppText
              {...FIXED_TEXT_SIZE}
              variant="tabLabel"
              color={colors.secondaryText}
              align="center"
            >
              {t(`analysis.heatmap.${rangesKey}.${category}`)}
            </AppText>
          </View>
        ))}
      </View>
      {page.items.map(({ courseId, cells }) => (
        <View key={courseId} style={styles.row}>
          <AppText
            {...FIXED_TEXT_SIZE}
            variant="label"
            numberOfLines={1}
            style={[styles.heading, courseColumnStyle]}
          >
            {getCourseLabel(courseId)}
          </AppText>
          {cells.map((cell) => (
            <HeatmapTile
              key={cell.distanceCategory}
              cell={cell}
              metric={metric}
              isSelected={getCellKey(cell) === getCellKey(selection.item)}
              onPress={() => selection.selectItem(cell)}
            />
          ))}
        </View>
      ))}
      {page.items.length < page.capacity && <View style={styles.missingRow} />}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { gap: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  // Keeps the pager in one position on every page.
  missingRow: { height: sizes.touchTarget },
  columnHeading: { flex: 1, alignItems: 'center', alignSelf: 'flex-start' },
  heading: { fontSize: 13 },
});
