import { BET_TYPES, STANDARD_BET_TYPES } from '@/domain/bet';
import { shiftDate } from '@/domain/dates';
import { RACECOURSES } from '@/domain/masterData';

import { readChartSample } from '../../e2e/support/chartSamples';
import type { ExplicitBet } from '../../e2e/support/explicitHistory';

const DISTANCES_M = [1200, 1800, 1400, 2400, 2000];

/** Returns betCount bets with varied results, on one race a day at each course in turn. */
function createVariedBets(betCount: number, courseCount: number): ExplicitBet[] {
  return Array.from({ length: betCount }, (_, index) => {
    const courseIndex = index % courseCount;
    const stakeYen = 100 * Math.ceil((10 + ((index * 7) % 31)) / (1 + courseIndex / 3));
    const oddsInTenths = index % 3 === 0 ? 5 + ((courseIndex * 17) % 38) : 0;
    return {
      race: {
        date: shiftDate('2026-12-26', -index),
        courseId: RACECOURSES[courseIndex]?.id,
        raceNumber: 1 + (index % 7),
        surface: index % 4 === 0 ? 'turf' : 'dirt',
        distanceM: DISTANCES_M[index % DISTANCES_M.length],
      },
      betType: BET_TYPES[index % BET_TYPES.length],
      stakeYen,
      payoutYen: (stakeYen * oddsInTenths) / 10,
    };
  });
}

const ORDINARY_BETS = createVariedBets(72, 4);

/** The histories that every chart must look right with. */
export const CHART_HISTORIES = {
  'one-bet': [{ payoutYen: 2500 }],
  'two-years': readChartSample('two-years'),
  'only-losses': createVariedBets(72, 6).map((bet) => ({ ...bet, payoutYen: 0 })),
  'huge-payout': [...ORDINARY_BETS, { betType: 'trifecta', stakeYen: 100, payoutYen: 5_000_000 }],
  'largest-amounts': [
    { race: '2026-february-stakes', stakeYen: 10_000_000 },
    {
      race: '2026-keisei-hai-autumn-handicap',
      betType: 'bracket_quinella',
      stakeYen: 100,
      payoutYen: 1_000_000_000,
    },
  ],
} satisfies Record<string, ExplicitBet[]>;

export const ALL_COURSE_BETS = createVariedBets(312, RACECOURSES.length);

export const BETS_WITHOUT_DISTANCE: ExplicitBet[] = [3, 5].map((raceNumber) => ({
  race: { raceNumber, surface: null, distanceM: null },
}));

export const BETS_WITH_EXCLUSIONS: ExplicitBet[] = [
  ...createVariedBets(8, 2),
  ...BETS_WITHOUT_DISTANCE,
  { race: { raceNumber: 4, surface: 'jump', distanceM: 2880 }, payoutYen: 3400 },
  {
    race: { courseId: 'other', raceNumber: null, surface: null, distanceM: null },
    betType: 'win5',
  },
];

export const BETS_WITH_WHOLE_DAYS: ExplicitBet[] = [
  ...['2026-11-28', '2026-11-29'].map((date) => ({
    race: { date, raceNumber: null, surface: null, distanceM: null },
    stakeYen: 12_000,
    payoutYen: 8400,
  })),
  ...createVariedBets(24, 2),
];

/** Eight bet types that returned 45% to 73%. */
export const LOW_RATE_BETS: ExplicitBet[] = STANDARD_BET_TYPES.flatMap((betType, index) => [
  { betType, payoutYen: 1800 + ((index * 5) % 8) * 160 },
  { betType, stakeYen: 1500 },
  { betType, stakeYen: 1500 },
]);
