import IconArrowBackUp from '@tabler/icons-react-native/IconArrowBackUp';
import IconCheck from '@tabler/icons-react-native/IconCheck';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { playSaveHaptic } from '@/components/ui/haptics';
import { colors, spacing } from '@/constants/theme';
import type { PlanSummary } from '@/domain/importPlan';
import { ALL_TIME } from '@/domain/period';
import { useBetListNavigation } from '@/hooks/bets/useBetListNavigation';
import { usePeriod } from '@/hooks/bets/usePeriod';
import { useCsvImportPicker } from '@/hooks/import/useCsvImportPicker';
import { useUndoImport } from '@/hooks/import/useLastImport';
import { useRootNavigation } from '@/hooks/ui/useRootNavigation';
import { AddedFigures } from '@/screens/import/AddedFigures';
import { ImportStatus } from '@/screens/import/ImportStatus';
import { getMainChange, listChanges } from '@/screens/import/planChanges';

export function ImportDone({ summary }: { summary: PlanSummary }) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { setPeriod } = usePeriod();
  const { showAllBets } = useBetListNavigation();
  const pickFiles = useCsvImportPicker();
  const { undoImport, isUndoing, isUndone } = useUndoImport();
  const { kind, count } = getMainChange(summary);
  const otherChangeTexts = listChanges(summary)
    .slice(1)
    .map((change) => t(`csv.done.${change.kind}`, { count: change.count }));
  const doneButton = { label: t('common.actions.done'), onPress: () => navigation.goBack() };
  useEffect(() => playSaveHaptic(), []);

  function showBets() {
    // An imported history mostly lies outside any shorter period.
    setPeriod(ALL_TIME);
    showAllBets();
  }

  if (isUndone) {
    return (
      <ImportStatus
        icon={IconArrowBackUp}
        color={colors.info}
        title={t('csv.undo.done')}
        message={t('csv.undo.message')}
        buttons={
          <>
            <Button
              label={t('aboutImporting.chooseFiles')}
              variant="secondary"
              onPress={pickFiles}
            />
            <Button {...doneButton} />
          </>
        }
      />
    );
  }

  return (
    <ImportStatus
      icon={IconCheck}
      color={colors.profit}
      title={t(`csv.done.${kind}`, { count })}
      message={t('csv.done.message')}
      details={
        <Card style={styles.card}>
          <AddedFigures amounts={summary.amounts} />
          {otherChangeTexts.length > 0 && (
            <>
              <Divider />
              <AppText variant="caption">{otherChangeTexts.join('\n')}</AppText>
            </>
          )}
        </Card>
      }
      buttons={
        <>
          <Button label={t('csv.done.viewBets')} isDisabled={isUndoing} onPress={showBets} />
          <View style={styles.buttonRow}>
            <Button
              label={t('common.actions.undo')}
              variant="secondary"
              isBusy={isUndoing}
              onPress={() => undoImport()}
              style={styles.button}
            />
            <Button {...doneButton} variant="secondary" style={styles.button} />
          </View>
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.gap },
  buttonRow: { flexDirection: 'row', gap: spacing.sm },
  button: { flex: 1 },
});
