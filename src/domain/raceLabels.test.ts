import { createTestRaceDetails } from '@test/database/testDatabase';

import { formatRaceLabel } from './raceLabels';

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
