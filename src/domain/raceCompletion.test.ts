import { createTestRaceDetails } from '@test/database/testDatabase';

import { completeFromRaceCard, completeRaceDetails, createNumberedRace } from './raceCompletion';

/** By default Nakayama 9R on 2026-12-27, with nothing else known. */
function createDetails(fields = {}) {
  return createTestRaceDetails({ surface: null, distanceM: null, ...fields });
}

describe('completeFromRaceCard', () => {
  it('fills the name, class, surface and distance of a numbered race', () => {
    expect(completeFromRaceCard(createDetails())).toMatchObject({
      name: { en: 'Nakayama 9R', ja: 'グッドラックハンデキャップ' },
      nameSource: 'card',
      raceClass: 'class_2',
      surface: 'turf',
      distanceM: 2500,
    });
  });

  it('never overwrites a value', () => {
    const details = createDetails({
      name: 'My race',
      raceClass: 'open',
      surface: 'dirt',
      distanceM: 1200,
    });

    expect(completeFromRaceCard(details)).toEqual(details);
  });

  it.each(['フェアウェルステークス', 'ﾌｪｱｳｪﾙS'])('gives the name %s its number', (name) => {
    expect(completeFromRaceCard(createDetails({ raceNumber: null, name })).raceNumber).toBe(10);
  });

  it('gives no number to a name that fits several races', () => {
    const details = createDetails({ raceNumber: null, name: '2歳未勝利' });

    expect(completeFromRaceCard(details)).toMatchObject({ raceNumber: null, distanceM: null });
  });

  it('tells races of one name apart by their conditions', () => {
    const details = createDetails({ raceNumber: null, name: '2歳未勝利', distanceM: 1800 });

    expect(completeFromRaceCard(details).raceNumber).toBe(2);
  });

  it('gives no number to a name whose distance differs from the card', () => {
    const details = createDetails({ raceNumber: null, name: 'フェアウェルS', distanceM: 1800 });

    expect(completeFromRaceCard(details).raceNumber).toBeNull();
  });

  it.each(['en', 'ja'])('restores the same race from its name in %s', (language) => {
    const race = createNumberedRace({ date: '2026-12-27', courseId: 'nakayama', raceNumber: 1 });

    expect(
      completeFromRaceCard(createDetails({ raceNumber: 1, name: race.name[language] })),
    ).toEqual(race);
  });

  it('marks a race as a jump race when only its distance is known', () => {
    const details = createDetails({ courseId: 'hanshin', raceNumber: 5, distanceM: 2970 });

    expect(completeFromRaceCard(details).surface).toBe('jump');
  });

  it.each([
    ['3歳未勝利', 'maiden'],
    ['メイクデビュー東京', 'newcomer'],
    ['４歳上１勝クラス', 'class_1'],
    ['3歳以上1000万下', 'class_2'],
    ['4歳以上1600万下', 'class_3'],
    ['障害3歳以上オープン', 'open'],
    ['オープン記念', null],
  ])('reads the class of %s with no card as %s', (name, expected) => {
    expect(completeFromRaceCard(createDetails({ date: '2027-01-09', name })).raceClass).toBe(
      expected,
    );
  });
});

describe('completeRaceDetails', () => {
  const details = createDetails({
    name: '冬至特別',
    grade: 'G3',
    surface: 'turf',
    distanceM: 1600,
  });

  it('fills in the unknown fields', () => {
    const race = createDetails({ raceNumber: null, name: '冬至特別' });

    expect(completeRaceDetails(race, details)).toEqual(details);
  });

  it.each([
    ['generated', createDetails()],
    ['card', completeFromRaceCard(createDetails())],
  ])('replaces a %s name with a typed one', (_nameSource, race) => {
    expect(completeRaceDetails(race, details).name.ja).toBe('冬至特別');
  });

  it('takes the class that a typed name states, as a restore would', () => {
    const namedRace = completeFromRaceCard(createDetails({ name: '3歳未勝利' }));

    expect(completeRaceDetails(completeFromRaceCard(createDetails()), namedRace).raceClass).toBe(
      'maiden',
    );
  });

  it('keeps the known fields', () => {
    const race = createDetails({ name: 'Toji', grade: 'G2', surface: 'dirt', distanceM: 1200 });

    expect(completeRaceDetails(race, details)).toEqual(race);
  });
});
