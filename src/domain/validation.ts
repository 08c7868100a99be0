/** The rules for each input. The forms and the CSV import both call these parsers. */

import { normalizeWidth } from './textFolding';

export type ParseResult<Value, Reason extends string> =
  { isValid: true; value: Value } | { isValid: false; reason: Reason };

export type IntegerErrorReason =
  'required' | 'notANumber' | 'tooSmall' | 'tooLarge' | 'notAMultiple';

export interface IntegerLimits {
  min: number;
  max: number;
  step: number;
}

export const STAKE_LIMITS: IntegerLimits = { min: 100, max: 10_000_000, step: 100 };
export const REFUND_LIMITS: IntegerLimits = { ...STAKE_LIMITS, min: 0 };
export const PAYOUT_LIMITS: IntegerLimits = { min: 0, max: 1_000_000_000, step: 10 };
export const DISTANCE_LIMITS: IntegerLimits = { min: 200, max: 5000, step: 1 };
export const MAX_NOTE_LENGTH = 200;
export const MAX_RACE_NAME_LENGTH = 100;

const DIGITS_PATTERN = /^\d+$/;
// A backslash is the yen sign in Shift_JIS. Commas must separate groups of exactly three digits.
const YEN_PATTERN = /^[¥\\]?\s*(-?(?:\d+|\d{1,3}(?:,\d{3})+))(?:\.00?)?\s*円?$/;
const DISTANCE_PATTERN = /^(\d+|\d,\d{3})(?:\.00?)?\s*m?$/i;
const BLANK_PATTERN = /^\s*[-‐–—―−ー－]?\s*$/;
// Every control character but tab and line feed. NUL and ESC would hide an export's encoding.
const CONTROL_CHARACTER_PATTERN = /[\0-\x08\x0b-\x1f]/g;

/** Returns the integer in the first group of pattern, or null when text does not match. */
function matchInteger(text: string, pattern: RegExp): number | null {
  if (DIGITS_PATTERN.test(text)) {
    return Number(text);
  }
  const digits = pattern.exec(normalizeWidth(text).trim())?.[1];
  return digits === undefined ? null : Number(digits.replaceAll(',', ''));
}

/** Reads `1000`, `１０００`, `1,000`, `¥1,000`, `1000円` or `1000.00`. Returns null for other text. */
export function parseYen(text: string): number | null {
  return matchInteger(text, YEN_PATTERN);
}

function checkLimits(
  value: number,
  { min, max, step }: IntegerLimits,
): ParseResult<number, IntegerErrorReason> {
  if (value < min) {
    return { isValid: false, reason: 'tooSmall' };
  }
  if (value > max) {
    return { isValid: false, reason: 'tooLarge' };
  }
  return value % step === 0 ? { isValid: true, value } : { isValid: false, reason: 'notAMultiple' };
}

function parseInteger(
  text: string,
  pattern: RegExp,
  limits: IntegerLimits,
): ParseResult<number, IntegerErrorReason> {
  const value = matchInteger(text, pattern);
  if (value === null) {
    return { isValid: false, reason: text.trim() === '' ? 'required' : 'notANumber' };
  }
  return checkLimits(value, limits);
}

export function parseAmount(
  text: string,
  limits: IntegerLimits,
): ParseResult<number, IntegerErrorReason> {
  return parseInteger(text, YEN_PATTERN, limits);
}

export function parseStake(text: string): ParseResult<number, IntegerErrorReason> {
  return parseAmount(text, STAKE_LIMITS);
}

/** Returns true for an empty text or a single dash. */
export function isBlank(text: string): boolean {
  return BLANK_PATTERN.test(text);
}

/** A blank text is a payout of 0. */
export function parsePayout(text: string): ParseResult<number, IntegerErrorReason> {
  return isBlank(text) ? { isValid: true, value: 0 } : parseAmount(text, PAYOUT_LIMITS);
}

/** A blank text is a refund of 0. */
export function parseRefund(text: string): ParseResult<number, IntegerErrorReason> {
  return isBlank(text) ? { isValid: true, value: 0 } : parseAmount(text, REFUND_LIMITS);
}

export function parseDistance(text: string): ParseResult<number, IntegerErrorReason> {
  return parseInteger(text, DISTANCE_PATTERN, DISTANCE_LIMITS);
}

/** Counts code points, as SQLite's `length` does, so that an emoji is one character. */
export function countCharacters(text: string): number {
  return [...text].length;
}

function checkLength(text: string, maxLength: number): ParseResult<string, 'tooLong'> {
  return text.length > maxLength && countCharacters(text) > maxLength
    ? { isValid: false, reason: 'tooLong' }
    : { isValid: true, value: text };
}

function cleanText(text: string): string {
  return text.replace(CONTROL_CHARACTER_PATTERN, '').trim();
}

/** Trims text and removes its control characters. */
export function parseText(text: string, maxLength: number): ParseResult<string, 'tooLong'> {
  return checkLength(cleanText(text), maxLength);
}

export function parseNote(text: string): ParseResult<string, 'tooLong'> {
  return parseText(text, MAX_NOTE_LENGTH);
}

export function parseRaceName(text: string): ParseResult<string, 'required' | 'tooLong'> {
  const name = cleanText(text);
  return name === ''
    ? { isValid: false, reason: 'required' }
    : checkLength(name, MAX_RACE_NAME_LENGTH);
}
