import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { getProfitColor, spacing } from '@/constants/theme';
import { formatProfit } from '@/domain/numberFormat';

/** The first line of a bet's row. raceName truncates, so that the profit never does. */
export function RaceProfitLine({ raceName, profitYen }: { raceName: string; profitYen: number }) {
  return (
    <View style={styles.line}>
      <AppText variant="label" numberOfLines={1} style={styles.name}>
        {raceName}
      </AppText>
      <AppText variant="heading" color={getProfitColor(profitYen)}>
        {formatProfit(profitYen)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  name: { flex: 1 },
});
