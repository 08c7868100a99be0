import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BetRow } from '@/components/BetRow';
import { AppText } from '@/components/ui/AppText';
import { CardSegment } from '@/components/ui/CardSegment';
import { ScreenFooter } from '@/components/ui/ScreenFooter';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { colors, spacing } from '@/constants/theme';
import { usePreviewLookups } from '@/hooks/import/usePreviewLookups';
import { useFormatters } from '@/hooks/ui/useFormatters';
import type { ImportPreview } from '@/import/importPreview';
import type { UnpairedDay } from '@/import/matching/applyMatches';
import { PagedList } from '@/screens/import/PagedList';

function listItems(day: UnpairedDay) {
  return (['bets', 'rows'] as const).flatMap((side) =>
    day[side].map((bet, index) => ({
      date: day.date,
      side,
      bet,
      isFirst: index === 0,
      isLast: index === day[side].length - 1,
    })),
  );
}

/** For each date, the stored bets that no row matched, and then the rows that are added. */
export function UnpairedDaysStep({ preview }: { preview: ImportPreview }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { getRace } = usePreviewLookups(preview);

  return (
    <PagedList
      header={<AppText color={colors.secondaryText}>{t('csv.unpaired.message')}</AppText>}
      items={preview.unpairedDays.flatMap(listItems)}
      renderItem={({ date, side, bet, isFirst, isLast }) => (
        <>
          {isFirst && (
            <View style={styles.heading}>
              <SectionHeader
                title={t(`csv.unpaired.${side}`, { date: formatDate(date, 'yearMonthDay') })}
              />
            </View>
          )}
          <CardSegment isFirst={isFirst} isLast={isLast}>
            <BetRow bet={{ ...bet, race: getRace(bet.raceId) }} isReadOnly />
          </CardSegment>
        </>
      )}
      footer={<ScreenFooter />}
    />
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: spacing.sm, paddingBottom: spacing.gap },
});
