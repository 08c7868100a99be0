import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { playSelectionHaptic } from '@/components/ui/haptics';
import { Touchable } from '@/components/ui/Touchable';
import { applyOpacity, colors, getProfitColor, opacities } from '@/constants/theme';
import { formatCompactProfit } from '@/domain/calendar';
import type { IsoDate } from '@/domain/dates';
import { formatProfit } from '@/domain/numberFormat';
import { type BetTotals, calculateProfit } from '@/domain/totals';
import { useToday } from '@/hooks/app/useToday';
import { useFormatters } from '@/hooks/ui/useFormatters';
import { useToast } from '@/hooks/ui/useToast';

interface DayCellProps {
  date: IsoDate;
  /** Undefined for a day with no bets. */
  totals: BetTotals | undefined;
  isSelected: boolean;
  onSelect: (date: IsoDate) => void;
}

export function DayCell({ date, totals, isSelected, onSelect }: DayCellProps) {
  const { t } = useTranslation();
  const { language, formatDate } = useFormatters();
  const today = useToday();
  const showToast = useToast();
  const isFuture = date > today;
  const profitYen = totals ? calculateProfit(totals) : 0;
  const profitColor = getProfitColor(profitYen);
  const dateLabel = formatDate(date, 'weekdayMonthDay');
  const label = totals
    ? t('bets.calendar.day', {
        date: dateLabel,
        bets: t('common.betCount', { count: totals.betCount }),
        profit: formatProfit(profitYen),
      })
    : dateLabel;

  function selectDate() {
    if (isFuture) {
      showToast({ tone: 'info', message: t('entry.chooseRace.futureDay', { date: dateLabel }) });
      return;
    }
    playSelectionHaptic();
    onSelect(date);
  }

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      label={label}
      onPress={selectDate}
      style={styles.cell}
    >
      <View
        style={[
          styles.tile,
          totals && { backgroundColor: applyOpacity(profitColor, opacities.tint) },
          isSelected && styles.selected,
          isFuture && styles.future,
        ]}
      >
        <AppText
          variant={totals || date === today ? 'label' : 'body'}
          color={totals ? colors.text : colors.secondaryText}
          style={date === today && styles.today}
        >
          {formatDate(date, 'day')}
        </AppText>
        {totals && (
          // The column cannot widen with the text size. The day's header has the scalable figure.
          <AppText
            variant="tabLabel"
            color={profitColor}
            maxFontSizeMultiplier={1}
            style={styles.profit}
          >
            {formatCompactProfit(profitYen, language)}
          </AppText>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: { padding: 1.5 },
  tile: {
    alignItems: 'center',
    minHeight: 45,
    paddingTop: 3,
    borderWidth: 1.5,
    borderColor: 'transparent',
    borderRadius: 10,
  },
  selected: { borderColor: colors.selected },
  future: { opacity: opacities.disabled },
  today: { color: colors.info },
  profit: { marginHorizontal: -6, letterSpacing: -0.4 },
});
