import IconEqual from '@tabler/icons-react-native/IconEqual';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { IconBadge } from '@/components/ui/IconBadge';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { colors, spacing } from '@/constants/theme';
import type { ImportDraft } from '@/hooks/import/importPipeline';
import { useFormatters } from '@/hooks/ui/useFormatters';
import type { ImportPreview } from '@/import/importPreview';
import { AddedFigures } from '@/screens/import/AddedFigures';
import { getMainChange } from '@/screens/import/planChanges';

function countChanges({ summary, duplicates, masterRaceBetCount }: ImportPreview) {
  return [
    { key: 'masterRaceBets', count: masterRaceBetCount },
    { key: 'customRaceBets', count: summary.addedBetCount - masterRaceBetCount },
    { key: 'updatedBets', count: summary.updatedBetCount },
    { key: 'removedBets', count: summary.removedBetCount },
    { key: 'completedRaces', count: summary.updatedRaceCount },
    { key: 'mergedRaces', count: summary.removedRaceCount },
    { key: 'refunds', count: summary.refundedBetCount },
    { key: 'duplicates', count: duplicates.length },
  ] as const;
}

/** The totals that the import adds, a sentence for each kind of change, and its warnings. */
export function ChangesCard({ draft: { files, preview } }: { draft: ImportDraft }) {
  const { t } = useTranslation();
  const { formatYen } = useFormatters();
  const sentences = countChanges(preview)
    .filter(({ count }) => count > 0)
    .map(({ key, count }) => t(`csv.summary.${key}`, { count }));
  const defaultedFields = new Set(files.flatMap((file) => file.defaultedFields));
  const omittedStakeYen = files
    .flatMap((file) => file.invalidRows)
    .reduce((sum, row) => sum + (row.stakeYen ?? 0), 0);
  const warnings: string[] = [...defaultedFields].map((field) => t(`csv.defaults.${field}`));
  if (omittedStakeYen > 0) {
    warnings.push(t('csv.summary.omittedStake', { amount: formatYen(omittedStakeYen) }));
  }

  if (getMainChange(preview.summary).count === 0) {
    return (
      <ListCard>
        <ListRow
          title={t('csv.summary.nothing')}
          subtitle={[...sentences, ...warnings].join('\n') || undefined}
          leading={<IconBadge icon={IconEqual} />}
        />
      </ListCard>
    );
  }

  return (
    <Card style={styles.card}>
      <AddedFigures amounts={preview.summary.amounts} />
      <Divider />
      <View style={styles.lines}>
        {sentences.map((sentence) => (
          <AppText key={sentence} variant="caption">
            {sentence}
          </AppText>
        ))}
        {warnings.map((warning) => (
          <AppText key={warning} variant="caption" color={colors.warning}>
            {warning}
          </AppText>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.gap },
  lines: { gap: spacing.xs },
});
