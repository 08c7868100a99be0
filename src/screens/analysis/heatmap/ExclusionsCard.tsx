import IconCalendarEvent from '@tabler/icons-react-native/IconCalendarEvent';
import IconFence from '@tabler/icons-react-native/IconFence';
import IconRulerMeasure from '@tabler/icons-react-native/IconRulerMeasure';
import { useTranslation } from 'react-i18next';

import { IconBadge } from '@/components/ui/IconBadge';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { colors } from '@/constants/theme';
import type { HeatmapExclusion } from '@/database/analysisQueries';
import { useAnalysisLabels } from '@/hooks/analysis/useAnalysisLabels';
import { useRootNavigation } from '@/hooks/ui/useRootNavigation';

const REASON_ICONS = {
  missingDistance: IconRulerMeasure,
  jump: IconFence,
  noSingleRace: IconCalendarEvent,
};

/** States the bets that the heatmap and its distance table leave out. */
export function ExclusionsCard({ exclusions }: { exclusions: readonly HeatmapExclusion[] }) {
  const { t } = useTranslation();
  const { formatTotals } = useAnalysisLabels();
  const navigation = useRootNavigation();

  if (exclusions.length === 0) {
    return null;
  }
  return (
    <ListCard>
      {exclusions.map(({ reason, raceCount, ...totals }) => {
        const placeholders = { count: raceCount, ...formatTotals(totals) };
        return (
          <ListRow
            key={reason}
            title={t(`analysis.heatmap.exclusions.${reason}.title`, placeholders)}
            subtitle={t(`analysis.heatmap.exclusions.${reason}.message`, placeholders)}
            leading={<IconBadge icon={REASON_ICONS[reason]} color={colors.info} />}
            onPress={
              reason === 'missingDistance' ? () => navigation.navigate('CompleteRaces') : undefined
            }
          />
        );
      })}
    </ListCard>
  );
}
