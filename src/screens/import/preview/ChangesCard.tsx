import IconEqual from '@tabler/icons-react-native/IconEqual';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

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
import { getMainChange } from '@/screens/import/mainChange';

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

/** The totals that the import adds, a sentence for each kind of change, and what it leaves out. */
export function ChangesCard({ draft: { files, preview } }: { draft: ImportDraft }) {
  const { t } = useTranslation();
  const { formatYen } = useFormatters();
  const separator = t('csv.sentenceSeparator');
  const description = countChanges(preview)
    .filter(({ count }) => count > 0)
    .map(({ key, count }) => t(`csv.summary.${key}`, { count }))
    .join(separator);
  const omittedStakeYen = files
    .flatMap((file) => file.invalidRows)
    .reduce((sum, row) => sum + (row.stakeYen ?? 0), 0);
  const warnings = [
    ...[...new Set(files.flatMap((file) => file.defaultedFields))].map((field) =>
      t(`csv.defaults.${field}`),
    ),
    ...(omittedStakeYen > 0
      ? [t('csv.summary.omittedStake', { amount: formatYen(omittedStakeYen) })]
      : []),
  ];

  if (getMainChange(preview.summary).count === 0) {
    return (
      <ListCard>
        <ListRow
          title={t('csv.summary.nothing')}
          subtitle={[description, ...warnings].filter(Boolean).join('\n') || undefined}
          leading={<IconBadge icon={IconEqual} />}
        />
      </ListCard>
    );
  }

  return (
    <Card style={styles.card}>
      <AddedFigures amounts={preview.summary.amounts} />
      <Divider />
      <AppText variant="caption">{description}</AppText>
      {warnings.length > 0 && (
        <AppText variant="caption" color={colors.warning}>
          {warnings.join('\n')}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.gap },
});
