import type { Icon } from '@tabler/icons-react-native';
import IconPlus from '@tabler/icons-react-native/IconPlus';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ComponentType } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { QueryContent } from '@/components/QueryContent';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { TabScrollView } from '@/components/ui/TabScrollView';
import { spacing } from '@/constants/theme';
import { useRootNavigation } from '@/hooks/ui/useRootNavigation';

interface ReportViewProps<Report> {
  query: UseQueryResult<Report | null>;
  emptyIcon: Icon;
  content: ComponentType<{ report: Report }>;
}

const SKELETON_CARDS = [
  { shape: 'chart', height: 320 },
  { shape: 'text', height: 80 },
  { shape: 'text', height: 130 },
] as const;

function NotEnoughDataState({ icon }: { icon: Icon }) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();

  return (
    <EmptyState icon={icon} title={t('analysis.empty.title')} message={t('analysis.empty.message')}>
      <Button
        label={t('common.actions.addBet')}
        icon={IconPlus}
        onPress={() => navigation.navigate('ChooseRace')}
      />
    </EmptyState>
  );
}

/** The scrolling page of one analysis view, with its loading, error and empty states. */
export function ReportView<Report>({
  query,
  emptyIcon,
  content: Content,
}: ReportViewProps<Report>) {
  return (
    <TabScrollView>
      <View style={styles.cards}>
        <QueryContent query={query} skeletonCards={SKELETON_CARDS}>
          {(report) =>
            report === null ? <NotEnoughDataState icon={emptyIcon} /> : <Content report={report} />
          }
        </QueryContent>
      </View>
    </TabScrollView>
  );
}

const styles = StyleSheet.create({
  cards: { gap: spacing.gap, paddingTop: spacing.gap },
});
