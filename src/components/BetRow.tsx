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
import { getBetsTitle, getRaceLocation } from '@/domain/raceLabels';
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

/** Inserts word joiners into Japanese text, which can otherwise break after any character. */
function preventLineBreaks(text: string): string {
  return text.replace(/(.)(?=[^ -~])/g, '$1\u2060');
}

/** Returns the texts of a row, and the accessibility label that joins them. */
function useBetTexts(bet: Bet, dateStyle: DateStyle) {
  const { t } = useTranslation();
  const { language, formatDate, formatYen } = useFormatters();
  const getSelectionText = useSelectionText();
  const location = getRaceLocation(bet.race, language);
  const refund = bet.refundYen > 0 && t('home.betRow.refund', { refund: formatYen(bet.refundYen) });
  const title = getBetsTitle(bet.race, [bet], language);
  const placeholders = {
    race: bet.race.name[language],
    date: formatDate(bet.race.date, dateStyle),
    betType: t(`common.betTypes.${bet.betType}`),
    stake: formatYen(bet.stakeYen),
    payout: formatYen(bet.payoutYen),
    profit: formatProfit(calculateProfit(bet)),
  };
  const labelParts = [
    t('home.betRow.label', placeholders),
    getBetResult(bet) === 'pending' && t('common.results.pending'),
    refund,
    bet.selection && getSelectionText(bet.selection, bet.betType),
    location,
  ];

  return {
    ...placeholders,
    title,
    refund,
    details: joinDetails([
      placeholders.date,
      location ?? false,
      placeholders.betType !== title && preventLineBreaks(placeholders.betType),
    ]),
    label: labelParts.filter(Boolean).join(t('home.betRow.separator')),
  };
}

function BetRowContent({ bet, texts }: { bet: Bet; texts: ReturnType<typeof useBetTexts> }) {
  const { race, selection, betType, note } = bet;
  const result = getBetResult(bet);
  const isPending = result === 'pending';
  const amountsText = isPending ? `${texts.stake} →` : `${texts.stake} → ${texts.payout}`;
  const detailsLine = <AppText variant="caption">{texts.details}</AppText>;

  return (
    <>
      <RaceBadge race={race} />
      <View style={[rowStyles.text, styles.lines]}>
        <View style={styles.title}>
          <AppText variant="label" numberOfLines={1} style={styles.name}>
            {texts.title}
          </AppText>
          {result === 'refunded' ? (
            <ResultTag result={result} />
          ) : (
            <AppText
              variant="heading"
              color={isPending ? colors.secondaryText : getProfitColor(calculateProfit(bet))}
            >
              {texts.profit}
            </AppText>
          )}
        </View>
        {selection && detailsLine}
        {/* The amounts share the last line of the details, and wrap when it is full. */}
        <View style={styles.details}>
          {selection ? <SelectionLine selection={selection} betType={betType} /> : detailsLine}
          <View style={styles.amounts}>
            <AppText variant="caption" align="right" style={styles.amountsText}>
              {joinDetails([texts.refund, result !== 'refunded' && amountsText])}
            </AppText>
            {isPending && <ResultTag result={result} />}
          </View>
        </View>
        {note !== '' && (
          <AppText variant="caption" color={colors.info} numberOfLines={1}>
            {note}
          </AppText>
        )}
      </View>
    </>
  );
}

/** One bet in a list. Pressing it opens the bet for editing. */
export const BetRow = memo(function BetRow({
  bet,
  dateStyle = 'monthDay',
  isHighlighted = false,
  isReadOnly = false,
}: BetRowProps) {
  const navigation = useRootNavigation();
  const texts = useBetTexts(bet, dateStyle);
  const rowProps = {
    accessibilityHint: bet.note,
    style: [rowStyles.row, styles.compact, isHighlighted && styles.highlighted],
  };
  const content = <BetRowContent bet={bet} texts={texts} />;

  return isReadOnly ? (
    <View accessible aria-label={texts.label} {...rowProps}>
      {content}
    </View>
  ) : (
    <Touchable
      label={texts.label}
      onPress={() => navigation.navigate('BetForm', { race: bet.race, bet })}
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
