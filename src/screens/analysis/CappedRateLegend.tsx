import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { colors } from '@/constants/theme';

/** Explains the triangles on the edge of a chart. */
export function CappedRateLegend({
  rateCap,
  color = colors.profit,
}: {
  rateCap: number;
  color?: string;
}) {
  const { t } = useTranslation();

  return (
    <AppText variant="caption" color={color}>
      {t('analysis.cappedRate', { maxRate: rateCap })}
    </AppText>
  );
}
