import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SelectionLine } from '@/components/SelectionLine';
import { AppText } from '@/components/ui/AppText';
import { colors, radii, spacing } from '@/constants/theme';
import type { Bet } from '@/domain/bet';
import { formatRaceLabel } from '@/domain/raceLabels';
import { useFormatters } from '@/hooks/ui/useFormatters';

const MAX_LISTED_BET_COUNT = 3;

interface MatchSideProps {
  title: string;
  bets: Bet[];
  showsRace: boolean;
  showsBetType: boolean;
}

/** The stored bets or the rows of one question, with their summed amounts. */
export function MatchSide({ title, bets, showsRace, showsBetType }: MatchSideProps) {
  const { t } = useTranslation();
  const { language, formatYen } = useFormatters();
  const sumAmounts = (field: 'stakeYen' | 'payoutYen' | 'refundYen') =>
    bets.reduce((sum, bet) => sum + bet[field], 0);
  const [stakeYen, refundYen] = [sumAmounts('stakeYen'), sumAmounts('refundYen')];
  const resultText = bets.every((bet) => bet.isPending)
    ? t('csv.matches.pending')
    : formatYen(sumAmounts('payoutYen'));
  const showsRaceOrType = showsRace || showsBetType;
  // In a list, the race or the type already gives each bet a line.
  const showsMissingSelection = bets.length === 1 || !showsRaceOrType;
  const hiddenCount = bets.length - MAX_LISTED_BET_COUNT;

  function getRaceAndTypeText({ race, betType }: Bet): string {
    const texts = [
      showsRace && formatRaceLabel(race, language),
      showsBetType && t(`common.betTypes.${betType}`),
    ];
    return texts.filter(Boolean).join('\u00a0· ');
  }

  return (
    <View accessible style={styles.side}>
      <AppText variant="caption">{title}</AppText>
      {bets.slice(0, MAX_LISTED_BET_COUNT).map((bet) => (
        <View key={bet.id} style={styles.bet}>
          {showsRaceOrType && (
            <AppText variant="caption" color={colors.text} numberOfLines={2}>
              {getRaceAndTypeText(bet)}
            </AppText>
          )}
          {bet.selection && <SelectionLine selection={bet.selection} betType={bet.betType} />}
          {!bet.selection && bet.note === '' && showsMissingSelection && (
            <AppText variant="caption">{t('csv.matches.noHorses')}</AppText>
          )}
          {bet.note !== '' && (
            <AppText variant="caption" color={colors.info} numberOfLines={1}>
              {bet.note}
            </AppText>
          )}
        </View>
      ))}
      {hiddenCount > 0 && (
        <AppText variant="caption">{t('csv.matches.more', { betCount: hiddenCount })}</AppText>
      )}
      <View style={styles.amounts}>
        {stakeYen > 0 && (
          <View style={styles.result}>
            <AppText variant="label">{formatYen(stakeYen)}</AppText>
            <AppText variant="label">→</AppText>
            <AppText variant="label">{resultText}</AppText>
          </View>
        )}
        {refundYen > 0 && (
          <AppText variant={stakeYen > 0 ? 'caption' : 'label'}>
            {t('csv.matches.refund', { amount: formatYen(refundYen) })}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  side: {
    flex: 1,
    gap: spacing.xs,
    padding: 10,
    borderRadius: radii.tile,
    backgroundColor: colors.chip,
  },
  bet: { gap: 2 },
  amounts: { marginTop: 'auto' },
  // One Japanese text would wrap inside an amount.
  result: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xs },
});
