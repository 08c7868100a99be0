import { readSample } from '@test/csv/csvPipeline';

import type { LaunchOptions } from '../../e2e/support/appDriver';

export const EMPTY_ACCOUNT = { bets: [] };
export const JRA_SUNDAY = { '20261227_tohyo.csv': readSample('jra-sunday.csv') };
export const WORKBOOK = Buffer.from('504b03041400', 'hex');

/** Bets of jra-sunday.csv as they were logged before the races, and a paper ticket. */
export const LOGGED_BETS = {
  bets: [
    { betType: 'trio', stakeYen: 500, isPending: true },
    {
      race: { courseId: 'hanshin', raceNumber: 7 },
      betType: 'win',
      stakeYen: 700,
      isPending: true,
    },
    {
      race: { courseId: 'hanshin', raceNumber: 7 },
      betType: 'quinella_place',
      stakeYen: 600,
      payoutYen: 900,
    },
    { race: { raceNumber: 12 }, betType: 'exacta', stakeYen: 800, note: 'At the course' },
  ],
} satisfies LaunchOptions;
