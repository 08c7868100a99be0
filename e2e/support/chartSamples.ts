import { readFileSync } from 'node:fs';
import path from 'node:path';

import Papa from 'papaparse';

import type { BetType } from '@/domain/bet';
import type { Surface } from '@/domain/race';

import type { ExplicitBet } from './explicitHistory';

const SAMPLE_DIRECTORY = path.join(__dirname, '../../test/fixtures/chart-samples');

interface SampleRow {
  date: string;
  course: string;
  bet_type: BetType;
  stake: number;
  payout: number;
  race_number: number;
  surface: Surface | null;
  distance_m: number | null;
}

/** Returns the bets of a history that is hard to draw. sampleName is its file name without `.csv`. */
export function readChartSample(sampleName: string): ExplicitBet[] {
  const text = readFileSync(path.join(SAMPLE_DIRECTORY, `${sampleName}.csv`), 'utf8');
  const { data } = Papa.parse<SampleRow>(text, {
    header: true,
    dynamicTyping: true,
    skipEmptyLines: true,
  });
  return data.map((row) => ({
    race: {
      date: row.date,
      courseId: row.course.toLowerCase(),
      raceNumber: row.race_number,
      surface: row.surface,
      distanceM: row.distance_m,
    },
    betType: row.bet_type,
    stakeYen: row.stake,
    payoutYen: row.payout,
  }));
}
