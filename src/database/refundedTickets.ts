import type { BetType } from '@/domain/bet';
import type { DateRange } from '@/domain/dates';
import type { RaceReference } from '@/domain/raceIdentity';

import { runInBatches } from './batchInsert';
import type { SqlConnection } from './database';

/** A fully refunded ticket. It is no bet, and is kept so that an older file does not add it again. */
export interface RefundedTicket {
  race: RaceReference;
  betType: BetType;
  refundYen: number;
}

interface RefundedTicketRow extends Omit<RefundedTicket, 'race'>, Omit<RaceReference, 'name'> {
  nameEn: string;
  nameJa: string;
}

export function insertRefundedTickets(
  connection: SqlConnection,
  tickets: readonly RefundedTicket[],
): Promise<void> {
  return runInBatches(connection, tickets, {
    createSql: (valuesSql) => `
      INSERT INTO refunded_tickets (
        date, course_id, race_number, name_en, name_ja, bet_type, refund_yen
      ) ${valuesSql}`,
    getParams: ({ race, betType, refundYen }) => [
      race.date,
      race.courseId,
      race.raceNumber,
      race.name.en,
      race.name.ja,
      betType,
      refundYen,
    ],
  });
}

export async function selectRefundedTickets(
  connection: SqlConnection,
  { startDate, endDate }: DateRange,
): Promise<RefundedTicket[]> {
  const rows = await connection.getAllAsync<RefundedTicketRow>(
    `SELECT date, course_id AS courseId, race_number AS raceNumber, name_en AS nameEn,
       name_ja AS nameJa, bet_type AS betType, refund_yen AS refundYen
     FROM refunded_tickets WHERE date BETWEEN ? AND ?`,
    [startDate, endDate],
  );
  return rows.map(({ nameEn, nameJa, betType, refundYen, ...race }) => ({
    race: { ...race, name: { en: nameEn, ja: nameJa } },
    betType,
    refundYen,
  }));
}
