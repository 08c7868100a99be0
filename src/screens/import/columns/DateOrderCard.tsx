import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { spacing } from '@/constants/theme';
import type { DateOrder } from '@/csv/cells/dateCell';
import type { DateOrderQuestion } from '@/csv/columns/dateOrders';
import { useFormatters } from '@/hooks/ui/useFormatters';

interface DateOrderCardProps {
  question: DateOrderQuestion;
  selectedOrder: DateOrder | null;
  onSelect: (order: DateOrder) => void;
}

/** Asks for the order of a file's dates by showing what one of them would mean. */
export function DateOrderCard({ question, selectedOrder, onSelect }: DateOrderCardProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const title = t('csvFile.columns.dateOrder', { dateText: question.dateText });

  return (
    <Card>
      <AppText variant="label">{title}</AppText>
      <AppText variant="caption">{t('csvFile.columns.dateOrderHint')}</AppText>
      <View role="radiogroup" aria-label={title} style={styles.chips}>
        {question.readings.map(({ order, date }) => (
          <Chip
            key={order}
            label={formatDate(date, 'yearMonthDay')}
            isSelected={order === selectedOrder}
            onPress={() => onSelect(order)}
            style={styles.chip}
          />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginTop: spacing.gap },
  chip: { flexGrow: 1 },
});
