import type { TFunction } from 'i18next';

import type { Column } from '@/csv/columns/listColumns';
import type { Field } from '@/domain/fileRows';
import { getExcerpt } from '@/screens/import/fileMessages';

export function getColumnName({ header, index }: Column, t: TFunction): string {
  return header === ''
    ? t('csvFile.columns.unnamed', { columnNumber: index + 1 })
    : getExcerpt(header.replace(/\s+/g, ' '));
}

/** A dot separates the samples, because an amount can hold a comma. */
export function getSamplesText({ samples }: Column, t: TFunction): string {
  return samples.length === 0
    ? t('csvFile.columns.noSamples')
    : samples.map(getExcerpt).join(' · ');
}

export function getChoiceLabel(field: Field | null, t: TFunction): string {
  if (field === null) {
    return t('csvFile.columns.ignore');
  }
  return field === 'note' ? t('csvFile.columns.addToNote') : t(`csvFile.fields.${field}`);
}
