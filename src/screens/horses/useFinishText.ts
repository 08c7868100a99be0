import { useTranslation } from 'react-i18next';

/** Returns a function that formats a finishing position from 1 to 3, such as "1st". */
export function useFinishText(): (position: number) => string {
  const { t } = useTranslation();
  const finishTexts = [
    t('horses.finishes.first'),
    t('horses.finishes.second'),
    t('horses.finishes.third'),
  ];
  return (position) => finishTexts[position - 1] ?? '';
}
