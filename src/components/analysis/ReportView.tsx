import type { Icon } from '@tabler/icons-react-native';
import type { ComponentType } from 'react';
import { StyleSheet, View } from 'react-native';

import { QueryContent } from '@/components/QueryContent';
import { spacing } from '@/constants/theme';
import type { ReportQuery } from '@/hooks/analysis/useReport';

import { NotEnoughDataState } from './NotEnoughDataState';
import { PendingNote } from './PendingNote';

interface ReportViewProps<Report> {
  query: ReportQuery<Report>;
  emptyIcon: Icon;
  content: ComponentType<{ report: Report }>;
}

const SKELETON_CARDS = [
  { shape: 'chart', height: 320 },
  { shape: 'text', height: 80 },
  { shape: 'text', height: 130 },
] as const;

/** The cards of one report, or its loading, error or empty state. The caller makes them scroll. */
export function ReportView<Report>({
  query,
  emptyIcon,
  content: Content,
}: ReportViewProps<Report>) {
  return (
    <View style={styles.cards}>
      <QueryContent query={query} skeletonCards={SKELETON_CARDS}>
        {(data) =>
          data === null ? (
            <NotEnoughDataState icon={emptyIcon} />
          ) : (
            <>
              <PendingNote totals={data.pendingTotals} />
              <Content report={data.report} />
            </>
          )
        }
      </QueryContent>
    </View>
  );
}

const styles = StyleSheet.create({
  cards: { gap: spacing.gap, paddingTop: spacing.gap },
});
