import type { Language } from './language';

/** The units that abbreviate an amount, in descending order of size. */
export const AMOUNT_UNITS: Record<Language, { size: number; suffix: string }[]> = {
  en: [
    { size: 1e9, suffix: 'B' },
    { size: 1e6, suffix: 'M' },
    { size: 1e3, suffix: 'k' },
  ],
  ja: [
    { size: 1e8, suffix: '億' },
    { size: 1e4, suffix: '万' },
  ],
};
