import { useTranslation } from 'react-i18next';

import type { Dimension, GroupValue } from '@/domain/breakdown/breakdown';

type Labels = Record<GroupValue, string>;

/** Returns the functions that name a group of dimension in the UI language. */
export function useGroupLabels(dimension: Dimension) {
  const { t } = useTranslation();
  const options = { returnObjects: true } as const;
  const titles: Record<Dimension, Labels> = {
    raceNumber: {},
    raceClass: t('common.raceClasses', options),
    surface: t('common.surfaces', options),
    method: t('common.methods', options),
    organiser: t('common.organisers', options),
    weekday: t('breakdown.weekdays', options),
  };
  const abbreviations: Labels = t('breakdown.abbreviations', options);

  /** A grade is its own title. */
  function getTitle(value: GroupValue): string {
    return dimension === 'raceNumber' ? `${value}R` : (titles[dimension][value] ?? String(value));
  }

  /** The label below a bar. */
  function getAxisLabel(value: GroupValue): string {
    return dimension === 'raceNumber' ? String(value) : (abbreviations[value] ?? getTitle(value));
  }

  /** The group as the subject of a sentence: `Dirt races`, `Sundays`. */
  function getPhrase(value: GroupValue): string {
    return t(`breakdown.dimensions.${dimension}.phrase`, { title: getTitle(value) });
  }

  return {
    missingValue: t(`breakdown.dimensions.${dimension}.missingValue`),
    getTitle,
    getAxisLabel,
    getPhrase,
  };
}
