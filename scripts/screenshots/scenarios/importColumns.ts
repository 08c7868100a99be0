import { createCsv } from '@test/csv/csvPipeline';

import { defineScenario, type ScenarioContext } from '../defineScenario';
import { EMPTY_ACCOUNT } from '../importSamples';
import { type Files, pickFiles } from '../importSteps';

const COMPETING_STAKES_FILE = {
  'keiba-2026.csv': [
    '2026年 馬券ノート',
    '日付,競馬場,R,券種,金額,点数,総額,払戻,理由',
    '2026/12/26,中山,9,馬連,100,10,"1,000",0,内枠有利',
    ',,,3連複,200,6,"1,200","8,620",距離短縮',
    '2026/12/27,阪神,11,単勝,500,1,500,0,',
  ].join('\n'),
};

async function openColumns(context: ScenarioContext, files: Files) {
  await pickFiles(context, files);
  await context.app.waitForText(context.t('csvFile.columns.preview'));
}

async function openChooser({ app }: ScenarioContext, header: string) {
  await app.tapControl(new RegExp(`^${header}[:：]`));
}

async function chooseField(context: ScenarioContext, header: string, label: string) {
  await openChooser(context, header);
  await context.app.tapControl(label, 'radio');
}

async function chooseStake(context: ScenarioContext) {
  await openColumns(context, COMPETING_STAKES_FILE);
  await chooseField(context, '総額', context.t('csvFile.fields.stake'));
}

defineScenario('columns-field-missing', EMPTY_ACCOUNT, (context) =>
  openColumns(context, COMPETING_STAKES_FILE),
);

defineScenario('columns-chooser', EMPTY_ACCOUNT, async (context) => {
  await chooseStake(context);
  await openChooser(context, '総額');
  await context.app.waitForText(context.t('csvFile.columns.groups.required'));
});

defineScenario('columns-unreadable-rows', EMPTY_ACCOUNT, async (context) => {
  await chooseStake(context);
  await context.app.waitForText(
    context.t('csvFile.columns.readable', { readableCount: 2, count: 3 }),
  );
});

defineScenario('columns-complete', EMPTY_ACCOUNT, async (context) => {
  const { app, page, t } = context;
  await chooseStake(context);
  await chooseField(context, '理由', t('csvFile.columns.addToNote'));
  await page.getByRole('switch', { name: t('csvFile.columns.repeat') }).tap();
  await app.waitForText(t('csvFile.columns.readable', { readableCount: 3, count: 3 }));
});

defineScenario('columns-unassigned-field', EMPTY_ACCOUNT, async (context) => {
  const { app, t } = context;
  await openColumns(context, {
    'bets.csv': '日付,競馬場,R,買い方,購入金額,払戻\n2026/12/26,中山,9,馬連,1000,0',
  });
  await app.waitForText(t('csvFile.columns.unassigned', { fields: t('csvFile.fields.betType') }));
});

defineScenario('columns-no-header', EMPTY_ACCOUNT, (context) =>
  openColumns(context, { 'bets.csv': '2026/12/26,中山,12000,4300\n2026/12/29,大井,20000,35000' }),
);

defineScenario('columns-date-order', EMPTY_ACCOUNT, (context) =>
  openColumns(context, {
    'my racing bets for the whole of 2026 (final).csv': createCsv(
      '11/10/26,Tokyo,Mainichi Okan,win,1000,0,',
      '12/10/26,Kyoto,5R,place,500,900,',
    ),
  }),
);
