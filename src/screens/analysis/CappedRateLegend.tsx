import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { colors } from '@/constants/theme';
import { MAX_AXIS_RATE } from '@/domain/charts/rateAxis';

/** Explains the triangles on the top edge of a return-rate axis. */
export function CappedRateLegend() {
  const { t } = useTranslation();

  return (
    <AppText variant="caption" color={colors.profit}>
      {t('analysis.cappedRate', { maxRate: MAX_AXIS_RATE })}
    </AppText>
  );
}
