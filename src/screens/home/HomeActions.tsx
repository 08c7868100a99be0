import IconFileImport from '@tabler/icons-react-native/IconFileImport';
import IconPlus from '@tabler/icons-react-native/IconPlus';
import IconShare2 from '@tabler/icons-react-native/IconShare2';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { spacing } from '@/constants/theme';
import { useCsvExport } from '@/hooks/export/useCsvExport';
import { useCsvImportPicker } from '@/hooks/import/useCsvImportPicker';
import { useRootNavigation } from '@/hooks/ui/useRootNavigation';

export function HomeActions() {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const pickImportFiles = useCsvImportPicker();
  const { exportCsv, isExporting } = useCsvExport();

  return (
    <View style={styles.actions}>
      <Button
        size="compact"
        icon={IconPlus}
        label={t('home.actions.add')}
        onPress={() => navigation.navigate('ChooseRace')}
        style={styles.button}
      />
      {/* On a narrow screen these two wrap to the next row together. */}
      <View style={styles.csvActions}>
        <Button
          size="compact"
          variant="secondary"
          icon={IconFileImport}
          label={t('home.actions.import')}
          onPress={pickImportFiles}
          style={styles.button}
        />
        <Button
          size="compact"
          variant="secondary"
          icon={IconShare2}
          label={t('home.actions.export')}
          isBusy={isExporting}
          onPress={exportCsv}
          style={styles.button}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  csvActions: { flexGrow: 2, flexDirection: 'row', gap: spacing.sm },
  button: { flexGrow: 1, paddingHorizontal: spacing.xs },
});
