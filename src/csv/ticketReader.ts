import type { BetDetails } from '@/domain/bet';
import type { IsoDate } from '@/domain/dates';
import type { RaceDetails } from '@/domain/race';
import { parseNote } from '@/domain/validation';

import { createAmountsReader, type TicketAmounts } from './amountCells';
import { parseBetType } from './betTypeCell';
import {
  type CellResult,
  createCellReader,
  getCell,
  memoizeReader,
  type RowReader,
} from './cellReader';
import type { ColumnIndexes } from './columns';
import { inferDateOrders, parseDate } from './dateCell';
import { unescapeFormula } from './formulaEscaping';
import type { Table } from './parseTable';
import { createRaceReader } from './raceReader';

/** The content of a valid row. */
export interface Ticket extends BetDetails, TicketAmounts {
  race: RaceDetails;
}

/** JRA's download has no note, so its method and selection become the note: `BOX 01；04；09`. */
function readTypeAndNoteCells(
  cells: readonly string[],
  indexes: ColumnIndexes,
): CellResult<Pick<Ticket, 'betType' | 'note'>> {
  const betType = parseBetType(getCell(cells, indexes.betType));
  if (!betType.isValid) {
    return { ...betType, column: 'betType' };
  }
  const noteParts = [
    betType.value.method,
    getCell(cells, indexes.selection),
    unescapeFormula(getCell(cells, indexes.note)),
  ];
  const note = parseNote(noteParts.filter((part) => part !== '').join(' '));
  return note.isValid
    ? { isValid: true, value: { betType: betType.value.betType, note: note.value } }
    : { ...note, column: 'note' };
}

export function createTicketReader({ header, rows }: Table, today: IsoDate): RowReader<Ticket> {
  const indexes = header.columnIndexes;
  const dateOrders = inferDateOrders(new Set(rows.map((cells) => getCell(cells, indexes.date))));
  const readDate = createCellReader(indexes, 'date', (text) => parseDate(text, dateOrders, today));
  const readRace = createRaceReader(indexes, readDate);
  const readAmounts = createAmountsReader(indexes);
  const readTypeAndNote = memoizeReader(indexes, ['betType', 'selection', 'note'], (cells) =>
    readTypeAndNoteCells(cells, indexes),
  );

  return (cells) => {
    const race = readRace(cells);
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
      isValid: true,
      value: { race: race.value, betType, stakeYen, payoutYen, refundYen, note },
    };
  };
}
