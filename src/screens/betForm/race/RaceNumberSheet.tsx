import { useTranslation } from 'react-i18next';

import { RaceNumberGrid } from '@/components/RaceNumberGrid';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { colors } from '@/constants/theme';
import type { Race } from '@/domain/race';
import { useLanguage } from '@/hooks/app/useLanguage';

import { useRaceNumberChange } from './useRaceNumberChange';

/** Asks for the number of a master race, and then whether its bets stay with the previous number. */
export function RaceNumberSheet({ race, onClose }: { race: Race; onClose: () => void }) {
  const { t } = useTranslation();
  const change = useRaceNumberChange(race, onClose);
  const values = {
    race: race.name[useLanguage()],
    previousNumber: String(race.raceNumber),
    number: String(change.selectedNumber),
  };
  const failure = change.hasFailed && <Notice tone="error" message={t('entry.race.saveFailed')} />;

  if (change.isAskingAboutBets) {
    return (
      <Sheet isOpen title={t('entry.raceNumber.bets.title', values)} onClose={onClose}>
        <AppText color={colors.secondaryText}>
          {t('entry.raceNumber.bets.message', { ...values, count: change.betCount })}
        </AppText>
        {failure}
        <Button
          variant="secondary"
          label={t('entry.raceNumber.bets.stay', values)}
          isDisabled={change.isSaving}
          onPress={() => change.saveNumber(true)}
        />
        <Button
          variant="secondary"
          label={t('entry.raceNumber.bets.move', values)}
          isDisabled={change.isSaving}
          onPress={() => change.saveNumber(false)}
        />
      </Sheet>
    );
  }

  return (
    <Sheet isOpen title={t('entry.raceNumber.title', values)} onClose={onClose}>
      <RaceNumberGrid
        raceNumbers={change.raceNumbers}
        selectedNumber={change.selectedNumber}
        onSelect={change.setSelectedNumber}
      />
      {change.isSelectionValid && change.mergedBetCount > 0 && (
        <Notice
          tone="info"
          message={t('entry.raceNumber.merge', { ...values, count: change.mergedBetCount })}
        />
      )}
      {failure}
      <Button
        label={t('entry.raceNumber.save')}
        isBusy={change.isSaving}
        isDisabled={!change.isSelectionValid}
        onPress={change.submitNumber}
      />
    </Sheet>
  );
}
