import { randomUUID } from 'node:crypto';

import type { BetDetails } from '@/domain/bet';
import { createCustomRace, type Race } from '@/domain/race';
import type { SampleHistory } from '@dev/sampleHistory/sampleHistory';
import {
  createTestBetDetails,
  createTestRaceDetails,
  DEFAULT_RACE_ID,
  type TestRaceOptions,
} from '@test/database/testDatabase';

/** By default, a lost ¥1,000 win bet on the 2026 Arima Kinen. */
export interface ExplicitBet extends Partial<BetDetails> {
  /** A master race's id, or a custom race. Bets with equal custom races share one. */
  race?: string | TestRaceOptions;
}

export function createExplicitHistory(explicitBets: ExplicitBet[]): SampleHistory {
  const customRaces = new Map<string, Race>();

  function getRaceId(race: ExplicitBet['race'] = DEFAULT_RACE_ID): string {
    if (typeof race === 'string') {
      return race;
    }
    const details = createTestRaceDetails(race);
    const key = JSON.stringify(details);
    const customRace = customRaces.get(key) ?? createCustomRace(randomUUID(), details);
    customRaces.set(key, customRace);
    return customRace.id;
  }

  const bets = explicitBets.map(({ race, ...details }) => ({
    id: randomUUID(),
    raceId: getRaceId(race),
    ...createTestBetDetails(details),
  }));
  return { customRaces: [...customRaces.values()], bets };
}
