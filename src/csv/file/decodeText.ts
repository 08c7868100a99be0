import Encoding from 'encoding-japanese';

import { type FileResult, refuseFile } from './refusal';

// With more candidates, the library takes half-width kana for EUC-JP.
const CANDIDATE_ENCODINGS: Encoding.Encoding[] = ['UTF16', 'UTF8', 'SJIS'];

/** The first bytes of a ZIP archive (.xlsx, .ods, .numbers) and of an .xls file. */
const WORKBOOK_SIGNATURES = [
  [0x50, 0x4b, 0x03, 0x04],
  [0xd0, 0xcf, 0x11, 0xe0],
];

function isWorkbook(bytes: Uint8Array): boolean {
  return WORKBOOK_SIGNATURES.some((signature) =>
    signature.every((byte, index) => bytes[index] === byte),
  );
}

export function decodeText(bytes: Uint8Array): FileResult<string> {
  if (bytes.length === 0) {
    return refuseFile({ reason: 'empty' });
  }
  if (isWorkbook(bytes)) {
    return refuseFile({ reason: 'workbook' });
  }
  const from = Encoding.detect(bytes, CANDIDATE_ENCODINGS);
  return from
    ? { isValid: true, value: Encoding.convert(bytes, { from, to: 'UNICODE', type: 'string' }) }
    : refuseFile({ reason: 'unknownEncoding' });
}
