import type { Language } from './language';

interface AmountUnit {
  size: number;
  suffix: string;
  /** The calendar uses the unit from this amount, to keep to three digits. Defaults to size. */
  minCalendarYen?: number;
}

/** The units that abbreviate an amount, in descending order of size. */
export const AMOUNT_UNITS: Record<Language, AmountUnit[]> = {
  en: [
    { size: 1e9, suffix: 'B' },
    { size: 1e6, suffix: 'M' },
    { size: 1e3, suffix: 'k' },
  ],
  ja: [
    { size: 1e8, suffix: '億', minCalendarYen: 1e7 },
    { size: 1e4, suffix: '万' },
  ],
};
