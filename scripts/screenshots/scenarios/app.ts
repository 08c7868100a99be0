import { defineScenario } from '../defineScenario';

defineScenario('app-opening', { faults: { databaseOpen: 'hang' } }, async ({ page, t }) => {
  await page.getByLabel(t('account.opening')).waitFor();
});

defineScenario('app-database-failed', { faults: { databaseOpen: 'fail' } }, async ({ app, t }) => {
  await app.waitForText(t('account.databaseFailures.unreadable.title'));
});

defineScenario(
  'app-database-newer',
  { faults: { databaseSchema: 'newer' } },
  async ({ app, t }) => {
    await app.waitForText(t('account.databaseFailures.newerSchema.title'));
  },
);

defineScenario(
  'app-unexpected-error',
  { faults: { datePickerRender: 'fail' }, expectedConsoleError: /Injected fault/ },
  async ({ app, t }) => {
    await app.tapControl(t('common.tabs.newBet'));
    await app.tapControl(new RegExp(`^${t('entry.chooseRace.date')}`));
    await app.waitForText(t('account.unexpectedError.title'));
  },
);
