import { useTranslation } from 'react-i18next';

import { formatRaceLabel } from '@/domain/raceLabels';
import { useFormatters } from '@/hooks/ui/useFormatters';
import { useSelectionText } from '@/hooks/ui/useSelectionText';
import type { MatchDescription } from '@/import/matching/describeMatch';
import type { Match } from '@/import/matching/match';

/** Returns a function that says what the answer of a match does. Null means that nothing changes. */
export function useMatchEffectText() {
  const { t } = useTranslation();
  const { language, formatYen } = useFormatters();
  const getSelectionText = useSelectionText();

  function listGains({ changes: { selection, payoutYen, refundYen }, subject }: MatchDescription) {
    const isOneHorse = subject.betType === 'win' || subject.betType === 'place';
    return [
      selection &&
        t(isOneHorse ? 'csv.effects.horse' : 'csv.effects.selection', {
          selection: getSelectionText(selection, subject.betType),
        }),
      payoutYen !== null && t('csv.effects.payout', { amount: formatYen(payoutYen) }),
      refundYen !== null && t('csv.effects.refund', { amount: formatYen(refundYen) }),
    ].filter(Boolean);
  }

  function listPairSentences(description: MatchDescription) {
    const gains = listGains(description);
    const { race } = description.changes;
    return [
      gains.length > 0 && t('csv.effects.gains', { gains: gains.join(t('csv.effects.and')) }),
      description.becomesLost && t('csv.effects.lost'),
      race && t('csv.effects.moved', { race: formatRaceLabel(race, language) }),
    ];
  }

  function listTotalSentences(match: Match, description: MatchDescription) {
    const { subject: total, keptCount, takenPayoutYen } = description;
    const kindKey = match.kind === 'storedTotal' ? 'storedTotal' : 'fileTotal';
    const noteKey = total.note === '' ? 'withoutNote' : 'withNote';
    return [
      t(`csv.effects.${kindKey}.${noteKey}`, { count: keptCount }),
      takenPayoutYen > 0 && t('csv.effects.totalPayout', { amount: formatYen(takenPayoutYen) }),
    ];
  }

  return (match: Match, description: MatchDescription): string | null => {
    if (match.answer === 'separate') {
      const stakeYen = match.rows.reduce((sum, row) => sum + row.stakeYen, 0);
      return t('csv.effects.separate', { count: match.rows.length, amount: formatYen(stakeYen) });
    }
    const sentences = description.isTotal
      ? listTotalSentences(match, description)
      : listPairSentences(description);
    return sentences.filter(Boolean).join(t('csv.sentenceSeparator')) || null;
  };
}
