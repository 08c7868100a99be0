import type { TFunction } from 'i18next';

import type { Column } from '@/csv/file/columns';
import type { Refusal } from '@/csv/file/refusal';
import type { InvalidRow } from '@/csv/rows/readTickets';
import {
  DISTANCE_LIMITS,
  type IntegerLimits,
  MAX_NOTE_LENGTH,
  MAX_RACE_NAME_LENGTH,
  PAYOUT_LIMITS,
  STAKE_LIMITS,
} from '@/domain/validation';

/** Matches the first 30 characters, which are all that a message quotes. */
const EXCERPT_PATTERN = /^.{0,30}/u;

function getExcerpt(value: string): string {
  const excerpt = EXCERPT_PATTERN.exec(value)?.[0];
  return excerpt === value ? value : `${excerpt}…`;
}

function getIntegerLimits(column: Column): IntegerLimits {
  switch (column) {
    case 'stake':
      return STAKE_LIMITS;
    case 'distance':
      return DISTANCE_LIMITS;
    default:
      return PAYOUT_LIMITS;
  }
}

export function describeInvalidRow({ column, value, reason }: InvalidRow, t: TFunction): string {
  return t(`csv.rowErrors.${reason}`, {
    ...getIntegerLimits(column),
    maxLength: column === 'note' ? MAX_NOTE_LENGTH : MAX_RACE_NAME_LENGTH,
    column: t(`csv.columns.${column}`),
    value: getExcerpt(value),
  });
}

export function describeRefusal(refusal: Refusal, t: TFunction): string {
  switch (refusal.reason) {
    case 'tooLarge':
      return t('csv.refusals.tooLarge', refusal);
    case 'tooManyRows':
      return t('csv.refusals.tooManyRows', refusal);
    case 'unclosedQuote':
    case 'secondHeader':
      return t(`csv.refusals.${refusal.reason}`, refusal);
    case 'missingColumns':
    case 'repeatedColumn': {
      const labels = refusal.columns.map((column) => t(`csv.columns.${column}`));
      return t(`csv.refusals.${refusal.reason}`, {
        columns: labels.join(t('csv.columnSeparator')),
      });
    }
    default:
      return t(`csv.refusals.${refusal.reason}`);
  }
}
