import { previousSunday } from 'date-fns/previousSunday';

import { type IsoDate, toIsoDate, toLocalDate } from '@/domain/dates';
import { createCustomRace, OTHER_COURSE_ID } from '@/domain/race';
import { createRaceReference } from '@/domain/raceReference';
import type { StoredBet } from '@/domain/storedRecords';

import { createRandom } from './random';
import { generateSampleHistory, type SampleHistory } from './sampleHistory';

export const DEMO_BUDGET_YEN = 80_000;

/** The seed gives two years with a few profitable months and a loss overall. */
const DEMO_OPTIONS = {
  seed: 21,
  betCount: 1200,
  dayCount: 730,
  courseIds: ['tokyo', 'nakayama', 'kyoto', 'hanshin', 'chukyo', 'oi'],
  hitRateFactor: 1.1,
};
const PENDING_BET_COUNT = 4;
/** Counted from the latest bet, so that the refund is on the first page of Bets. */
const REFUNDED_BET_OFFSET = 8;

function overrideResult(bet: StoredBet, offset: number): StoredBet {
  if (offset < PENDING_BET_COUNT) {
    return { ...bet, payoutYen: 0, isPending: true };
  }
  return offset === REFUNDED_BET_OFFSET
    ? { ...bet, stakeYen: 0, refundYen: bet.stakeYen, payoutYen: 0 }
    : bet;
}

/** Returns the demo account's history: mostly ordinary races, a refund, a WIN5 and pending bets. */
export function generateDemoHistory(today: IsoDate): SampleHistory {
  const { customRaces, bets } = generateSampleHistory({ ...DEMO_OPTIONS, today });
  const random = createRandom(-DEMO_OPTIONS.seed);
  const win5Race = createCustomRace(
    random.nextUuid(),
    createRaceReference({
      date: toIsoDate(previousSunday(toLocalDate(today))),
      courseId: OTHER_COURSE_ID,
      raceNumber: null,
      typedName: '',
    }),
  );
  const win5Bet: StoredBet = {
    id: random.nextUuid(),
    raceId: win5Race.id,
    betType: 'win5',
    stakeYen: 2400,
    refundYen: 0,
    payoutYen: 0,
    isPending: false,
    selection: { method: 'text', text: '3,7 / 5 / 2,9,11 / 4,8 / 1,6' },
    note: '',
  };
  return {
    customRaces: [...customRaces, win5Race],
    bets: [win5Bet, ...bets.map((bet, index) => overrideResult(bet, bets.length - 1 - index))],
  };
}
