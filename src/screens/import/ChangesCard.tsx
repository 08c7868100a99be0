import IconEqual from '@tabler/icons-react-native/IconEqual';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { IconBadge } from '@/components/ui/IconBadge';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { spacing } from '@/constants/theme';
import type { ImportPreview } from '@/csv/preview/importPreview';

import { AddedFigures } from './AddedFigures';
import { findMainChange } from './mainChange';

function countChanges({ changes, duplicateRows }: ImportPreview) {
  return [
    { key: 'masterRaceBets', count: changes.masterRaceBetCount },
    { key: 'customRaceBets', count: changes.addedBets.length - changes.masterRaceBetCount },
    { key: 'newRaces', count: changes.newRaces.length },
    { key: 'completedRaces', count: changes.completedRaces.length },
    { key: 'mergedRaces', count: changes.mergedRaces.length },
    { key: 'movedBets', count: changes.movedBets.length },
    { key: 'updatedBets', count: changes.updatedBets.length },
    { key: 'deletedBets', count: changes.deletedBetIds.length },
    { key: 'refunds', count: changes.refundedTickets.length - changes.deletedBetIds.length },
    { key: 'duplicates', count: duplicateRows.length },
  ] as const;
}

/** The totals that the import adds, and a sentence for each kind of change. */
export function ChangesCard({ preview }: { preview: ImportPreview }) {
  const { t } = useTranslation();
  const description = countChanges(preview)
    .filter(({ count }) => count > 0)
    .map(({ key, count }) => t(`csv.summary.${key}`, { count }))
    .join(t('csv.summary.sentenceSeparator'));

  if (!findMainChange(preview.changes)) {
    return (
      <ListCard>
        <ListRow
          title={t('csv.summary.nothing')}
          subtitle={description || undefined}
          leading={<IconBadge icon={IconEqual} />}
        />
      </ListCard>
    );
  }

  return (
    <Card style={styles.card}>
      <AddedFigures amounts={preview.changes.addedAmounts} />
      <Divider />
      <AppText variant="caption">{description}</AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.gap },
});
