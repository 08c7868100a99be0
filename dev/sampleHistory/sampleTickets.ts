import { type BetDetails, STANDARD_BET_TYPES } from '@/domain/bet';

import type { Random } from './random';

type BetType = (typeof STANDARD_BET_TYPES)[number];

interface BetTypeProfile {
  /** The relative frequency of the bet type. */
  weight: number;
  hitProbability: number;
  /** The expected payout for each yen of stake: JRA's payout rate. */
  payoutRate: number;
  /** The number of horses in one selection. */
  horseCount: number;
}

const PROFILES: Record<BetType, BetTypeProfile> = {
  win: { weight: 5, hitProbability: 0.22, payoutRate: 0.8, horseCount: 1 },
  place: { weight: 3, hitProbability: 0.45, payoutRate: 0.8, horseCount: 1 },
  bracket_quinella: { weight: 1, hitProbability: 0.2, payoutRate: 0.775, horseCount: 2 },
  quinella: { weight: 4, hitProbability: 0.17, payoutRate: 0.775, horseCount: 2 },
  quinella_place: { weight: 4, hitProbability: 0.3, payoutRate: 0.775, horseCount: 2 },
  exacta: { weight: 2, hitProbability: 0.12, payoutRate: 0.75, horseCount: 2 },
  trio: { weight: 4, hitProbability: 0.14, payoutRate: 0.75, horseCount: 3 },
  trifecta: { weight: 3, hitProbability: 0.07, payoutRate: 0.725, horseCount: 3 },
};

const WEIGHTED_BET_TYPES = STANDARD_BET_TYPES.flatMap((betType) =>
  Array<BetType>(PROFILES[betType].weight).fill(betType),
);
const STAKES_YEN = [300, 500, 500, 600, 1000, 1000, 1000, 1200, 1500, 2000, 2000, 3000, 5000];
const MAX_TICKETS_PER_RACE = 4;
const LOG_ODDS_STANDARD_DEVIATION = 0.7;
const NOTE_PROBABILITY = 0.25;
const FIELD_SIZE = 16;
const BRACKET_COUNT = 8;

/** Draws the payout of a hit. Its profit is log-normal, with the mean that yields payoutRate. */
function generatePayout(random: Random, stakeYen: number, profile: BetTypeProfile): number {
  const meanOdds = profile.payoutRate / profile.hitProbability;
  const unitMeanFactor = Math.exp(
    LOG_ODDS_STANDARD_DEVIATION * random.nextNormal() - LOG_ODDS_STANDARD_DEVIATION ** 2 / 2,
  );
  const odds = 1 + (meanOdds - 1) * unitMeanFactor;
  return (stakeYen * Math.ceil(odds * 10)) / 10;
}

/** Returns horse numbers as bettors write them: `7`, `3-7-12`, or `5→3` when the order matters. */
function generateSelection(random: Random, betType: BetType): string {
  const maxNumber = betType === 'bracket_quinella' ? BRACKET_COUNT : FIELD_SIZE;
  const numbers = new Set<number>();
  while (numbers.size < PROFILES[betType].horseCount) {
    numbers.add(random.nextInteger(1, maxNumber));
  }
  return betType === 'exacta' || betType === 'trifecta'
    ? [...numbers].join('→')
    : [...numbers].sort((left, right) => left - right).join('-');
}

function generateTicket(random: Random, hitRateFactor: number): BetDetails {
  const betType = random.pickElement(WEIGHTED_BET_TYPES);
  const profile = PROFILES[betType];
  const stakeYen = random.pickElement(STAKES_YEN);
  const isHit = random.nextBoolean(profile.hitProbability * hitRateFactor);
  return {
    betType,
    stakeYen,
    refundYen: 0,
    isPending: false,
    selection: null,
    payoutYen: isHit ? generatePayout(random, stakeYen, profile) : 0,
    note: random.nextBoolean(NOTE_PROBABILITY) ? generateSelection(random, betType) : '',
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
