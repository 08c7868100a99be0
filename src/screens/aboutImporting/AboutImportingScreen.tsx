import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { IconBadge } from '@/components/ui/IconBadge';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { ScreenFooter } from '@/components/ui/ScreenFooter';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { spacing } from '@/constants/theme';
import { useCsvImportPicker } from '@/hooks/import/useCsvImportPicker';
import { useLastImport } from '@/hooks/import/useLastImport';
import type { RootScreenProps } from '@/navigation/routes';

import { type Guide, GUIDES } from './guides';
import { GuideSheet } from './GuideSheet';
import { LastImportCard } from './LastImportCard';

export function AboutImportingScreen({ navigation }: RootScreenProps<'AboutImporting'>) {
  const { t } = useTranslation();
  const pickFiles = useCsvImportPicker();
  const lastImport = useLastImport();
  // The guide outlives isOpen, so that the sheet keeps its text while it closes.
  const [sheet, setSheet] = useState<{ guide: Guide; isOpen: boolean }>({
    guide: GUIDES[0],
    isOpen: false,
  });

  return (
    <Screen>
      <ScreenHeader title={t('aboutImporting.title')} onBack={() => navigation.goBack()} />
      <ScrollView contentContainerStyle={styles.content}>
        <ListCard>
          {GUIDES.map((guide) => (
            <ListRow
              key={guide.key}
              title={t(`aboutImporting.guides.${guide.key}.title`)}
              subtitle={t(`aboutImporting.guides.${guide.key}.summary`)}
              leading={<IconBadge icon={guide.icon} color={guide.color} />}
              onPress={() => setSheet({ guide, isOpen: true })}
            />
          ))}
        </ListCard>
        {lastImport && <LastImportCard lastImport={lastImport} />}
      </ScrollView>
      <ScreenFooter>
        <Button label={t('aboutImporting.chooseFiles')} onPress={pickFiles} />
      </ScreenFooter>
      <GuideSheet {...sheet} onClose={() => setSheet({ ...sheet, isOpen: false })} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.gap, paddingHorizontal: spacing.screen },
});
