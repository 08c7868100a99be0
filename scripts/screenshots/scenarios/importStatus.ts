import { defineScenario } from '../defineScenario';
import { EMPTY_ACCOUNT, JRA_SUNDAY } from '../importSamples';
import { confirmImport, pickFiles, previewFiles } from '../importSteps';

defineScenario(
  'import-reading',
  { ...EMPTY_ACCOUNT, faults: { fileRead: 'hang' } },
  async (context) => {
    await pickFiles(context, JRA_SUNDAY);
    await context.app.waitForText(context.t('csv.progress.reading.title'));
  },
);

defineScenario('import-reading-failed', EMPTY_ACCOUNT, async (context) => {
  await context.app.waitForText(context.t('bets.noBets.title'));
  await context.app.setControls({ faults: { betsRead: 'fail' } });
  await pickFiles(context, JRA_SUNDAY);
  await context.app.waitForText(context.t('csv.failed.title'));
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

defineScenario('import-undo-failed', EMPTY_ACCOUNT, async (context) => {
  const { app, t } = context;
  await confirmImport(context);
  await app.waitForText(t('csv.done.message'));
  await app.setControls({ faults: { databaseWrite: 'fail' } });
  await app.tapControl(t('common.actions.undo'));
  await app.waitForText(t('csv.undo.failed'));
});

defineScenario('import-failed', EMPTY_ACCOUNT, async (context) => {
  await confirmImport(context, 'fail');
  await context.app.waitForText(context.t('csv.failed.title'));
});

defineScenario('import-stale', EMPTY_ACCOUNT, async (context) => {
  const { app, t } = context;
  await previewFiles(context, JRA_SUNDAY);
  await app.setControls({ faults: { recordRevision: 'newer' } });
  await app.tapControl(t('csv.confirm.addedBets', { count: 12 }));
  await app.waitForText(t('csv.refreshed'));
});
