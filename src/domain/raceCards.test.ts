import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { getRacecourse, listMasterRaces } from './masterData';
import { RACE_CLASSES, SURFACES } from './race';
import {
  findCardRace,
  FIXTURE_YEAR,
  listCardRaces,
  listMeetingCourseIds,
  RACE_CARD_YEARS,
} from './raceCards';

describe('findCardRace', () => {
  it('reads a named race', () => {
    expect(findCardRace('2026-12-27', 'nakayama', 10)).toEqual({
      date: '2026-12-27',
      courseId: 'nakayama',
      raceNumber: 10,
      name: { en: 'Nakayama 10R', ja: 'フェアウェルステークス' },
      nameSource: 'card',
      grade: null,
      raceClass: 'class_3',
      surface: 'dirt',
      distanceM: 1200,
    });
  });

  it.each([
    ['2026-12-27', 'nakayama', 1, '2歳未勝利'],
    ['2026-12-27', 'nakayama', 7, '3歳以上1勝クラス'],
    ['2026-12-27', 'hanshin', 5, '障害3歳以上未勝利'],
    ['2016-01-05', 'kyoto', 4, '4歳以上500万下'],
  ])('names the unnamed race of %s at %s %iR by age and class', (date, courseId, number, name) => {
    expect(findCardRace(date, courseId, number).name.ja).toBe(name);
  });

  it.each([
    ['a master race', '2026-12-27', 11],
    ['a fixture', '2027-01-09', 1],
    ['a year that is not bundled', '2015-12-27', 1],
  ])('returns null for %s', (_description, date, raceNumber) => {
    expect(findCardRace(date, 'nakayama', raceNumber)).toBeNull();
  });
});

it.each([
  ['2026-12-27', ['nakayama', 'hanshin']],
  ['2027-01-09', ['nakayama', 'kyoto']],
  ['2026-12-25', []],
])('lists the meetings of %s', (date, expected) => {
  expect(listMeetingCourseIds(date)).toEqual(expected);
});

describe('the assets', () => {
  const directory = path.join(__dirname, '../../assets/race-cards');
  const fileNames = readdirSync(directory);
  const meetings = fileNames
    .flatMap((fileName) =>
      Object.keys(JSON.parse(readFileSync(path.join(directory, fileName), 'utf8'))),
    )
    .map((key) => key.split(' '))
    .map(([date, courseId]) => ({ date, courseId, races: listCardRaces(date, courseId) }));
  const cardRaces = meetings.flatMap((meeting) => meeting.races);
  const getRaceKey = ({ date, courseId, raceNumber }) => `${date} ${courseId} ${raceNumber}`;

  it('hold 36,594 races at 3,170 meetings, and 298 fixtures', () => {
    const cardCount = meetings.filter((meeting) => meeting.races.length > 0).length;

    expect([cardRaces.length, cardCount, meetings.length - cardCount]).toEqual([36_594, 3170, 298]);
  });

  it('cover the years that the app states', () => {
    expect([cardRaces[0].date, cardRaces.at(-1).date, meetings.at(-1).date]).toEqual(
      [RACE_CARD_YEARS.firstYear, RACE_CARD_YEARS.lastYear, FIXTURE_YEAR].map((year) =>
        expect.stringMatching(`^${year}-`),
      ),
    );
  });

  it('are all reachable by date', () => {
    expect(
      meetings.filter(({ date, courseId }) => !listMeetingCourseIds(date).includes(courseId)),
    ).toEqual([]);
  });

  it('name only JRA courses', () => {
    const organisers = new Set(meetings.map(({ courseId }) => getRacecourse(courseId).organiser));

    expect([...organisers]).toEqual(['central']);
  });

  it.each([
    ['number', (race) => race.raceNumber >= 1 && race.raceNumber <= 12],
    ['class', (race) => RACE_CLASSES.includes(race.raceClass)],
    ['surface', (race) => SURFACES.includes(race.surface)],
    ['distance', (race) => race.distanceM >= 1000 && race.distanceM <= 5000],
    ['name', (race) => race.name.ja.length >= 2 && race.name.ja.length <= 100],
  ])('give every race a valid %s', (_field, isValid) => {
    expect(cardRaces.filter((race) => !isValid(race))).toEqual([]);
  });

  it('use each number of a meeting once, master races included', () => {
    const masterRaces = listMasterRaces().filter((race) => race.raceNumber !== null);
    const raceKeys = [...cardRaces, ...masterRaces].map(getRaceKey);

    expect(new Set(raceKeys).size).toBe(raceKeys.length);
  });

  it('have a meeting for every JRA master race of their years', () => {
    const masterRaces = listMasterRaces().filter(
      ({ date, courseId }) => date >= '2016' && getRacecourse(courseId).organiser === 'central',
    );

    expect(
      masterRaces.filter(({ date, courseId }) => !listMeetingCourseIds(date).includes(courseId)),
    ).toEqual([]);
  });
});
