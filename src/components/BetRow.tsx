import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { joinDetails } from '@/components/ui/joinDetails';
import { rowStyles } from '@/components/ui/rowStyles';
import { Touchable } from '@/components/ui/Touchable';
import { colors, getProfitColor, spacing } from '@/constants/theme';
import { type Bet, getBetResult } from '@/domain/bet';
import type { DateStyle } from '@/domain/dateFormat';
import { formatProfit } from '@/domain/numberFormat';
import { getRaceLocation } from '@/domain/raceLabels';
import { calculateProfit } from '@/domain/totals';
import { useFormatters } from '@/hooks/ui/useFormatters';
import { useRootNavigation } from '@/hooks/ui/useRootNavigation';
import { useSelectionText } from '@/hooks/ui/useSelectionText';

import { RaceBadge } from './RaceBadge';
import { ResultTag } from './ResultTag';
import { SelectionLine } from './SelectionLine';

interface BetRowProps {
  bet: Bet;
  dateStyle?: DateStyle;
  isHighlighted?: boolean;
  /** For a bet that is not stored yet, or must not change. */
  isReadOnly?: boolean;
}

/** One bet in a list. Pressing it opens the bet for editing. */
export const BetRow = memo(function BetRow({
  bet,
  dateStyle = 'monthDay',
  isHighlighted = false,
  isReadOnly = false,
}: BetRowProps) {
  const { t } = useTranslation();
  const { language, formatDate, formatYen } = useFormatters();
  const navigation = useRootNavigation();
  const getSelectionText = useSelectionText();
  const { race, selection } = bet;
  const result = getBetResult(bet);
  const profitYen = calculateProfit(bet);
  const location = getRaceLocation(race, language);
  const refundText =
    bet.refundYen > 0 && t('home.betRow.refund', { refund: formatYen(bet.refundYen) });
  const text = {
    race: race.name[language],
    date: formatDate(race.date, dateStyle),
    betType: t(`common.betTypes.${bet.betType}`),
    stake: formatYen(bet.stakeYen),
    payout: formatYen(bet.payoutYen),
    profit: formatProfit(profitYen),
  };
  const amountsText = result === 'pending' ? `${text.stake} →` : `${text.stake} → ${text.payout}`;
  const labelParts = [
    t('home.betRow.label', text),
    result === 'pending' && t('common.results.pending'),
    refundText,
    selection && getSelectionText(selection, bet.betType),
    location,
  ];
  const detailsLine = (
    <AppText variant="caption">{joinDetails([text.date, location ?? false, text.betType])}</AppText>
  );

  const label = labelParts.filter(Boolean).join(t('home.betRow.separator'));
  const rowProps = {
    accessibilityHint: bet.note,
    style: [rowStyles.row, styles.compact, isHighlighted && styles.highlighted],
  };
  const content = (
    <>
      <RaceBadge race={race} />
      <View style={[rowStyles.text, styles.lines]}>
        <View style={styles.title}>
          <AppText variant="label" numberOfLines={1} style={styles.name}>
            {text.race}
          </AppText>
          {result === 'refunded' ? (
            <ResultTag result={result} />
          ) : (
            <AppText
              variant="heading"
              color={result === 'pending' ? colors.secondaryText : getProfitColor(profitYen)}
            >
              {text.profit}
            </AppText>
          )}
        </View>
        {selection && detailsLine}
        {/* The amounts share the last line of the details, and wrap when it is full. */}
        <View style={styles.details}>
          {selection ? <SelectionLine selection={selection} betType={bet.betType} /> : detailsLine}
          <View style={styles.amounts}>
            <AppText variant="caption" align="right" style={styles.amountsText}>
              {joinDetails([refundText, result !== 'refunded' && amountsText])}
            </AppText>
            {result === 'pending' && <ResultTag result={result} />}
          </View>
        </View>
        {bet.note !== '' && (
          <AppText variant="caption" color={colors.info} numberOfLines={1}>
            {bet.note}
          </AppText>
        )}
      </View>
    </>
  );

  return isReadOnly ? (
    <View accessible aria-label={label} {...rowProps}>
      {content}
    </View>
  ) : (
    <Touchable
      label={label}
      onPress={() => navigation.navigate('BetForm', { race, bet })}
      {...rowProps}
    >
      {content}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  compact: { paddingVertical: 10 },
  highlighted: { backgroundColor: colors.chip },
  lines: { gap: 2 },
  title: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  name: { flex: 1 },
  details: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  amounts: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    marginLeft: 'auto',
  },
  amountsText: { flexShrink: 1 },
});
