import IconFileImport from '@tabler/icons-react-native/IconFileImport';
import IconHelp from '@tabler/icons-react-native/IconHelp';
import IconShieldLock from '@tabler/icons-react-native/IconShieldLock';
import IconTrash from '@tabler/icons-react-native/IconTrash';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ExportRow } from '@/components/ExportRow';
import { AppText } from '@/components/ui/AppText';
import { IconBadge } from '@/components/ui/IconBadge';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { TabHeader } from '@/components/ui/TabHeader';
import { TabScrollView } from '@/components/ui/TabScrollView';
import { APP_VERSION } from '@/constants/appVersion';
import { colors, spacing } from '@/constants/theme';
import { useCsvExport } from '@/hooks/export/useCsvExport';
import { useCsvImportPicker } from '@/hooks/import/useCsvImportPicker';
import type { TabScreenProps } from '@/navigation/routes';

import { BudgetRow } from './BudgetRow';
import { MasterDataRow } from './MasterDataRow';
import { SignOutRow } from './SignOutRow';

export function SettingsScreen({ navigation }: TabScreenProps<'Settings'>) {
  const { t } = useTranslation();
  const csvExport = useCsvExport();
  const pickCsvFiles = useCsvImportPicker();

  return (
    <Screen>
      <TabHeader title={t('common.tabs.Settings')} />
      <TabScrollView>
        <SectionHeader title={t('account.settings.sections.records')} />
        <ListCard>
          <BudgetRow />
          <ExportRow title={t('account.settings.exportCsv')} csvExport={csvExport} />
          <ListRow
            title={t('account.settings.importCsv')}
            subtitle={t('account.settings.importSources')}
            leading={<IconBadge icon={IconFileImport} color={colors.info} />}
            onPress={pickCsvFiles}
          />
          <ListRow
            title={t('aboutImporting.title')}
            subtitle={t('aboutImporting.summary')}
            leading={<IconBadge icon={IconHelp} color={colors.grade1} />}
            onPress={() => navigation.navigate('AboutImporting')}
          />
        </ListCard>

        <SectionHeader title={t('account.settings.sections.about')} />
        <ListCard>
          <MasterDataRow />
          <ListRow
            title={t('account.privacy.title')}
            subtitle={t('account.privacy.summary')}
            leading={<IconBadge icon={IconShieldLock} color={colors.info} />}
            onPress={() => navigation.navigate('Privacy')}
          />
        </ListCard>

        <SectionHeader title={t('account.settings.sections.account')} />
        <ListCard>
          <SignOutRow />
          <ListRow
            title={t('account.deletion.title')}
            titleColor={colors.loss}
            subtitle={t('account.deletion.summary')}
            leading={<IconBadge icon={IconTrash} color={colors.loss} />}
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        </ListCard>

        <AppText variant="caption" color={colors.text} align="center" style={styles.version}>
          {t('account.settings.appVersion', { version: APP_VERSION })}
        </AppText>
      </TabScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  version: { marginTop: spacing.sm },
});
