import { listMasterRaces } from './masterData';
import { createNumberedRace } from './raceCompletion';
import { findSameRace } from './raceIdentity';
import { createRaceReference } from './raceReference';

const masterRaces = listMasterRaces();

function createReference(raceNumber, typedName, overrides = {}) {
  return createRaceReference({
    date: '2026-12-27',
    courseId: 'nakayama',
    raceNumber,
    typedName,
    ...overrides,
  });
}

it.each([{ date: '2026-12-26' }, { courseId: 'hanshin' }])(
  'does not match a race when the reference has %j',
  (overrides) => {
    const race = createReference(9, '冬至特別');

    expect(findSameRace(createReference(9, '冬至特別', overrides), [race])).toBeNull();
  },
);

describe('when both races have a number', () => {
  it('matches an equal number with another name', () => {
    expect(findSameRace(createReference(11, 'Main'), masterRaces).id).toBe('2026-arima-kinen');
  });

  it('does not match an equal name with another number', () => {
    expect(
      findSameRace(createReference(10, '冬至特別'), [createReference(9, '冬至特別')]),
    ).toBeNull();
  });

  it("prefers a master race's name to the number", () => {
    const races = [createReference(10, ''), ...masterRaces];

    expect(findSameRace(createReference(10, '有馬記念'), races).id).toBe('2026-arima-kinen');
  });
});

describe('on the overseas course', () => {
  const overseas = { courseId: 'overseas' };
  const race = createReference(8, 'シャティン（香港）', overseas);

  it('matches an equal number and name', () => {
    expect(findSameRace(createReference(8, 'シャティン(香港)', overseas), [race])).toBe(race);
  });

  it('does not match an equal number with another name', () => {
    expect(findSameRace(createReference(8, 'メイダン(UAE)', overseas), [race])).toBeNull();
  });

  it('does not match an equal name with another number', () => {
    expect(findSameRace(createReference(5, 'シャティン（香港）', overseas), [race])).toBeNull();
  });
});

describe('when a number is missing', () => {
  it.each([
    ['in Japanese', '有馬記念'],
    ['in English', 'Arima Kinen'],
    ['by alias', '有馬記念（グランプリ）'],
    ['in another case', 'ARIMA KINEN'],
    ['in full width', 'Ａｒｉｍａ　Ｋｉｎｅｎ'],
    ['with other spaces', ' 有馬 記念 '],
    ['with a Japanese edition prefix', '第７１回 有馬記念'],
    ['with an English edition prefix', 'The 71st Arima Kinen'],
    ['with a Roman grade suffix', '有馬記念(GⅠ)'],
    ['with a bare grade suffix', '有馬記念G1'],
    ['with a prefix and a suffix', '第71回有馬記念（ＧⅠ）'],
  ])('matches the name %s', (_description, typedName) => {
    expect(findSameRace(createReference(null, typedName), masterRaces).id).toBe('2026-arima-kinen');
  });

  it.each(['記念', 'Arima', '有馬記念トライアル'])('does not match "%s" by substring', (name) => {
    expect(findSameRace(createReference(null, name), masterRaces)).toBeNull();
  });

  it('matches a custom race by the alias of a master name', () => {
    const race = createReference(null, 'Japan Cup');

    expect(findSameRace(createReference(null, 'ｼﾞｬﾊﾟﾝC'), [race])).toBe(race);
  });

  it('matches a numbered reference to an unnumbered race of that name', () => {
    const race = createReference(null, '冬至特別');

    expect(findSameRace(createReference(9, '冬至特別'), [race])).toBe(race);
  });

  it('does not match a number alone to an unnumbered race', () => {
    expect(findSameRace(createReference(9, ''), [createReference(null, '冬至特別')])).toBeNull();
  });

  it('prefers an equal number to an equal name', () => {
    const races = [createReference(null, '冬至特別'), createReference(9, '')];

    expect(findSameRace(createReference(9, '冬至特別'), races)).toBe(races[1]);
  });

  it('tells apart names that are only a grade', () => {
    expect(findSameRace(createReference(null, 'G1'), [createReference(null, 'G2')])).toBeNull();
  });

  it('does not take the end of a word for a grade suffix', () => {
    const race = createReference(null, 'Akagi');

    expect(findSameRace(createReference(null, 'Aka'), [race])).toBeNull();
  });
});

describe('when a name fits several numbered races', () => {
  const numberedRaces = [createReference(3, '3歳未勝利'), createReference(4, '3歳未勝利')];
  const unnumberedRace = createReference(null, '3歳未勝利');
  const allRaces = [...numberedRaces, unnumberedRace];

  it('matches none of them by name', () => {
    expect(findSameRace(createReference(null, '3歳未勝利'), numberedRaces)).toBeNull();
  });

  it('matches the unnumbered race of that name', () => {
    expect(findSameRace(createReference(null, '3歳未勝利'), allRaces)).toBe(unnumberedRace);
  });

  it('does not match a further number to the unnumbered race', () => {
    expect(findSameRace(createReference(5, '3歳未勝利'), allRaces)).toBeNull();
  });
});

describe('with a surface and distance', () => {
  const dirtRace = { ...createReference(null, '3歳未勝利'), surface: 'dirt', distanceM: 1200 };

  it.each([{ surface: 'turf' }, { distanceM: 2400 }])('does not match a name with %j', (fields) => {
    expect(findSameRace({ ...dirtRace, ...fields }, [dirtRace])).toBeNull();
  });

  it('matches a name that has neither', () => {
    expect(findSameRace(createReference(null, '3歳未勝利'), [dirtRace])).toBe(dirtRace);
  });

  it('matches the whole day to a race that has its English name as a typed name', () => {
    const wholeDay = createReference(null, '');
    const race = { ...wholeDay, name: { en: 'Whole day', ja: 'Whole day' }, nameSource: 'user' };

    expect(findSameRace(wholeDay, [race])).toBe(race);
  });

  it('does not match the whole day to one that has a distance', () => {
    const wholeDay = createReference(null, '');

    expect(findSameRace(wholeDay, [{ ...wholeDay, distanceM: 1200 }])).toBeNull();
  });
});

describe('at a meeting with a card', () => {
  const firstRace = createNumberedRace(createReference(1, ''));

  it('matches a name to the number that it has on the card', () => {
    const race = createReference(10, '');

    expect(findSameRace(createReference(null, 'フェアウェルS'), [race])).toBe(race);
  });

  it('does not match a name that several races of the card share', () => {
    expect(findSameRace(createReference(null, '2歳未勝利'), [firstRace])).toBeNull();
  });

  it('does not match a race of the card to an unnumbered race of its name', () => {
    expect(findSameRace(firstRace, [createReference(null, '2歳未勝利')])).toBeNull();
  });
});

describe('a postponed race', () => {
  const arimaKinen = masterRaces.find((race) => race.id === '2026-arima-kinen');
  const race = { ...arimaKinen, date: '2026-12-29', scheduledDate: '2026-12-27' };

  it.each([
    [null, '有馬記念'],
    [11, ''],
  ])('matches the number %s and name "%s" on its scheduled date', (raceNumber, name) => {
    expect(findSameRace(createReference(raceNumber, name), [race])).toBe(race);
  });

  it('does not match the race that took its number on the card of that date', () => {
    const cardRace = createNumberedRace(createReference(10, ''));

    expect(findSameRace(cardRace, [{ ...race, raceNumber: 10 }])).toBeNull();
  });
});
