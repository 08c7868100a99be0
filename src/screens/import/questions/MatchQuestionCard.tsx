import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { joinDetails } from '@/components/ui/joinDetails';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { colors, spacing } from '@/constants/theme';
import { getRaceLocation } from '@/domain/raceLabels';
import { useFormatters } from '@/hooks/ui/useFormatters';
import type { MatchDescription } from '@/import/matching/describeMatch';
import type { Match, MatchAnswer } from '@/import/matching/match';
import { useMatchEffectText } from '@/screens/import/useMatchEffectText';

import { MatchSide } from './MatchSide';

const TICKET_ANSWERS = ['same', 'separate'] as const;
const PAYOUT_ANSWERS = ['same', 'sameWithFilePayout'] as const;

interface MatchQuestionCardProps {
  question: Match;
  description: MatchDescription;
  onAnswer: (answer: MatchAnswer) => void;
}

export function MatchQuestionCard({ question, description, onAnswer }: MatchQuestionCardProps) {
  const { t } = useTranslation();
  const { language, formatDate, formatYen } = useFormatters();
  const getEffectText = useMatchEffectText();
  const { kind, answer } = question;
  const { rows, bets, subject } = description;
  const allBets = rows.concat(bets);
  const { race, betType } = subject;
  const betTypeName = t(`common.betTypes.${betType}`);
  const title = `${race.name[language]} · ${betTypeName}`;
  const sideProps = {
    showsRace: allBets.some((bet) => bet.race !== race),
    showsBetType: allBets.some((bet) => bet.betType !== betType),
  };
  const pairReason = kind === 'unnumbered' ? 'unnumbered' : 'alike';
  const storedKey = description.isAgainstEarlierFile ? 'earlierFile' : 'logged';
  const getSideTitle = (key: typeof storedKey | 'file', betCount: number) =>
    t(`csv.matches.sides.${key}.${betCount > 1 ? 'several' : 'single'}`, { betCount });

  function getPayoutLabel(payoutAnswer: MatchAnswer): string {
    return payoutAnswer === 'same'
      ? t('csv.matches.keepPayout', { amount: formatYen(bets[0]?.payoutYen ?? 0) })
      : t('csv.matches.takePayout', { amount: formatYen(rows[0]?.payoutYen ?? 0) });
  }

  return (
    <Card style={styles.card}>
      <View>
        <View accessible role="heading" aria-label={title} style={styles.title}>
          <AppText variant="heading" numberOfLines={1} style={styles.raceName}>
            {race.name[language]}
          </AppText>
          <AppText variant="heading" style={styles.betType}>{`· ${betTypeName}`}</AppText>
        </View>
        <AppText variant="caption">
          {joinDetails([
            formatDate(race.date, 'compactYearMonthDay'),
            getRaceLocation(race, language) ?? false,
            t(`csv.matches.reasons.${description.isTotal ? 'total' : pairReason}`),
          ])}
        </AppText>
      </View>
      <View style={styles.sides}>
        <MatchSide title={getSideTitle(storedKey, bets.length)} bets={bets} {...sideProps} />
        <MatchSide title={getSideTitle('file', rows.length)} bets={rows} {...sideProps} />
      </View>
      <SegmentedControl
        label={title}
        values={TICKET_ANSWERS}
        selectedValue={answer === 'separate' ? 'separate' : 'same'}
        getLabel={(value) =>
          value === 'same'
            ? t('csv.matches.same', { count: allBets.length - 1 })
            : t('csv.matches.separate')
        }
        onSelect={onAnswer}
      />
      {description.hasPayoutChoice && answer !== 'separate' && (
        <SegmentedControl
          label={t('common.figures.payout')}
          values={PAYOUT_ANSWERS}
          selectedValue={answer}
          getLabel={getPayoutLabel}
          onSelect={onAnswer}
        />
      )}
      <AppText variant="caption" color={colors.info}>
        {getEffectText(question, description) ?? t('csv.effects.none')}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10, marginBottom: spacing.gap },
  title: { flexDirection: 'row', gap: spacing.xs },
  raceName: { flexShrink: 1 },
  betType: { flexShrink: 0 },
  sides: { flexDirection: 'row', gap: spacing.sm },
});
