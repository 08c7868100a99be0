import type { BetTypeCell } from '@/csv/cells/betTypeCell';
import { type CellResult, createCellError } from '@/csv/cells/cellReader';
import type { ColumnMapping, FieldIndexes } from '@/csv/columns/mapping';
import { unescapeFormula } from '@/csv/formulaEscaping';
import { getCell, type Row } from '@/csv/table/table';
import type { BetType } from '@/domain/bet';
import { getOrInsert } from '@/domain/getOrInsert';
import { readSelection } from '@/domain/selection/parseSelection';
import { MAX_SELECTION_TEXT_LENGTH, type Selection } from '@/domain/selection/selection';
import { isBlank, MAX_NOTE_LENGTH, parseNote } from '@/domain/validation';

type SelectionResult = CellResult<Selection | null>;

const NO_SELECTION: CellResult<null> = { isValid: true, value: null };
const EMPTY_NOTE: CellResult<string> = { isValid: true, value: '' };
/** A character takes at most two UTF-16 code units. */
const MAX_NOTE_UNIT_COUNT = 2 * MAX_NOTE_LENGTH;

function joinTexts(first: string, second: string): string {
  return first === '' || second === '' ? first + second : `${first} ${second}`;
}

function parseSelectionCell(text: string, betType: BetType): SelectionResult {
  const selection = isBlank(text) ? null : readSelection(unescapeFormula(text), betType);
  return selection?.method === 'text' && selection.text.length > MAX_SELECTION_TEXT_LENGTH
    ? createCellError('selection', 'tooLong')
    : { isValid: true, value: selection };
}

/** JRA writes the method after the bet type, and the horses in another column. */
export function createSelectionReader(indexes: FieldIndexes) {
  const selectionsByType: Partial<Record<BetType, Map<string, SelectionResult>>> = {};

  return (row: Row, { betType, suffix }: BetTypeCell): SelectionResult => {
    const text = joinTexts(suffix, getCell(row, indexes.selection));
    if (text === '') {
      return NO_SELECTION;
    }
    const selectionsByText = (selectionsByType[betType] ??= new Map<string, SelectionResult>());
    return getOrInsert(selectionsByText, text, () => parseSelectionCell(text, betType));
  };
}

/** The note is the name of a ticket of the type `other`, then every column that is added to it. */
export function createNoteReader({ fields }: ColumnMapping) {
  const noteIndexes = [...fields.keys()].filter((index) => fields[index] === 'note');

  return (row: Row, { otherName }: BetTypeCell): CellResult<string> => {
    const text = noteIndexes.reduce(
      (start, index) => joinTexts(start, unescapeFormula(getCell(row, index))),
      otherName,
    );
    if (text === '') {
      return EMPTY_NOTE;
    }
    const note = text.length > MAX_NOTE_UNIT_COUNT ? null : parseNote(text);
    return note?.isValid ? note : createCellError('note', 'tooLong', text);
  };
}
