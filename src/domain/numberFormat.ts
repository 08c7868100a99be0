import type { Language } from './language';
import { normalizeWidth } from './textFolding';

export const MINUS_SIGN = '−';
/** Shown in place of a rate whose denominator is 0. */
const NO_VALUE = '—';

// English and Japanese use the same digit grouping and decimal point.
const integerFormat = new Intl.NumberFormat('en-US');

export function formatInteger(value: number): string {
  return integerFormat.format(value);
}

export function formatYen(amountYen: number, language: Language): string {
  return language === 'ja' ? `${formatInteger(amountYen)}円` : `¥${formatInteger(amountYen)}`;
}

/** Formats profitYen with its sign and no currency: `+1,500`, `−3,600`, `0`. */
export function formatProfit(profitYen: number): string {
  if (profitYen === 0) {
    return '0';
  }
  return `${profitYen > 0 ? '+' : MINUS_SIGN}${formatInteger(Math.abs(profitYen))}`;
}

/** Formats percentage to one decimal place, rounding half up, or `—` for null. */
export function formatRate(percentage: number | null): string {
  if (percentage === null) {
    return NO_VALUE;
  }
  const tenthCount = Math.round(percentage * 10);
  return `${formatInteger(Math.floor(tenthCount / 10))}.${tenthCount % 10}%`;
}

export function formatDistance(distanceM: number, language: Language): string {
  return language === 'ja' ? `${distanceM}m` : `${formatInteger(distanceM)} m`;
}

/** Regroups typed digits: `１0,00` becomes `1,000`. Text with other characters is unchanged. */
export function formatTypedInteger(text: string): string {
  const digits = normalizeWidth(text).replaceAll(',', '');
  // Number holds at most 15 digits exactly.
  return /^\d{1,15}$/.test(digits) ? formatInteger(Number(digits)) : text;
}
