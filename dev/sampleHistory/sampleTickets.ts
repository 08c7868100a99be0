import { type BetDetails, STANDARD_BET_TYPES } from '@/domain/bet';
import { countCombinations } from '@/domain/selection/expandSelection';
import { TICKET_RULES } from '@/domain/selection/selection';
import { STAKE_LIMITS } from '@/domain/validation';

import type { Random } from './random';
import { generateSelection } from './sampleSelections';

type BetType = (typeof STANDARD_BET_TYPES)[number];

interface BetTypeProfile {
  /** The relative frequency of the bet type. */
  weight: number;
  hitProbability: number;
  /** The expected payout for each yen of stake: JRA's payout rate. */
  payoutRate: number;
}

const PROFILES: Record<BetType, BetTypeProfile> = {
  win: { weight: 5, hitProbability: 0.22, payoutRate: 0.8 },
  place: { weight: 3, hitProbability: 0.45, payoutRate: 0.8 },
  bracket_quinella: { weight: 1, hitProbability: 0.2, payoutRate: 0.775 },
  quinella: { weight: 4, hitProbability: 0.17, payoutRate: 0.775 },
  quinella_place: { weight: 4, hitProbability: 0.3, payoutRate: 0.775 },
  exacta: { weight: 2, hitProbability: 0.12, payoutRate: 0.75 },
  trio: { weight: 4, hitProbability: 0.14, payoutRate: 0.75 },
  trifecta: { weight: 3, hitProbability: 0.07, payoutRate: 0.725 },
};

const WEIGHTED_BET_TYPES = STANDARD_BET_TYPES.flatMap((betType) =>
  Array<BetType>(PROFILES[betType].weight).fill(betType),
);
/** A ticket's stake is one of these, rounded up to a whole stake for each combination. */
const TARGET_STAKES_YEN = [300, 500, 500, 600, 1000, 1000, 1000, 1200, 1500, 2000, 3000];
const MAX_TICKETS_PER_RACE = 4;
const LOG_ODDS_STANDARD_DEVIATION = 0.7;
const SELECTION_PROBABILITY = 0.8;
const NOTE_PROBABILITY = 0.06;
const NOTES = ['パドック良し', '内枠有利', '距離短縮', '出遅れ', '道悪巧者'];

/** Draws the payout of a hit. Its profit is log-normal, with the mean that yields payoutRate. */
function generatePayout(random: Random, stakeYen: number, profile: BetTypeProfile): number {
  const meanOdds = profile.payoutRate / profile.hitProbability;
  const unitMeanFactor = Math.exp(
    LOG_ODDS_STANDARD_DEVIATION * random.nextNormal() - LOG_ODDS_STANDARD_DEVIATION ** 2 / 2,
  );
  const odds = 1 + (meanOdds - 1) * unitMeanFactor;
  return (stakeYen * Math.ceil(odds * 10)) / 10;
}

function generateTicket(random: Random, hitRateFactor: number): BetDetails {
  const betType = random.pickElement(WEIGHTED_BET_TYPES);
  const profile = PROFILES[betType];
  const rules = TICKET_RULES[betType];
  const selection =
    rules && random.nextBoolean(SELECTION_PROBABILITY) ? generateSelection(random, rules) : null;
  const minStakeYen = STAKE_LIMITS.min * (selection ? countCombinations(selection, betType) : 1);
  const stakeYen = minStakeYen * Math.ceil(random.pickElement(TARGET_STAKES_YEN) / minStakeYen);
  const isHit = random.nextBoolean(profile.hitProbability * hitRateFactor);
  return {
    betType,
    stakeYen,
    refundYen: 0,
    isPending: false,
    selection,
    payoutYen: isHit ? generatePayout(random, stakeYen, profile) : 0,
    note: random.nextBoolean(NOTE_PROBABILITY) ? random.pickElement(NOTES) : '',
  };
}

/** Returns ticketCount tickets, in one group for each race. */
export function generateTicketGroups(
  random: Random,
  ticketCount: number,
  hitRateFactor: number,
): BetDetails[][] {
  const groups: BetDetails[][] = [];
  let remainingCount = ticketCount;
  while (remainingCount > 0) {
    const groupSize = Math.min(random.nextInteger(1, MAX_TICKETS_PER_RACE), remainingCount);
    groups.push(Array.from({ length: groupSize }, () => generateTicket(random, hitRateFactor)));
    remainingCount -= groupSize;
  }
  return groups;
}
