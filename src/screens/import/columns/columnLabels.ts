import type { TFunction } from 'i18next';

import type { Column } from '@/csv/columns/listColumns';
import type { Field } from '@/domain/fileRows';
import { getExcerpt } from '@/screens/import/fileMessages';

/** A dot between en spaces, because an amount can hold a comma. */
const SAMPLE_SEPARATOR = '\u2002·\u2002';

export function getColumnName({ header, index }: Column, t: TFunction): string {
  return header === ''
    ? t('csvFile.columns.unnamed', { columnNumber: index + 1 })
    : getExcerpt(header.replace(/\s+/g, ' '));
}

export function getSamplesText({ samples }: Column, t: TFunction): string {
  return samples.length === 0
    ? t('csvFile.columns.noSamples')
    : samples.map(getExcerpt).join(SAMPLE_SEPARATOR);
}

export function getChoiceLabel(field: Field | null, t: TFunction): string {
  if (field === null) {
    return t('csvFile.columns.ignore');
  }
  return field === 'note' ? t('csvFile.columns.addToNote') : t(`csvFile.fields.${field}`);
}
