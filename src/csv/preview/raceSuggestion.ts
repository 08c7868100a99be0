import type { Ticket } from '@/csv/rows/ticketReader';
import type { StoredBet } from '@/database/storedRecords';
import type { Race } from '@/domain/race';
import { findSameRace, getTypedName } from '@/domain/raceIdentity';

function isStoredTicket({ betType, stakeYen, note }: Ticket, storedBets: StoredBet[]): boolean {
  return (
    note !== '' &&
    storedBets.some(
      (bet) => bet.betType === betType && bet.stakeYen === stakeYen && bet.note === note,
    )
  );
}

/**
 * Returns previousNumber, unless tickets give race another number: by naming it, or by being stored
 * on it already, as in an account that was restored from an export with no race numbers.
 */
export function suggestRaceNumber(
  race: Race,
  previousNumber: number | null,
  tickets: Ticket[],
  storedBets: StoredBet[],
): number | null {
  const evidentNumbers = tickets
    .filter((ticket) =>
      getTypedName(ticket.race) === ''
        ? isStoredTicket(ticket, storedBets)
        : findSameRace(ticket.race, [race]),
    )
    .flatMap((ticket) => ticket.race.raceNumber ?? []);
  return (
    evidentNumbers.find((number) => number === previousNumber) ??
    evidentNumbers[0] ??
    previousNumber
  );
}
