import type { Bet } from './bet';
import { groupBy } from './groupBy';
import type { Race } from './race';
import { parsePayout } from './validation';

/** The result of a pending bet. */
export interface Settlement {
  betId: string;
  payoutYen: number;
}

export interface SettlementDraft {
  settlements: Settlement[];
  payoutYen: number;
  profitYen: number;
}

/** The text in each payout field, by bet id. */
export type PayoutTexts = Partial<Record<string, string>>;

export interface RaceBets {
  race: Race;
  bets: Bet[];
}

/** Settles each of bets at its text, and as lost without one. Returns null when a text is invalid. */
export function draftSettlements(
  bets: readonly Bet[],
  payoutTexts: PayoutTexts,
): SettlementDraft | null {
  const draft: SettlementDraft = { settlements: [], payoutYen: 0, profitYen: 0 };
  for (const { id, stakeYen } of bets) {
    const payout = parsePayout(payoutTexts[id] ?? '');
    if (!payout.isValid) {
      return null;
    }
    draft.settlements.push({ betId: id, payoutYen: payout.value });
    draft.payoutYen += payout.value;
    draft.profitYen += payout.value - stakeYen;
  }
  return draft;
}

/** Orders races by date and number. Unnumbered races end their day. */
export function compareRunningOrder(first: Race, second: Race): number {
  return (
    first.date.localeCompare(second.date) ||
    (first.raceNumber ?? Number.MAX_SAFE_INTEGER) - (second.raceNumber ?? Number.MAX_SAFE_INTEGER)
  );
}

/** Groups bets, which are newest first, by race: races in running order, bets in order of entry. */
export function groupBetsByRace(bets: readonly Bet[]): RaceBets[] {
  const betsByRaceId = groupBy([...bets].reverse(), (bet) => bet.race.id);
  return [...betsByRaceId.values()]
    .flatMap((raceBets) => (raceBets[0] ? { race: raceBets[0].race, bets: raceBets } : []))
    .sort((first, second) => compareRunningOrder(first.race, second.race));
}
