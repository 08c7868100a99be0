import { createCsv, JRA_HEADER, readSample } from '@test/csv/csvPipeline';

import { defineScenario, type ScenarioContext } from '../defineScenario';
import { type Files, pickFiles } from '../importSteps';

type ScenarioOptions = Parameters<typeof defineScenario>[1];

const EMPTY_ACCOUNT = { bets: [] };
const JRA_SUNDAY = { '20261227_tohyo.csv': readSample('jra-sunday.csv') };
const WORKBOOK = Buffer.from('504b03041400', 'hex');

/** Bets of jra-sunday.csv as they were logged before the races, and a paper ticket. */
const LOGGED_BETS = {
  bets: [
    { betType: 'trio', stakeYen: 500, isPending: true },
    {
      race: { courseId: 'hanshin', raceNumber: 7 },
      betType: 'win',
      stakeYen: 700,
      isPending: true,
    },
    {
      race: { courseId: 'hanshin', raceNumber: 7 },
      betType: 'quinella_place',
      stakeYen: 600,
      payoutYen: 900,
    },
    { race: { raceNumber: 12 }, betType: 'exacta', stakeYen: 800, note: 'At the course' },
  ],
} satisfies ScenarioOptions;

function createJraFile(...rows: string[]): Files {
  const lines = rows.map((row) => `20261227,0001,01,中山,日,${row}`);
  return { '20261227_tohyo.csv': [JRA_HEADER, ...lines].join('\n') };
}

async function previewFiles(context: ScenarioContext, files: Files) {
  await pickFiles(context, files);
  await context.app.waitForText(context.t('csv.previewTitle'));
}

async function openQuestions(context: ScenarioContext, files: Files, count: number) {
  await pickFiles(context, files);
  await context.app.waitForText(context.t('csv.matches.title', { count }));
}

async function previewLoggedBets(context: ScenarioContext) {
  await openQuestions(context, JRA_SUNDAY, 2);
  await context.app.tapControl(context.t('common.actions.continue'));
  await context.app.waitForText(context.t('csv.previewTitle'));
}

async function openGroup({ app, t }: ScenarioContext, group: 'updated' | 'refunded') {
  await app.tapControl(new RegExp(`^${t(`csv.groups.${group}.label`)}`), 'tab');
}

async function confirmImport(context: ScenarioContext, databaseWrite?: 'hang' | 'fail') {
  await previewFiles(context, JRA_SUNDAY);
  await context.app.setControls({ faults: { databaseWrite } });
  await context.app.tapControl(context.t('csv.confirm.addedBets', { count: 12 }));
}

async function openAboutImporting({ app, t }: ScenarioContext) {
  await app.tapControl(t('common.tabs.Settings'), 'tab');
  await app.tapControl(new RegExp(`^${t('aboutImporting.title')}`));
}

async function openLastImport(context: ScenarioContext) {
  await confirmImport(context);
  await context.app.tapControl(context.t('common.actions.done'));
  await openAboutImporting(context);
  await context.app.waitForText(context.t('aboutImporting.lastImport.title'));
}

defineScenario(
  'import-reading',
  { ...EMPTY_ACCOUNT, faults: { fileRead: 'hang' } },
  async (context) => {
    await pickFiles(context, JRA_SUNDAY);
    await context.app.waitForText(context.t('csv.progress.reading.title'));
  },
);

defineScenario('import-valid', EMPTY_ACCOUNT, (context) => previewFiles(context, JRA_SUNDAY));

defineScenario('import-valid-expanded', EMPTY_ACCOUNT, async (context) => {
  await previewFiles(context, JRA_SUNDAY);
  await context.app.tapControl(context.t('csv.showAll', { rowCount: 12 }));
});

defineScenario('import-refunded', EMPTY_ACCOUNT, async (context) => {
  await previewFiles(context, JRA_SUNDAY);
  await openGroup(context, 'refunded');
});

defineScenario('import-invalid', { bets: [{}] }, (context) =>
  previewFiles(context, {
    'keiba-2026.csv': createCsv(
      '2026-01-04,Nakayama,Nakayama Kimpai,trio,238400,251930,',
      '2026-04-05,Hanshin,Osaka Hai,win,abc,0,',
      '2062-09-27,Nakayama,Sprinters Stakes,win,1000,0,',
      '2026-12-27,Nakayama,Arima Kinen,win,1000,0,',
    ),
  }),
);

const DUPLICATES = {
  'hanasa-2026-12-29.csv': createCsv('2026-12-27,中山,有馬記念,win,1000,0,\n'.repeat(2)),
};

defineScenario('import-all-duplicates', { bets: [{}, {}] }, (context) =>
  previewFiles(context, DUPLICATES),
);

defineScenario('import-added-anyway', { bets: [{}] }, async (context) => {
  await previewFiles(context, { 'bets.csv': createCsv('2026-12-27,中山,有馬記念,win,1000,0,') });
  await context.app.tapControl(context.t('csv.addAnyway'));
  await context.app.waitForText(context.t('csv.addedAnyway'));
});

defineScenario('import-defaults', EMPTY_ACCOUNT, async (context) => {
  await previewFiles(context, {
    'totals.csv': '日付,購入額,払戻額\n2026/12/27,5000,3200\n2026/12/28,150,0',
  });
  await context.page.getByLabel(context.t('csvFile.columns.title')).scrollIntoViewIfNeeded();
});

defineScenario('import-large-values', EMPTY_ACCOUNT, (context) =>
  previewFiles(context, {
    '2025.csv': createCsv(
      '2025-09-06,Nakayama,Keisei Hai Autumn Handicap,bracket_quinella,10000000,1000000000,',
    ),
    '2026.csv': createCsv('2026-12-27,中山,9R,win,1000,0,\n'.repeat(12_000)),
    'keiba.xlsx': WORKBOOK,
  }),
);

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

defineScenario('import-updates', LOGGED_BETS, async (context) => {
  await previewLoggedBets(context);
  await openGroup(context, 'updated');
});

defineScenario('import-answers', LOGGED_BETS, async (context) => {
  await previewLoggedBets(context);
  await context.page.getByLabel(context.t('csvFile.columns.title')).scrollIntoViewIfNeeded();
});

defineScenario('import-unpaired-days', LOGGED_BETS, async (context) => {
  await previewLoggedBets(context);
  await context.app.tapControl(new RegExp(context.t('csv.unpaired.hint')));
  await context.app.waitForText(context.t('csv.unpaired.message'));
});

defineScenario('import-importing', EMPTY_ACCOUNT, async (context) => {
  await confirmImport(context, 'hang');
  await context.app.waitForText(context.t('csv.progress.importing.message'));
});

defineScenario('import-done', EMPTY_ACCOUNT, async (context) => {
  await confirmImport(context);
  await context.app.waitForText(context.t('csv.done.message'));
});

defineScenario('import-undone', EMPTY_ACCOUNT, async (context) => {
  await confirmImport(context);
  await context.app.tapControl(context.t('common.actions.undo'));
  await context.app.waitForText(context.t('csv.undo.message'));
});

defineScenario('import-failed', EMPTY_ACCOUNT, async (context) => {
  await confirmImport(context, 'fail');
  await context.app.waitForText(context.t('csv.failed.title'));
});

defineScenario('import-about', EMPTY_ACCOUNT, openLastImport);

defineScenario('import-about-undo', EMPTY_ACCOUNT, async (context) => {
  await openLastImport(context);
  await context.app.tapControl(context.t('common.actions.undo'));
  await context.app.waitForText(context.t('aboutImporting.lastImport.effect'));
});

for (const guide of ['jra', 'spreadsheet', 'oldPhone'] as const) {
  defineScenario(`import-guide-${guide}`, EMPTY_ACCOUNT, async (context) => {
    await openAboutImporting(context);
    await context.app.tapControl(new RegExp(context.t(`aboutImporting.guides.${guide}.summary`)));
    await context.app.waitForText(context.t(`aboutImporting.guides.${guide}.tip`));
  });
}
