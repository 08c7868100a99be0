import { centerOnScreen } from '../analysisSteps';
import { defineScenario } from '../defineScenario';
import { openSetting } from '../settingsSteps';

defineScenario('settings-default', {}, async ({ app, t }) => {
  await app.tapControl(t('common.tabs.Settings'), 'tab');
  await app.waitForText(t('account.settings.neverExported'));
});

defineScenario('settings-end', {}, async ({ app, page, t }) => {
  await app.tapControl(t('common.tabs.Settings'), 'tab');
  await centerOnScreen(page.getByText(t('account.deletion.summary')));
});

defineScenario('settings-picker-failed', { faults: { filePick: 'fail' } }, async (context) => {
  const { app, t } = context;
  await openSetting(context, t('account.settings.importCsv'));
  await app.waitForText(t('csv.pickerFailed'));
});

defineScenario('settings-exported', {}, async (context) => {
  const { app, t } = context;
  await openSetting(context, t('account.settings.exportCsv'));
  await app.waitForText(t('account.settings.lastExport', { date: '' }));
});

defineScenario('settings-exporting', { faults: { share: 'hang' } }, async (context) => {
  const { app, t } = context;
  await openSetting(context, t('account.settings.exportCsv'));
  await app.waitForText(/… \d+%/);
});

defineScenario('settings-nothing-to-export', { bets: [] }, async (context) => {
  const { app, t } = context;
  await openSetting(context, t('account.settings.exportCsv'));
  await app.waitForText(t('csv.export.empty'));
});

defineScenario('settings-export-failed', { faults: { share: 'fail' } }, async (context) => {
  const { app, t } = context;
  await openSetting(context, t('account.settings.exportCsv'));
  await app.waitForText(t('csv.export.failed'));
});

defineScenario('settings-privacy', {}, async (context) => {
  const { app, t } = context;
  await openSetting(context, t('account.privacy.title'));
  await app.waitForText(t('account.privacy.introduction'));
});

defineScenario('settings-privacy-end', {}, async (context) => {
  const { page, t } = context;
  await openSetting(context, t('account.privacy.title'));
  await page.getByText(t('account.privacy.topics.deletion.text')).scrollIntoViewIfNeeded();
});

defineScenario('settings-sign-out', {}, async (context) => {
  const { app, t } = context;
  await openSetting(context, t('account.signOut.action'));
  await app.waitForText(t('account.signOut.title'));
});
