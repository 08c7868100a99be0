import IconFileCheck from '@tabler/icons-react-native/IconFileCheck';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { IconBadge } from '@/components/ui/IconBadge';
import { joinDetails } from '@/components/ui/joinDetails';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { colors, spacing } from '@/constants/theme';
import type { LastImport } from '@/database/importWrites';
import { getDateInJapan } from '@/domain/dates';
import { useUndoImport } from '@/hooks/import/useLastImport';
import { useFormatters } from '@/hooks/ui/useFormatters';
import { useIsNarrowWindow } from '@/hooks/ui/useIsNarrowWindow';
import { useToast } from '@/hooks/ui/useToast';
import { listChanges } from '@/screens/import/planChanges';

export function LastImportCard({ lastImport }: { lastImport: LastImport }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const showToast = useToast();
  const isNarrow = useIsNarrowWindow();
  const { undoImport, isUndoing } = useUndoImport();
  const [isConfirming, setIsConfirming] = useState(false);
  const { fileNames, timeMs, summary } = lastImport;
  const onlyFileName = fileNames.length === 1 ? fileNames[0] : undefined;
  const counts = listChanges(summary).map(({ kind, count }) =>
    t(`aboutImporting.lastImport.counts.${kind}`, { count }),
  );

  function confirmUndo() {
    setIsConfirming(false);
    undoImport(() => showToast({ message: t('csv.undo.done'), tone: 'success' }));
  }

  const undoButton = (
    <Button
      label={t('common.actions.undo')}
      variant="secondary"
      size="compact"
      isBusy={isUndoing}
      onPress={() => setIsConfirming(true)}
    />
  );

  return (
    <>
      <SectionHeader title={t('aboutImporting.lastImport.title')} />
      <ListCard>
        <ListRow
          title={onlyFileName ?? t('csv.files.count', { count: fileNames.length })}
          subtitle={joinDetails([formatDate(getDateInJapan(timeMs), 'monthDay'), ...counts])}
          leading={<IconBadge icon={IconFileCheck} color={colors.info} />}
          trailing={!isNarrow && undoButton}
        />
        {isNarrow && <View style={styles.buttonRow}>{undoButton}</View>}
      </ListCard>
      <AppText variant="caption" color={colors.text} style={styles.limit}>
        {t('aboutImporting.lastImport.limit')}
      </AppText>
      <ConfirmSheet
        isOpen={isConfirming}
        title={t('aboutImporting.lastImport.question')}
        message={t('aboutImporting.lastImport.effect')}
        confirmButton={{ label: t('aboutImporting.lastImport.confirm'), onPress: confirmUndo }}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  buttonRow: { paddingHorizontal: spacing.card, paddingVertical: spacing.gap },
  limit: { paddingHorizontal: spacing.xs },
});
