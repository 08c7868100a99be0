import { useTranslation } from 'react-i18next';

import type { CriterionField, CriterionValue } from '@/domain/filterCriteria';
import { RACECOURSES } from '@/domain/masterData';
import { useLanguage } from '@/hooks/app/useLanguage';

/** Returns a function that names the value of a criterion in the UI language. */
export function useCriterionLabel(): (field: CriterionField, value: CriterionValue) => string {
  const { t } = useTranslation();
  const language = useLanguage();
  const labels: Record<CriterionField, Record<string, string>> = {
    betType: t('common.betTypes', { returnObjects: true }),
    result: t('common.results', { returnObjects: true }),
    organiser: t('common.organisers', { returnObjects: true }),
    surface: t('common.surfaces', { returnObjects: true }),
    raceClass: t('common.raceClasses', { returnObjects: true }),
    courseId: Object.fromEntries(RACECOURSES.map(({ id, name }) => [id, name[language]])),
  };

  // A grade is its own label.
  return (field, value) => labels[field][value] ?? value;
}
