import { findPossibleMasterRace, suggestRaceNumber } from './gradedNumbers';
import { listMasterRaces } from './masterData';

const masterRaces = listMasterRaces();

it.each([
  ['2027-meguro-kinen', 12],
  ['2007-japanese-derby', 10],
  ['2007-arima-kinen', 11],
  ['2006-arima-kinen', 11],
])('suggests for %s the number of the year before, else 11: %i', (raceId, expected) => {
  expect(suggestRaceNumber(masterRaces.find(({ id }) => id === raceId))).toBe(expected);
});

it.each([
  ['2027-02-21', 11, '2027-february-stakes'],
  ['2027-02-21', 3, undefined],
  ['2027-05-30', 11, '2027-japanese-derby'],
  ['2027-05-30', 12, '2027-meguro-kinen'],
  ['2026-02-22', 11, undefined],
])('finds that on %s Tokyo %iR may be %s', (date, raceNumber, expectedId) => {
  expect(findPossibleMasterRace({ date, courseId: 'tokyo', raceNumber }, masterRaces)?.id).toBe(
    expectedId,
  );
});
