import { useTranslation } from 'react-i18next';

import type { BetType } from '@/domain/bet';
import type { Selection } from '@/domain/selection/selection';
import { listSelectionRuns } from '@/domain/selection/selectionLayout';

/** Returns a function that formats a selection for a label or a sentence: `Wheel 4–1,8,10`. */
export function useSelectionText(): (selection: Selection, betType: BetType) => string {
  const { t } = useTranslation();

  return (selection, betType) => {
    if (selection.method === 'text') {
      return selection.text;
    }
    const numbersText = listSelectionRuns(selection, betType)
      .map(({ groups, separator }) => groups.map((group) => group.join(',')).join(separator))
      .join(', ');
    return selection.method === 'single'
      ? numbersText
      : `${t(`common.methods.${selection.method}`)} ${numbersText}`;
  };
}
