import { readSelection } from '@/domain/selection/parseSelection';
import {
  addTestBet,
  addTestRace,
  createTestDatabase,
  listAllBets,
} from '@test/database/testDatabase';

let database;
let labelsByBetId;

beforeEach(async () => {
  database = await createTestDatabase();
  labelsByBetId = new Map();
});
afterEach(() => database.close());

/** The label is not stored in the database, so that no search matches it. */
async function addLabelledBet(label, options) {
  labelsByBetId.set(await addTestBet(database, options), label);
}

async function searchLabels(searchText, filter = {}) {
  const bets = await listAllBets(database, { ...filter, searchText });
  return bets.map((bet) => labelsByBetId.get(bet.id)).sort();
}

describe('races', () => {
  const MASTER_RACE_IDS = {
    ajcc: '2026-american-jockey-club-cup',
    autumn: '2026-tenno-sho-autumn',
    daishoten: '2026-tokyo-daishoten',
    hopeful: '2026-hopeful-stakes',
    japanCup: '2026-japan-cup',
    nhk: '2026-nhk-mile-cup',
    spring: '2026-tenno-sho-spring',
  };
  const CUSTOM_RACES = {
    nakayama2: { raceNumber: 2, name: '2歳未勝利' },
    oi12: { courseId: 'oi', raceNumber: 12 },
  };

  beforeEach(async () => {
    for (const [label, raceId] of Object.entries(MASTER_RACE_IDS)) {
      await addLabelledBet(label, { raceId });
    }
    for (const [label, options] of Object.entries(CUSTOM_RACES)) {
      await addLabelledBet(label, { raceId: (await addTestRace(database, options)).id });
    }
  });

  it.each(['mile', 'MILE CUP', 'マイル', 'ﾏｲﾙ', 'まいる', 'ｎｈｋ', ' nhk '])(
    'finds the NHK Mile Cup by "%s"',
    async (searchText) => {
      expect(await searchLabels(searchText)).toEqual(['nhk']);
    },
  );

  it.each([
    ['ホープフルS', ['hopeful']],
    ['ほーぷふるs', ['hopeful']],
    ['天皇賞秋', ['autumn']],
    ['天皇賞', ['autumn', 'spring']],
    ['JC', ['japanCup']],
    ['AJC', ['ajcc']],
    ['2歳未勝利', ['nakayama2']],
    ['中山', ['ajcc', 'hopeful', 'nakayama2']],
    ['nakay', ['ajcc', 'hopeful', 'nakayama2']],
    ['府中', ['autumn', 'japanCup', 'nhk']],
    ['Tokyo Daishoten', ['daishoten']],
    ['G2', ['ajcc']],
    ['ＧⅡ', ['ajcc']],
    ['重賞 中山', ['ajcc', 'hopeful']],
    ['2R', ['nakayama2']],
    ['第2レース', ['nakayama2']],
    ['2れーす', ['nakayama2']],
    ['11R 中山', ['ajcc', 'hopeful']],
    ['大井 12R', ['oi12']],
    ['大井１２Ｒ', ['oi12']],
    ['大井 2R', []],
  ])('"%s" finds %j', async (searchText, expected) => {
    expect(await searchLabels(searchText)).toEqual(expected);
  });

  it('stays within dateRange', async () => {
    const dateRange = { startDate: '2026-12-26', endDate: '2026-12-26' };

    expect(await searchLabels('中山', { dateRange })).toEqual(['hopeful']);
  });

  it('does not override the other fields', async () => {
    expect(await searchLabels('hopeful', { betType: 'trio' })).toEqual([]);
  });

  it('matches every bet when it is blank', async () => {
    expect(await searchLabels('　')).toHaveLength(9);
  });
});

describe('selections', () => {
  const TICKETS = {
    box: ['trio', 'BOX 1,4,9'],
    exacta37: ['exacta', '3→7'],
    exacta73: ['exacta', '7→3'],
    list: ['quinella_place', '3-5, 7-9'],
    quinella: ['quinella', '7-3'],
    thirteen: ['quinella', '13-17'],
    wheel: ['quinella', '4-1,8,10'],
    win5: ['win5', '2-2-6-6-11'],
  };

  beforeEach(async () => {
    for (const [label, [betType, text]] of Object.entries(TICKETS)) {
      await addLabelledBet(label, { betType, selection: readSelection(text, betType) });
    }
  });

  it.each(['3-7', '３－７', '3=7', '3 - 7', '3ー7', '03―07'])('reads "%s" as 3-7', async (text) => {
    expect(await searchLabels(text)).toEqual(['exacta37', 'quinella']);
  });

  it.each([
    ['7→3', ['exacta73', 'quinella']],
    ['1-4', ['box', 'wheel']],
    ['4-1,8,10', ['wheel']],
    ['3-5, 7-9', ['list']],
    ['BOX 1,4,9', ['box']],
    ['1.4.9ボックス', ['box']],
    ['ボックス', ['box']],
    ['ぼっくす', ['box']],
    ['流し', ['wheel']],
    ['ナガシ', ['wheel']],
    ['わいど', ['list']],
    ['馬連3-7', ['quinella']],
    ['3連複', ['box']],
    ['7', ['exacta37', 'exacta73', 'list', 'quinella']],
    ['2-2-6', ['win5']],
  ])('"%s" finds %j', async (searchText, expected) => {
    expect(await searchLabels(searchText)).toEqual(expected);
  });
});

it.each([
  ['paddock', 'Good in the Paddock'],
  ['paddock good', 'Good in the Paddock'],
  ['box', '馬連ＢＯＸ'],
  ['どうでゅーす', 'ドウデュース'],
  ['どうでゅーす', 'ﾄﾞｳﾃﾞｭｰｽ'],
  ['ドウデュース', 'どうでゅーす'],
  ['どうでゅーすから', '本命ドウデュースから'],
  ['３－７', '3-7-12'],
  ['5.2', 'odds 5.2'],
  ['%', '100% sure'],
  ['_', 'tip_sheet'],
  ['*', '3* pick'],
  ['?', 'why?'],
  ['[o]', 'marked [o]'],
  ["'", "Ken's tip"],
  ['\\', '\\500'],
])('"%s" finds only the note "%s"', async (searchText, note) => {
  await addLabelledBet('expected', { note });
  await addLabelledBet('other', { note: 'other' });

  expect(await searchLabels(searchText)).toEqual(['expected']);
});

it('does not match a kana with its voiced form', async () => {
  await addLabelledBet('voiced', { note: 'ドウデュース' });

  expect(await searchLabels('とうてゅーす')).toEqual([]);
});

it('finds the hiragana name of a custom race by katakana', async () => {
  const race = await addTestRace(database, { name: 'ひいらぎ賞' });
  await addLabelledBet('expected', { raceId: race.id });

  expect(await searchLabels('ヒイラギ')).toEqual(['expected']);
});

it.each(['ばんえい', 'バンエイ'])('finds Obihiro by its alias "%s"', async (searchText) => {
  const race = await addTestRace(database, { courseId: 'obihiro' });
  await addLabelledBet('expected', { raceId: race.id });

  expect(await searchLabels(searchText)).toEqual(['expected']);
});
