import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BetRow } from '@/components/BetRow';
import { AppText } from '@/components/ui/AppText';
import { TextButton, type TextButtonProps } from '@/components/ui/TextButton';
import { colors, sizes, spacing } from '@/constants/theme';
import type { Bet } from '@/domain/bet';
import type { ImportDraft } from '@/hooks/import/importPipeline';
import type { usePreviewLookups } from '@/hooks/import/usePreviewLookups';
import type { MatchAnswer } from '@/import/matching/match';
import { InvalidRowItem } from '@/screens/import/InvalidRowItem';
import { useMatchEffectText } from '@/screens/import/useMatchEffectText';

import { type GroupRow, isAddedAnyway } from './rowGroups';

interface PreviewRowProps {
  row: GroupRow;
  draft: ImportDraft;
  lookups: ReturnType<typeof usePreviewLookups>;
  onAnswer: (matchId: string, answer: MatchAnswer) => void;
}

interface OverridableBetProps {
  bet: Bet;
  effectText: string | null;
  action: TextButtonProps;
}

function OverridableBet({ bet, effectText, action }: OverridableBetProps) {
  return (
    <>
      <BetRow bet={bet} dateStyle="compactYearMonthDay" isReadOnly />
      <View style={styles.override}>
        <AppText variant="caption" color={colors.info} style={styles.effect}>
          {effectText}
        </AppText>
        <TextButton {...action} color={colors.accent} />
      </View>
    </>
  );
}

export function PreviewRow({ row, draft, lookups, onAnswer }: PreviewRowProps) {
  const { t } = useTranslation();
  const getEffectText = useMatchEffectText();

  if ('reason' in row) {
    return <InvalidRowItem row={row} fileName={row.fileName} />;
  }
  if ('kind' in row) {
    const description = lookups.describeMatch(row);
    return (
      <OverridableBet
        bet={description.subject}
        effectText={getEffectText(row, description)}
        action={{
          label: t(row.kind === 'storedTotal' ? 'csv.matches.separate' : 'csv.addAnyway'),
          onPress: () => onAnswer(row.id, 'separate'),
        }}
      />
    );
  }

  const bet = { ...row, race: lookups.getRace(row.raceId) };
  return isAddedAnyway(draft, row) ? (
    <OverridableBet
      bet={bet}
      effectText={t('csv.addedAnyway')}
      action={{ label: t('csv.doNotAdd'), onPress: () => onAnswer(row.id, 'same') }}
    />
  ) : (
    <BetRow bet={bet} dateStyle="compactYearMonthDay" isReadOnly />
  );
}

const styles = StyleSheet.create({
  override: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    marginTop: -10,
    paddingLeft: spacing.card + sizes.badge + spacing.gap,
    paddingRight: spacing.card,
  },
  effect: { flex: 1, paddingVertical: spacing.sm },
});
