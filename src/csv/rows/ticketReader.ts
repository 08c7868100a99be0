import type { ColumnIndexes } from '@/csv/file/columns';
import { unescapeFormula } from '@/csv/formulaEscaping';
import type { BetDetails } from '@/domain/bet';
import type { IsoDate } from '@/domain/dates';
import type { RaceDetails } from '@/domain/race';
import { parseNote } from '@/domain/validation';

import { createAmountsReader, type TicketAmounts } from './amountCells';
import { parseBetType } from './betTypeCell';
import {
  type CellError,
  type CellResult,
  createCellReader,
  getCell,
  type RowReader,
} from './cellReader';
import { memoizeReader } from './memoizeReader';
import { createRaceComparator, createRaceReader } from './raceReader';

/** The content of a valid row. */
export interface Ticket extends BetDetails, TicketAmounts {
  race: RaceDetails;
}

/** JRA's download has no note, so its method and selection become the note: `BOX 01；04；09`. */
function createTypeAndNoteReader(
  indexes: ColumnIndexes,
): RowReader<Pick<Ticket, 'betType' | 'note'>> {
  const readBetType = createCellReader(indexes, 'betType', parseBetType);

  return memoizeReader(indexes, ['betType', 'selection', 'note'], (cells) => {
    const betTypeCell = readBetType(cells);
    if (!betTypeCell.isValid) {
      return betTypeCell;
    }
    const { betType, method } = betTypeCell.value;
    const selection = `${method} ${getCell(cells, indexes.selection)}`.trim();
    const note = parseNote(`${selection} ${unescapeFormula(getCell(cells, indexes.note))}`);
    return note.isValid
      ? { isValid: true, value: { betType, note: note.value } }
      : { ...note, column: 'note' };
  });
}

/** Consecutive rows with equal race cells get the same race object. */
export function createTicketReader(
  indexes: ColumnIndexes,
  readDate: RowReader<IsoDate>,
): (cells: readonly string[]) => Ticket | CellError {
  const readRace = createRaceReader(indexes, readDate);
  const readAmounts = createAmountsReader(indexes);
  const readTypeAndNote = createTypeAndNoteReader(indexes);
  const haveSameRace = createRaceComparator(indexes);
  let raceCells: readonly string[] = [];
  let race: CellResult<RaceDetails> | undefined;

  return (cells) => {
    if (!race || !haveSameRace(cells, raceCells)) {
      raceCells = cells;
      race = readRace(cells);
    }
    if (!race.isValid) {
      return race;
    }
    const typeAndNote = readTypeAndNote(cells);
    if (!typeAndNote.isValid) {
      return typeAndNote;
    }
    const amounts = readAmounts(cells);
    if (!amounts.isValid) {
      return amounts;
    }
    const { betType, note } = typeAndNote.value;
    const { stakeYen, payoutYen, refundYen } = amounts.value;
    return {
      race: race.value,
      betType,
      stakeYen,
      payoutYen,
      refundYen,
      note,
      isPending: false,
      selection: null,
    };
  };
}
