import type { BetType } from '@/domain/bet';

import { type Selection, TICKET_RULES } from './selection';

function formatNumber(number: number): string {
  return String(number).padStart(2, '0');
}

function formatGroups(...groups: number[][]): string {
  return groups.map((numbers) => numbers.map(formatNumber).join('；')).join('／');
}

/**
 * Returns selection in JRA's notation, which parseSelection reads back. A spreadsheet would turn
 * `3-7` into a date, and leaves `03―07` as text.
 */
export function formatSelection(selection: Selection, betType: BetType): string {
  const isOrdered = TICKET_RULES[betType]?.isOrdered ?? false;
  switch (selection.method) {
    case 'text':
      return selection.text;
    case 'single':
      return selection.combinations
        .map((combination) => combination.map(formatNumber).join(isOrdered ? '→' : '―'))
        .join('、');
    case 'box':
      return `BOX ${formatGroups(selection.numbers)}`;
    case 'wheel': {
      const positions = isOrdered ? `${selection.keyPositions.join('・')}着` : '';
      return `${positions}ながし ${formatGroups(selection.keys, selection.partners)}`;
    }
    case 'multi':
      return `ながしマルチ ${formatGroups(selection.keys, selection.partners)}`;
    case 'formation':
      return `フォーメーション ${formatGroups(...selection.groups)}`;
  }
}
