import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RaceBadge } from '@/components/RaceBadge';
import { AppText } from '@/components/ui/AppText';
import { Chip } from '@/components/ui/Chip';
import { ListRow } from '@/components/ui/ListRow';
import { spacing } from '@/constants/theme';
import { getRacecourse } from '@/domain/masterData';
import { useFormatters } from '@/hooks/ui/useFormatters';
import type { RaceQuestion } from '@/import/races/raceQuestions';

interface RaceQuestionRowProps {
  question: RaceQuestion;
  /** The number of stored bets that the selected answer moves to the graded race. */
  mergedBetCount: number;
  onSelect: (raceNumber: number | null) => void;
}

export function RaceQuestionRow({ question, mergedBetCount, onSelect }: RaceQuestionRowProps) {
  const { t } = useTranslation();
  const { language, formatDate } = useFormatters();
  const { race } = question;

  return (
    <>
      <ListRow
        title={race.name[language]}
        subtitle={`${formatDate(race.date, 'full')} · ${getRacecourse(race.courseId).name[language]}`}
        leading={<RaceBadge race={race} />}
      />
      <View role="radiogroup" aria-label={race.name[language]} style={styles.options}>
        {[...question.raceNumbers, null].map((raceNumber) => (
          <Chip
            key={raceNumber}
            label={raceNumber === null ? t('csv.races.none') : `${raceNumber}R`}
            isSelected={raceNumber === question.raceNumber}
            onPress={() => onSelect(raceNumber)}
          />
        ))}
      </View>
      {mergedBetCount > 0 && (
        <AppText variant="caption" style={styles.mergeText}>
          {t('entry.raceNumber.merge', {
            count: mergedBetCount,
            number: String(question.raceNumber),
            race: race.name[language],
          })}
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  options: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    paddingHorizontal: spacing.card,
    paddingBottom: spacing.card,
  },
  mergeText: { paddingHorizontal: spacing.card, paddingBottom: spacing.card },
});
