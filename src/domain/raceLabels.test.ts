import { createTestRaceDetails } from '@test/database/testDatabase';

import { formatRaceLabel, getBetsTitle } from './raceLabels';

it.each([
  [{}, 'en', 'Nakayama 9R'],
  [{}, 'ja', '中山9R'],
  [{ name: '3歳未勝利' }, 'ja', '中山9R 3歳未勝利'],
  [{ name: 'Farewell', raceNumber: null }, 'en', 'Nakayama Farewell'],
  [{ raceNumber: null }, 'en', 'Nakayama Whole day'],
  [{ raceNumber: null, courseId: 'other' }, 'en', 'Whole day'],
])('names the race %j in %s as %s', (fields, language, expected) => {
  expect(formatRaceLabel(createTestRaceDetails(fields), language)).toBe(expected);
});

it.each([
  [['win5'], null, 'WIN5'],
  [['win5', 'other'], null, 'Whole day'],
  [['win5'], 9, 'Nakayama 9R'],
])('heads the types %j on race number %s with %s', (betTypes, raceNumber, expected) => {
  const bets = betTypes.map((betType) => ({ betType }));

  expect(getBetsTitle(createTestRaceDetails({ raceNumber }), bets, 'en')).toBe(expected);
});
