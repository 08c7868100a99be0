import Encoding from 'encoding-japanese';

import { createErrorResult, type FileResult } from './fileError';

// With more candidates, the library takes half-width kana for EUC-JP.
const CANDIDATE_ENCODINGS: Encoding.Encoding[] = ['UTF16', 'UTF8', 'SJIS'];

const SIGNATURE_LENGTH = 12;
/** Each pattern matches the first bytes of a file, read as Latin-1. */
const FILE_SIGNATURES = [
  // A ZIP archive (.xlsx, .ods, .numbers) or an .xls file
  { pattern: /^(?:PK\x03\x04|\xd0\xcf\x11\xe0)/, reason: 'workbook' },
  // JPEG, PNG, GIF, WebP or HEIC
  { pattern: /^(?:\xff\xd8\xff|\x89PNG|GIF8[79]a|RIFF[^]{4}WEBP|\0[^]{3}ftyp)/, reason: 'image' },
  { pattern: /^%PDF-/, reason: 'pdf' },
] as const;

const TWO_DELIMITERS_PATTERN = /[,;\t][^]*?[,;\t]/;
const UTF8_MARK_PATTERN = /^\xef\xbb\xbf/;
const UTF16_MARK_PATTERN = /^(?:\xff\xfe|\xfe\xff)/;

/**
 * The library takes any bytes with a zero among them for UTF-16, and damaged UTF-8 can be valid
 * Shift_JIS.
 */
function isMisdetected(encoding: Encoding.Encoding, signature: string, text: string): boolean {
  return UTF8_MARK_PATTERN.test(signature)
    ? encoding !== 'UTF8'
    : encoding === 'UTF16' &&
        !UTF16_MARK_PATTERN.test(signature) &&
        !TWO_DELIMITERS_PATTERN.test(text);
}

export function decodeText(bytes: Uint8Array): FileResult<string> {
  if (bytes.length === 0) {
    return createErrorResult({ reason: 'empty' });
  }
  const signature = String.fromCharCode(...bytes.subarray(0, SIGNATURE_LENGTH));
  const otherFormat = FILE_SIGNATURES.find(({ pattern }) => pattern.test(signature));
  if (otherFormat) {
    return createErrorResult({ reason: otherFormat.reason });
  }
  const from = Encoding.detect(bytes, CANDIDATE_ENCODINGS);
  if (!from) {
    return createErrorResult({ reason: 'damagedText' });
  }
  const text = Encoding.convert(bytes, { from, to: 'UNICODE', type: 'string' });
  return isMisdetected(from, signature, text)
    ? createErrorResult({ reason: 'damagedText' })
    : { isValid: true, value: text };
}
