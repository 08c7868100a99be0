import type { TFunction } from 'i18next';

import type { FileError } from '@/csv/table/fileError';
import type { Field, InvalidRow } from '@/domain/fileRows';
import { MAX_SELECTION_TEXT_LENGTH } from '@/domain/selection/selection';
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

const INTEGER_LIMITS: Partial<Record<Field, IntegerLimits>> = {
  stake: STAKE_LIMITS,
  distance: DISTANCE_LIMITS,
};
const MAX_LENGTHS: Partial<Record<Field, number>> = {
  raceName: MAX_RACE_NAME_LENGTH,
  selection: MAX_SELECTION_TEXT_LENGTH,
};

export function getExcerpt(text: string): string {
  const excerpt = EXCERPT_PATTERN.exec(text)?.[0];
  return excerpt === text ? text : `${excerpt}…`;
}

export function describeInvalidRow({ field, value, reason }: InvalidRow, t: TFunction): string {
  return t(`csvFile.rowErrors.${reason}`, {
    ...(INTEGER_LIMITS[field] ?? PAYOUT_LIMITS),
    maxLength: MAX_LENGTHS[field] ?? MAX_NOTE_LENGTH,
    field: t(`csvFile.fields.${field}`),
    value: getExcerpt(value),
  });
}

export function joinFieldLabels(fields: readonly Field[], t: TFunction): string {
  return fields.map((field) => t(`csvFile.fields.${field}`)).join(t('csvFile.listSeparator'));
}

export function describeMissingFields(fields: readonly Field[], t: TFunction): string {
  return t('csvFile.columns.missing', { fields: joinFieldLabels(fields, t) });
}

export function describeFileError(error: FileError, t: TFunction): string {
  switch (error.reason) {
    case 'tooLarge':
      return t('csvFile.fileErrors.tooLarge', error);
    case 'tooManyRows':
      return t('csvFile.fileErrors.tooManyRows', error);
    case 'unclosedQuote':
    case 'secondHeader':
      return t(`csvFile.fileErrors.${error.reason}`, error);
    default:
      return t(`csvFile.fileErrors.${error.reason}`);
  }
}
