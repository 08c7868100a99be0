import { listMasterRaces } from './masterData';
import {
  completeRaceDetails,
  createRaceReference,
  findSameRace,
  getTypedName,
  parseRaceNumber,
} from './raceIdentity';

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

describe('parseRaceNumber', () => {
  it.each([
    ['1', 1],
    ['12', 12],
    ['05', 5],
    ['11R', 11],
    [' 11 r ', 11],
    ['５Ｒ', 5],
    ['中山11R', 11],
    ['Nakayama 11R', 11],
    ['R11', 11],
    ['Race 11', 11],
    ['第11レース', 11],
  ])('reads "%s" as %i', (text, expected) => {
    expect(parseRaceNumber(text)).toBe(expected);
  });

  it.each(['', 'R', '0', '13R', '111', '-1', '1.5', 'G1', 'WIN5', '3歳未勝利', 'Ascot 3R'])(
    'returns null for "%s"',
    (text) => {
      expect(parseRaceNumber(text)).toBeNull();
    },
  );
});

describe('createRaceReference', () => {
  it('names a race that has only a number in each language', () => {
    expect(createReference(9, '').name).toEqual({ en: 'Nakayama 9R', ja: '中山9R' });
  });

  it('keeps a typed name in both languages', () => {
    expect(createReference(9, '冬至特別').name).toEqual({ en: '冬至特別', ja: '冬至特別' });
  });

  it.each(['9R', '中山9R', 'Nakayama 9R'])('reads the typed name "%s" as a number', (typedName) => {
    expect(createReference(null, typedName)).toMatchObject({
      raceNumber: 9,
      name: { en: 'Nakayama 9R', ja: '中山9R' },
    });
  });
});

describe('getTypedName', () => {
  it('returns the name that the user typed', () => {
    expect(getTypedName(createReference(9, '冬至特別'))).toBe('冬至特別');
  });

  it('returns an empty string for a generated name', () => {
    expect(getTypedName(createReference(9, ''))).toBe('');
  });
});

describe('findSameRace', () => {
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
      expect(findSameRace(createReference(10, '有馬記念'), masterRaces)).toBeNull();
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
      expect(findSameRace(createReference(null, typedName), masterRaces).id).toBe(
        '2026-arima-kinen',
      );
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
});

describe('completeRaceDetails', () => {
  const details = {
    ...createReference(9, '冬至特別'),
    grade: 'G3',
    surface: 'turf',
    distanceM: 1600,
  };
  const unknownFields = { grade: null, surface: null, distanceM: null };

  it('fills in the unknown fields', () => {
    const race = { ...createReference(null, '冬至特別'), ...unknownFields };

    expect(completeRaceDetails(race, details)).toMatchObject({
      raceNumber: 9,
      grade: 'G3',
      surface: 'turf',
      distanceM: 1600,
    });
  });

  it('replaces a generated name with a typed one', () => {
    const race = { ...createReference(9, ''), ...unknownFields };

    expect(completeRaceDetails(race, details).name.ja).toBe('冬至特別');
  });

  it('keeps the known fields', () => {
    const race = { ...createReference(9, 'Toji'), grade: 'G2', surface: 'dirt', distanceM: 1200 };

    expect(completeRaceDetails(race, details)).toEqual(race);
  });
});
