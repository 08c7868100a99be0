import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { ListCard } from '@/components/ui/ListCard';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Touchable } from '@/components/ui/Touchable';
import { colors, sizes, spacing } from '@/constants/theme';
import type { BetTotals } from '@/domain/totals';

import { type RowDescription, TotalsRow } from './TotalsRow';

interface TotalsTableProps<Group> {
  title?: string;
  /** Replaces the names of the figures beside title. */
  orderControl?: ReactNode;
  groups: readonly Group[];
  describeGroup: (group: Group) => RowDescription;
  footnote?: string;
}

const PAGE_ROW_COUNT = 12;

/** Lists groups in the given order, a page at a time. Each row opens its bets. */
export function TotalsTable<Group extends BetTotals>({
  title,
  orderControl,
  groups,
  describeGroup,
  footnote,
}: TotalsTableProps<Group>) {
  const { t } = useTranslation();
  const [visibleRowCount, setVisibleRowCount] = useState(PAGE_ROW_COUNT);

  if (groups.length === 0) {
    return null;
  }
  return (
    <>
      {title !== undefined && (
        <SectionHeader
          title={title}
          trailing={
            orderControl ?? (
              <AppText variant="caption" color={colors.text}>
                {t('analysis.table.figures')}
              </AppText>
            )
          }
        />
      )}
      <ListCard>
        {groups.slice(0, visibleRowCount).map((group) => {
          const description = describeGroup(group);
          return <TotalsRow key={description.title} totals={group} {...description} />;
        })}
        {groups.length > visibleRowCount && (
          <Touchable
            label={t('analysis.table.showMore')}
            onPress={() => setVisibleRowCount(visibleRowCount + PAGE_ROW_COUNT)}
            style={styles.showMore}
          >
            <AppText variant="label">{t('analysis.table.showMore')}</AppText>
          </Touchable>
        )}
        {footnote !== undefined && (
          <AppText variant="caption" style={styles.footnote}>
            {footnote}
          </AppText>
        )}
      </ListCard>
    </>
  );
}

const styles = StyleSheet.create({
  showMore: { alignItems: 'center', justifyContent: 'center', minHeight: sizes.button },
  footnote: { paddingHorizontal: spacing.card, paddingVertical: spacing.gap },
});
