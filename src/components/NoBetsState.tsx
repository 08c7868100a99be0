import IconPlus from '@tabler/icons-react-native/IconPlus';
import IconTicket from '@tabler/icons-react-native/IconTicket';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { TextButton } from '@/components/ui/TextButton';
import { colors, spacing } from '@/constants/theme';
import { useCsvImportPicker } from '@/hooks/import/useCsvImportPicker';
import { useRootNavigation } from '@/hooks/ui/useRootNavigation';

/** The state of an account that has no bets. */
export function NoBetsState() {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const pickImportFiles = useCsvImportPicker();

  return (
    <EmptyState icon={IconTicket} title={t('bets.noBets.title')} message={t('bets.noBets.message')}>
      <Button
        icon={IconPlus}
        label={t('common.actions.addBet')}
        onPress={() => navigation.navigate('ChooseRace')}
      />
      <Button variant="secondary" label={t('bets.noBets.import')} onPress={pickImportFiles} />
      <View style={styles.link}>
        <TextButton
          label={t('aboutImporting.title')}
          color={colors.info}
          onPress={() => navigation.navigate('AboutImporting')}
        />
      </View>
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  link: { alignItems: 'center', marginBottom: -spacing.gap },
});
