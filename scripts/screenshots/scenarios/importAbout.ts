import { defineScenario, type ScenarioContext } from '../defineScenario';
import { EMPTY_ACCOUNT } from '../importSamples';
import { confirmImport } from '../importSteps';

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
