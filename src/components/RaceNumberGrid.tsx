import { useTranslation } from 'react-i18next';

import { ChipGrid } from '@/components/ui/ChipGrid';

interface RaceNumberGridProps {
  raceNumbers: readonly number[];
  selectedNumber: number | null;
  onSelect: (raceNumber: number) => void;
}

export function RaceNumberGrid({ raceNumbers, selectedNumber, onSelect }: RaceNumberGridProps) {
  const { t } = useTranslation();

  return (
    <ChipGrid
      label={t('entry.raceForm.number')}
      values={raceNumbers}
      selectedValue={selectedNumber}
      getLabel={(raceNumber) => `${raceNumber}R`}
      onSelect={onSelect}
      maxColumnCount={6}
    />
  );
}
