import IconBulb from '@tabler/icons-react-native/IconBulb';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { IconBadge } from '@/components/ui/IconBadge';
import { colors, spacing } from '@/constants/theme';

export interface Insight {
  title: string;
  message: string;
}

interface InsightCardProps {
  insights: readonly Insight[];
  /** Limits what the insights claim, so it is read before them. */
  qualifier?: string;
}

export function InsightCard({ insights, qualifier }: InsightCardProps) {
  return (
    <Card style={styles.card}>
      <IconBadge icon={IconBulb} color={colors.warning} />
      <View style={styles.insights}>
        {qualifier !== undefined && (
          <AppText variant="caption" color={colors.warning}>
            {qualifier}
          </AppText>
        )}
        {insights.map(({ title, message }) => (
          <View key={title} accessible>
            <AppText variant="label">{title}</AppText>
            <AppText variant="caption">{message}</AppText>
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: spacing.gap, paddingVertical: 14 },
  insights: { flex: 1, justifyContent: 'center', gap: spacing.sm },
});
