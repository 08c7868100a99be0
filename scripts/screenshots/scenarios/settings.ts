import type { Switches } from '@dev/authServer/switches';

import { defineScenario, type ScenarioContext } from '../defineScenario';

const LOST_RESPONSE = { expectedConsoleError: /net::ERR_/ };

async function openSetting({ app, t }: ScenarioContext, title: string): Promise<void> {
  await app.tapControl(t('common.tabs.Settings'), 'tab');
  await app.tapControl(new RegExp(`^${title},`));
}

async function typeConfirmation(context: ScenarioContext): Promise<void> {
  const { page, t } = context;
  await openSetting(context, t('account.deletion.title'));
  await page.getByLabel(t('account.deletion.confirmationLabel', { word: 'DELETE' })).fill('DELETE');
}

async function submitDeletion(context: ScenarioContext, switches: Switches = {}): Promise<void> {
  const { app, t } = context;
  await typeConfirmation(context);
  await app.setAuthSwitches(switches);
  await app.tapControl(t('account.deletion.submit'));
}

async function relaunchAfterLostResponse(context: ScenarioContext): Promise<void> {
  const { app, page, t } = context;
  await submitDeletion(context, { shouldDropReply: true });
  await app.waitForText(t('account.deletion.failures.unavailable'));
  await page.reload();
  await app.waitForText(t('account.pendingDeletion.title'));
}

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

defineScenario('settings-delete-account', {}, async (context) => {
  const { app, t } = context;
  await openSetting(context, t('account.deletion.title'));
  await app.waitForText(t('account.deletion.warningTitle'));
});

defineScenario('settings-delete-typed', {}, typeConfirmation);

defineScenario('settings-deleting', {}, async (context) => {
  await submitDeletion(context, { delayMs: 10_000 });
  await context.app.waitForText(context.t('account.deletion.deleting'));
});

defineScenario('settings-deletion-failed', { expectedConsoleError: /503/ }, async (context) => {
  await submitDeletion(context, { failureStatus: 503 });
  await context.app.waitForText(context.t('account.deletion.failures.unavailable'));
});

defineScenario(
  'settings-deletion-unauthorized',
  { expectedConsoleError: /401/ },
  async (context) => {
    await submitDeletion(context, { failureStatus: 401 });
    await context.app.waitForText(context.t('account.signIn.notices.deletionUnauthorized'));
  },
);

defineScenario('settings-deletion-pending', LOST_RESPONSE, relaunchAfterLostResponse);

defineScenario('settings-deletion-pending-failed', LOST_RESPONSE, async (context) => {
  const { app, t } = context;
  await relaunchAfterLostResponse(context);
  await app.tapControl(t('account.pendingDeletion.finish'));
  await app.waitForText(t('account.deletion.failures.unavailable'));
});

defineScenario(
  'settings-deletion-pending-unlocked',
  { expectedConsoleError: /net::ERR_|404/ },
  async (context) => {
    const { app, t } = context;
    await relaunchAfterLostResponse(context);
    await app.setAuthSwitches({});
    await app.tapControl(t('account.pendingDeletion.unlock'));
    await app.tapControl(/^Demo account/);
    await app.downloadFile(t('account.settings.exportCsv'));
  },
);

defineScenario(
  'settings-deletion-wipe-failed',
  { faults: { databaseDelete: 'fail' } },
  async (context) => {
    await submitDeletion(context);
    await context.app.waitForText(context.t('account.signIn.notices.wipeFailed'));
  },
);

defineScenario('settings-deletion-done', {}, async (context) => {
  await submitDeletion(context);
  await context.app.waitForText(context.t('account.signIn.notices.accountDeleted'));
});
