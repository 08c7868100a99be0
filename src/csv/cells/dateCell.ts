import { isExists } from 'date-fns/isExists';

import { getDateInJapan, type IsoDate } from '@/domain/dates';
import { foldText } from '@/domain/textFolding';
import type { ParseResult } from '@/domain/validation';

export const DATE_ORDERS = ['yearFirst', 'monthFirst', 'dayFirst'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

const MIN_YEAR = 1900;
const MONTH_NAMES =
  'january february march april may june july august september october november december'.split(
    ' ',
  );

const WEEKDAY_NAME_PATTERNS = [
  '日|sun',
  '月|mon',
  '火|tue',
  '水|wed',
  '木|thu',
  '金|fri',
  '土|sat',
].map((names) => new RegExp(`^\\(?(?:${names})`));

const REIWA_YEAR_PATTERN = /^(?:令和|r)\s*(\d{1,2}|元)/;
const REIWA_YEAR_OFFSET = 2018;

const INSTANT_PATTERN = /^(\d{4}-\d\d-\d\d)[T ](\d\d:\d\d(?::\d\d(?:\.\d+)?)?(?:Z|[+-]\d\d:\d\d))$/;
const TIME_PATTERN =
  /(?:t|,?\s+(?:at )?)?(?:午[前後]\s*)?\d{1,2}(?::\d\d(?::\d\d(?:\.\d+)?)?|時(?:\d+分)?(?:\d+秒)?)(?:\s*(?:[ap]m|jst))?/;
const WEEKDAY_PATTERN =
  /\([月火水木金土日祝曜・]+\)|[月火水木金土日]曜日?|[月火水木金土日]$|\(?\b(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*[.,)]*/;
const YEAR_FIRST_PATTERN = /^(\d{4})\s*[-/.年]\s*(\d{1,2}|[a-z]{3,})\s*[-/.月]\s*(\d{1,2})日?$/;
const UNSEPARATED_PATTERN = /^(\d{4})(\d\d)(\d\d)$/;
// To a spreadsheet JRA's `20261227` is a number, which it may save as `20,261,227.00`.
const NUMBER_FORMAT_PATTERN = /,(?=\d{3})|\.0+$/g;
const DAY_AND_MONTH_NAME_PATTERN =
  /^(\d{1,2})(?:st|nd|rd|th)?[\s/-]*([a-z]{3,})[\s.,/-]*(\d{4}|\d\d)$/;
const MONTH_NAME_AND_DAY_PATTERN = /^([a-z]{3,})[\s./-]*(\d{1,2})(?:st|nd|rd|th)?[\s,/-]+(\d{4})$/;
const LEADING_YEAR_PATTERN = /^\d{4}/;
const UNORDERED_PATTERN = /^(\d{1,2})[-/.](\d{1,2})[-/.](\d{4}|\d{1,2})$/;

function convertReiwaYear(_match: string, eraYear: string): string {
  return String(REIWA_YEAR_OFFSET + (eraYear === '元' ? 1 : Number(eraYear)));
}

/** Removes a weekday and a time, and converts a year of the Reiwa era. */
function normalizeDateText(text: string): string {
  const dateText = foldText(text).replace(TIME_PATTERN, '').trim();
  return dateText.replace(WEEKDAY_PATTERN, '').replace(REIWA_YEAR_PATTERN, convertReiwaYear).trim();
}

/** month is a number or the start of an English name. A year of two digits is from 2000 on. */
function createDate(year = '', month = '', day = ''): IsoDate | null {
  const fullYear = Number(year.length === 2 ? `20${year}` : year);
  const monthNumber = Number(month) || MONTH_NAMES.findIndex((name) => name.startsWith(month)) + 1;
  return fullYear >= MIN_YEAR && isExists(fullYear, monthNumber - 1, Number(day))
    ? `${fullYear}-${String(monthNumber).padStart(2, '0')}-${day.padStart(2, '0')}`
    : null;
}

/** Reads the forms whose spelling shows which number is the month. */
function readOrderedDate(dateText: string): IsoDate | null {
  const yearFirst =
    YEAR_FIRST_PATTERN.exec(dateText) ??
    UNSEPARATED_PATTERN.exec(dateText.replace(NUMBER_FORMAT_PATTERN, ''));
  if (yearFirst) {
    return createDate(yearFirst[1], yearFirst[2], yearFirst[3]);
  }
  const dayFirst = DAY_AND_MONTH_NAME_PATTERN.exec(dateText);
  if (dayFirst) {
    return createDate(dayFirst[3], dayFirst[2], dayFirst[1]);
  }
  const monthFirst = MONTH_NAME_AND_DAY_PATTERN.exec(dateText);
  return monthFirst && createDate(monthFirst[3], monthFirst[1], monthFirst[2]);
}

/** Returns each date that a form such as `6/1/2025` or `25/6/1` can mean, and none for another. */
export function listDateReadings(text: string): { order: DateOrder; date: IsoDate }[] {
  const match = LEADING_YEAR_PATTERN.test(text)
    ? null
    : UNORDERED_PATTERN.exec(normalizeDateText(text));
  if (!match) {
    return [];
  }
  const [, first, second, third] = match;
  const datesByOrder = {
    yearFirst: createDate(first, second, third),
    monthFirst: createDate(third, first, second),
    dayFirst: createDate(third, second, first),
  };
  return DATE_ORDERS.flatMap((order) => {
    const date = datesByOrder[order];
    return date ? [{ order, date }] : [];
  });
}

/** Returns the orders that fit every date of a file, or all orders when its dates disagree. */
export function inferDateOrders(texts: readonly string[]): readonly DateOrder[] {
  const readingsOfTexts = texts.map(listDateReadings).filter((readings) => readings.length > 0);
  const dateOrders = DATE_ORDERS.filter((order) =>
    readingsOfTexts.every((readings) => readings.some((reading) => reading.order === order)),
  );
  return dateOrders.length > 0 ? dateOrders : DATE_ORDERS;
}

function listPossibleDates(text: string, dateOrders: readonly DateOrder[]): (IsoDate | null)[] {
  const plainDate = readOrderedDate(text);
  if (plainDate) {
    return [plainDate];
  }
  const [, instantDate, time] = INSTANT_PATTERN.exec(text) ?? [];
  if (instantDate !== undefined) {
    // Midnight in Japan is written as 15:00Z of the day before.
    const timestampMs = readOrderedDate(instantDate) ? Date.parse(`${instantDate}T${time}`) : NaN;
    return Number.isNaN(timestampMs) ? [] : [getDateInJapan(timestampMs)];
  }
  const readings = listDateReadings(text).filter(({ order }) => dateOrders.includes(order));
  return [...readings.map(({ date }) => date), readOrderedDate(normalizeDateText(text))];
}

export function parseDate(
  text: string,
  dateOrders: readonly DateOrder[],
  today: IsoDate,
): ParseResult<IsoDate, 'required' | 'notADate' | 'ambiguousDate' | 'futureDate'> {
  const dates = listPossibleDates(text, dateOrders).filter((date) => date !== null);
  const [date] = dates;
  if (date === undefined) {
    return { isValid: false, reason: text === '' ? 'required' : 'notADate' };
  }
  if (dates.some((otherDate) => otherDate !== date)) {
    return { isValid: false, reason: 'ambiguousDate' };
  }
  return date > today ? { isValid: false, reason: 'futureDate' } : { isValid: true, value: date };
}

/** Reads `土`, `(土)` or `Sat` as `Date.getUTCDay` numbers it. Returns null for other text. */
export function findWeekday(text: string): number | null {
  const weekday = WEEKDAY_NAME_PATTERNS.findIndex((pattern) => pattern.test(foldText(text)));
  return weekday === -1 ? null : weekday;
}
