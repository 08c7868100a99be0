import { createCsv, JRA_HEADER } from '@test/csv/csvPipeline';

import { defineScenario } from '../defineScenario';
import { EMPTY_ACCOUNT, LOGGED_BETS } from '../importSamples';
import { type Files, openQuestions, pickFiles } from '../importSteps';

function createJraFile(...rows: string[]): Files {
  const lines = rows.map((row) => `20261227,0001,01,中山,日,${row}`);
  return { '20261227_tohyo.csv': [JRA_HEADER, ...lines].join('\n') };
}

defineScenario(
  'import-race-confirmation',
  { ...EMPTY_ACCOUNT, now: '2027-01-11T18:00:00+09:00' },
  async (context) => {
    const createRow = (date: string, course: string) => (raceNumber: number) =>
      `${date},${course},${raceNumber},win,500,0,`;
    const rows = [
      ...[1, 5, 9, 10, 11, 12].map(createRow('2027-01-10', '中山')),
      ...[4, 7].map(createRow('2027-01-11', '京都')),
    ];
    await pickFiles(context, { 'january.csv': createCsv(...rows) });
    await context.app.waitForText(context.t('csv.races.title'));
  },
);

defineScenario(
  'import-race-merge',
  { bets: [{ race: { date: '2027-01-10', raceNumber: 11 } }], now: '2027-01-10T18:00:00+09:00' },
  async (context) => {
    const rows = ['2027-01-10,中山,10,win,500,0,', '2027-01-10,中山,11,trio,600,0,'];
    await pickFiles(context, { 'january.csv': createCsv(...rows) });
    await context.app.waitForText(context.t('csv.races.title'));
  },
);

defineScenario(
  'import-matches',
  {
    bets: [
      { race: { raceNumber: 9 }, betType: 'place', stakeYen: 2000, isPending: true },
      { betType: 'quinella', stakeYen: 1500, isPending: true, note: 'Inside draw' },
      { race: { raceNumber: 1 }, stakeYen: 500 },
    ],
  },
  (context) =>
    openQuestions(
      context,
      createJraFile(
        '1,単勝,02,500,―,―,0,0',
        '9,複勝,05,2000,的中05,170,3400,0',
        '11,馬連,03―07,500,的中03―07,1240,6200,0',
        '11,馬連,03―09,500,―,―,0,0',
        '11,馬連,03―12,500,―,―,0,0',
      ),
      2,
    ),
);

defineScenario('import-match-payout', { bets: [{ payoutYen: 2500 }] }, (context) =>
  openQuestions(context, createJraFile('11,単勝,05,1000,的中05,2500,25000,0'), 1),
);

defineScenario('import-match-winner', { bets: [{ payoutYen: 2500 }] }, (context) =>
  openQuestions(context, createJraFile('11,単勝,09,1000,―,―,0,0'), 1),
);

defineScenario(
  'import-match-unnumbered',
  { bets: [{ race: { raceNumber: null, name: '2歳未勝利' }, stakeYen: 500, payoutYen: 1900 }] },
  (context) => openQuestions(context, createJraFile('1,単勝,05,500,的中05,380,1900,0'), 1),
);

defineScenario('import-match-file-total', LOGGED_BETS, (context) =>
  openQuestions(context, { 'totals.csv': '日付,購入額,払戻額\n2026/12/27,2600,900' }, 1),
);

defineScenario(
  'import-match-combinations',
  {
    bets: [
      {
        betType: 'quinella',
        stakeYen: 900,
        isPending: true,
        selection: { method: 'wheel', keys: [3], keyPositions: [1], partners: [7, 9, 12] },
      },
    ],
  },
  (context) =>
    openQuestions(
      context,
      createJraFile(
        '11,馬連,03―07,300,的中03―07,1240,3720,0',
        '11,馬連,03―09,300,―,―,0,0',
        '11,馬連,03―12,300,―,―,0,0',
      ),
      1,
    ),
);

defineScenario('import-match-earlier-file', EMPTY_ACCOUNT, (context) => {
  const rows = [3, 5, 7, 9, 11, 13].map((horse) => `11,単勝,${horse},500,―,―,0,0`);
  const totals = { 'totals.csv': '日付,購入額,払戻額\n2026/12/27,3000,0' };
  return openQuestions(context, { ...createJraFile(...rows), ...totals }, 1);
});
