import IconRulerMeasure from '@tabler/icons-react-native/IconRulerMeasure';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconBadge } from '@/components/ui/IconBadge';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { colors } from '@/constants/theme';
import { useRootNavigation } from '@/hooks/ui/useRootNavigation';

interface MissingDistanceNoticeProps {
  raceCount: number;
  betCount: number;
  /** Enlarges the notice to replace the heatmap. */
  isHeatmapEmpty: boolean;
}

export function MissingDistanceNotice({
  raceCount,
  betCount,
  isHeatmapEmpty,
}: MissingDistanceNoticeProps) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const openCompleteRaces = () => navigation.navigate('CompleteRaces');
  const title = t('analysis.heatmap.withoutDistance.title', { count: raceCount });
  const message = t('analysis.heatmap.withoutDistance.message', {
    count: raceCount,
    bets: t('common.betCount', { count: betCount }),
  });

  if (isHeatmapEmpty) {
    return (
      <EmptyState icon={IconRulerMeasure} title={title} message={message}>
        <Button label={t('analysis.completeRaces.title')} onPress={openCompleteRaces} />
      </EmptyState>
    );
  }
  return (
    <ListCard>
      <ListRow
        title={title}
        subtitle={message}
        leading={<IconBadge icon={IconRulerMeasure} color={colors.info} />}
        onPress={openCompleteRaces}
      />
    </ListCard>
  );
}
