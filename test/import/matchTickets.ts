import type { Database } from '@/database/database';
import { formatSelection } from '@/domain/selection/formatSelection';
import { importCsv } from '@test/csv/csvPipeline';
import { listAllBets } from '@test/database/testDatabase';

/** By default, a lost ¥1,000 win bet on Nakayama 1R of 2026-12-27. stake is before any refund. */
const DEFAULT_CELLS = {
  date: '2026-12-27',
  course: '中山',
  race_name: '1R',
  bet_type: 'win',
  stake: 1000,
  refund: 0,
  payout: 0,
  selection: '',
  status: '',
  note: '',
};

type TicketCells = Partial<typeof DEFAULT_CELLS>;

export const PENDING = { status: '未確定' };

function createTicketCsv(tickets: TicketCells[]): string {
  const rows = tickets.map((ticket) => Object.values({ ...DEFAULT_CELLS, ...ticket }).join());
  return [Object.keys(DEFAULT_CELLS).join(), ...rows].join('\n');
}

/** Stores storedTickets, then imports fileTickets. Returns the preview and the bets, oldest first. */
export async function matchTickets(
  database: Database,
  storedTickets: TicketCells[],
  fileTickets: TicketCells[],
  answerMatch?: NonNullable<Parameters<typeof importCsv>[2]>['answerMatch'],
) {
  await importCsv(database, createTicketCsv(storedTickets));
  const preview = await importCsv(database, createTicketCsv(fileTickets), { answerMatch });
  const bets = (await listAllBets(database)).reverse().map((bet) => ({
    ...bet,
    selection: bet.selection && formatSelection(bet.selection, bet.betType),
  }));
  return { ...preview, bets };
}
