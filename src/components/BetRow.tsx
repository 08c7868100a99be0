import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { rowStyles } from '@/components/ui/rowStyles';
import { Touchable } from '@/components/ui/Touchable';
import { colors, spacing } from '@/constants/theme';
import type { Bet } from '@/domain/bet';
import type { DateStyle } from '@/domain/dateFormat';
import { formatProfit } from '@/domain/numberFormat';
import { calculateProfit } from '@/domain/totals';
import { useFormatters } from '@/hooks/ui/useFormatters';
import { useRootNavigation } from '@/hooks/ui/useRootNavigation';

import { RaceBadge } from './RaceBadge';
import { RaceProfitLine } from './RaceProfitLine';

interface BetRowProps {
  bet: Bet;
  dateStyle?: DateStyle;
  isHighlighted?: boolean;
}

/** One bet in a list. Pressing it opens the bet for editing. */
export const BetRow = memo(function BetRow({
  bet,
  dateStyle = 'monthDay',
  isHighlighted = false,
}: BetRowProps) {
  const { t } = useTranslation();
  const { language, formatDate, formatYen } = useFormatters();
  const navigation = useRootNavigation();
  const profitYen = calculateProfit(bet);
  const text = {
    race: bet.race.name[language],
    date: formatDate(bet.race.date, dateStyle),
    betType: t(`common.betTypes.${bet.betType}`),
    stake: formatYen(bet.stakeYen),
    payout: formatYen(bet.payoutYen),
    profit: formatProfit(profitYen),
  };

  return (
    <Touchable
      label={t('bets.rowLabel', text)}
      accessibilityHint={bet.note}
      onPress={() => navigation.navigate('BetForm', { race: bet.race, bet })}
      style={[rowStyles.row, styles.compact, isHighlighted && styles.highlighted]}
    >
      <RaceBadge race={bet.race} />
      <View style={rowStyles.text}>
        <RaceProfitLine raceName={text.race} profitYen={profitYen} />
        <View style={styles.details}>
          <AppText variant="caption">{`${text.date} · ${text.betType}`}</AppText>
          <AppText
            variant="caption"
            style={styles.amounts}
          >{`${text.stake} → ${text.payout}`}</AppText>
        </View>
        {bet.note !== '' && (
          <AppText variant="caption" color={colors.info} numberOfLines={1}>
            {bet.note}
          </AppText>
        )}
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  compact: { paddingVertical: 10 },
  highlighted: { backgroundColor: colors.chip },
  details: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  amounts: { marginLeft: 'auto' },
});
