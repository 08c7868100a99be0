import { createCsv } from '@test/csv/csvPipeline';

import { defineScenario, type ScenarioContext } from '../defineScenario';
import { EMPTY_ACCOUNT, JRA_SUNDAY, LOGGED_BETS, WORKBOOK } from '../importSamples';
import { openQuestions, previewFiles } from '../importSteps';

async function previewLoggedBets(context: ScenarioContext) {
  await openQuestions(context, JRA_SUNDAY, 2);
  await context.app.tapControl(context.t('common.actions.continue'));
  await context.app.waitForText(context.t('csv.previewTitle'));
}

async function openGroup({ app, t }: ScenarioContext, group: 'updated' | 'refunded') {
  await app.tapControl(new RegExp(`^${t(`csv.groups.${group}.label`)}`), 'tab');
}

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
