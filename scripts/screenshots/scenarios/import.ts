import { createCsv, type FileContent, JRA_HEADER, readSample } from '@test/csv/csvPipeline';

import { defineScenario, type ScenarioContext } from '../defineScenario';

const EMPTY_ACCOUNT = { bets: [] };
const JRA_SUNDAY = { '20261227_tohyo.csv': readSample('jra-sunday.csv') };
const WORKBOOK = Buffer.from('504b03041400', 'hex');

/** Bets of jra-sunday.csv, as they were logged before the races. */
const PENDING_BETS = {
  bets: [
    { betType: 'trio', stakeYen: 500 },
    { race: { courseId: 'hanshin', raceNumber: 7 }, betType: 'win', stakeYen: 700 },
    { race: { courseId: 'hanshin', raceNumber: 7 }, betType: 'quinella_place', stakeYen: 600 },
  ],
} satisfies Parameters<typeof defineScenario>[1];

async function pickFiles({ app, page, t }: ScenarioContext, files: Record<string, FileContent>) {
  await app.tapControl(t('common.tabs.Settings'), 'tab');
  await app.pickFiles(
    new RegExp(t('account.settings.importSources')),
    Object.entries(files).map(([name, content]) => ({
      name,
      mimeType: 'text/csv',
      buffer: Buffer.from(content),
    })),
  );
}

async function previewFiles(context: ScenarioContext, files: Record<string, FileContent>) {
  await pickFiles(context, files);
  await context.app.waitForText(context.t('csv.previewTitle'));
}

async function confirmImport(context: ScenarioContext, databaseWrite?: 'hang' | 'fail') {
  await previewFiles(context, JRA_SUNDAY);
  await context.app.setControls({ faults: { databaseWrite } });
  await context.app.tapControl(context.t('csv.confirm.addedBets', { count: 12 }));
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
  await context.app.waitForText('03―07');
});

defineScenario('import-refunded', EMPTY_ACCOUNT, async (context) => {
  await previewFiles(context, JRA_SUNDAY);
  await context.app.tapControl(`${context.t('csv.groups.refunded.label')} 1`, 'tab');
  await context.app.waitForText(context.t('csv.groups.refunded.heading', { count: 1 }));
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

defineScenario('import-all-duplicates', { bets: [{}, {}, {}] }, (context) =>
  previewFiles(context, {
    'hanasa-2026-12-29.csv': createCsv('2026-12-27,中山,有馬記念,win,1000,0,\n'.repeat(3)),
  }),
);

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
  (context) => {
    const createRow = (date: string, course: string) => (raceNumber: number) =>
      `${date},0001,01,${course},日,${raceNumber},単勝,05,500,―,―,0,0`;
    const rows = [
      ...[1, 5, 9, 10, 11, 12].map(createRow('20270110', '中山')),
      ...[4, 7].map(createRow('20270111', '京都')),
    ];
    return previewFiles(context, { 'tohyo.csv': [JRA_HEADER, ...rows].join('\n') });
  },
);

defineScenario('import-results-question', PENDING_BETS, (context) =>
  previewFiles(context, JRA_SUNDAY),
);

defineScenario('import-results-answered', PENDING_BETS, async (context) => {
  await previewFiles(context, JRA_SUNDAY);
  await context.app.tapControl(context.t('csv.results.same'));
  await context.page.getByLabel(context.t('csv.results.answer')).scrollIntoViewIfNeeded();
});

defineScenario('import-results-after-refund', EMPTY_ACCOUNT, (context) =>
  previewFiles(context, {
    ...JRA_SUNDAY,
    'morning.csv': createCsv('2026-12-27,阪神,7,単勝,700,0,13', '2026-12-27,阪神,7,ワイド,600,0,'),
  }),
);

defineScenario('import-refund-only', EMPTY_ACCOUNT, (context) =>
  previewFiles(context, {
    'tohyo.csv': `${JRA_HEADER}\n20261227,0001,01,阪神,日,7,単勝,13,700,返還13,―,0,700`,
  }),
);

defineScenario('import-refused', EMPTY_ACCOUNT, async (context) => {
  await pickFiles(context, { 'keiba-2026.xlsx': WORKBOOK });
  await context.app.waitForText(context.t('csv.refusals.workbook'));
});

defineScenario('import-refused-several', EMPTY_ACCOUNT, async (context) => {
  await pickFiles(context, { '2025.csv': 'date,course,race,stake', '2026.csv': '' });
  await context.app.waitForText(context.t('csv.refusals.seeBelow'));
});

defineScenario('import-importing', EMPTY_ACCOUNT, async (context) => {
  await confirmImport(context, 'hang');
  await context.app.waitForText(context.t('csv.progress.importing.message'));
});

defineScenario('import-done', EMPTY_ACCOUNT, async (context) => {
  await confirmImport(context);
  await context.app.waitForText(context.t('csv.done.message'));
});

defineScenario('import-failed', EMPTY_ACCOUNT, async (context) => {
  await confirmImport(context, 'fail');
  await context.app.waitForText(context.t('csv.failed.title'));
});
