import type { Switches } from '@dev/authServer/switches';

import { defineScenario, type ScenarioContext } from '../defineScenario';
import { openSetting } from '../settingsSteps';

const ONE_BET = { bets: [{}] };
const ORPHANED_RECORDS = { ...ONE_BET, expectedConsoleError: /net::ERR_|404/ };

async function openDeletion(context: ScenarioContext): Promise<void> {
  await openSetting(context, context.t('account.deletion.title'));
  await context.app.waitForText(context.t('account.deletion.warningTitle'));
}

async function typeConfirmation({ page }: ScenarioContext, text = 'DELETE'): Promise<void> {
  await page.getByRole('textbox', { name: 'DELETE' }).pressSequentially(text);
}

async function submitDeletion(context: ScenarioContext, switches: Switches = {}): Promise<void> {
  const { app, t } = context;
  await openDeletion(context);
  await typeConfirmation(context);
  await app.setAuthSwitches(switches);
  await app.tapControl(t('account.deletion.submit'));
}

async function unlockOrphanedRecords(context: ScenarioContext): Promise<void> {
  const { app, page, t } = context;
  await submitDeletion(context, { shouldDropReply: true });
  await app.waitForText(t('account.deletion.failures.unavailable'));
  await app.setAuthSwitches({});
  await app.setControls({ now: '2100-01-01T12:00:00+09:00' });
  await page.reload();
  await app.tapControl(t('account.signIn.login'));
  await app.tapControl(/^Demo account/);
  await app.waitForText(t('account.orphanedRecords.heading'));
}

defineScenario('deletion-idle', {}, openDeletion);

defineScenario(
  'deletion-count-unreadable',
  { ...ONE_BET, faults: { betsRead: 'fail' } },
  async (context) => {
    await openDeletion(context);
    await context.app.waitForText(context.t('account.deletion.exportFirstWithoutCount'));
  },
);

defineScenario('deletion-lower-case', ONE_BET, async (context) => {
  await openDeletion(context);
  await typeConfirmation(context, 'delete');
  await context.page.getByText(context.t('account.deletion.wrongCase')).scrollIntoViewIfNeeded();
});

defineScenario('deletion-typed', ONE_BET, async (context) => {
  await openDeletion(context);
  await typeConfirmation(context);
});

defineScenario('deletion-in-progress', ONE_BET, async (context) => {
  await submitDeletion(context, { delayMs: 10_000 });
  await context.app.waitForText(context.t('account.deletion.deleting'));
});

defineScenario('deletion-failed', { ...ONE_BET, expectedConsoleError: /503/ }, async (context) => {
  await submitDeletion(context, { failureStatus: 503 });
  await context.app.waitForText(context.t('account.deletion.failures.unavailable'));
});

defineScenario(
  'deletion-offline',
  { ...ONE_BET, faults: { network: 'offline' }, expectedConsoleError: /net::ERR_/ },
  async (context) => {
    await submitDeletion(context, { shouldDropReply: true });
    await context.app.waitForText(context.t('account.deletion.failures.offline'));
  },
);

defineScenario('deletion-timeout', ONE_BET, async (context) => {
  await submitDeletion(context, { delayMs: 20_000 });
  await context.app.waitForText(context.t('account.deletion.failures.timeout'));
});

defineScenario(
  'deletion-unauthorized',
  { ...ONE_BET, expectedConsoleError: /401/ },
  async (context) => {
    await submitDeletion(context, { failureStatus: 401 });
    await context.app.waitForText(context.t('account.signIn.notices.deletionUnauthorized'));
  },
);

defineScenario(
  'deletion-wipe-failed',
  { ...ONE_BET, faults: { databaseDelete: 'fail' } },
  async (context) => {
    await submitDeletion(context);
    await context.app.waitForText(context.t('account.signIn.notices.wipeFailed'));
  },
);

defineScenario('deletion-done', ONE_BET, async (context) => {
  await submitDeletion(context);
  await context.app.waitForText(context.t('account.signIn.notices.accountDeleted'));
});

defineScenario(
  'sign-in-deleted-passkey',
  { isSignedIn: false, expectedConsoleError: /404/ },
  async (context) => {
    const { app, t } = context;
    await app.tapControl(t('account.signIn.registration'));
    await app.tapControl(/Save this passkey/);
    await submitDeletion(context);
    await app.tapControl(t('account.signIn.login'));
    await app.tapControl(/Created on this device/);
    await app.waitForText(t('account.signIn.failures.unknownCredential'));
  },
);

defineScenario('orphaned-records', ORPHANED_RECORDS, unlockOrphanedRecords);

defineScenario('orphaned-records-empty', { ...ORPHANED_RECORDS, bets: [] }, async (context) => {
  await unlockOrphanedRecords(context);
  await context.app.tapControl(context.t('account.settings.exportCsv'));
  await context.app.waitForText(context.t('account.orphanedRecords.empty'));
});

defineScenario('orphaned-records-export-failed', ORPHANED_RECORDS, async (context) => {
  const { app, t } = context;
  await unlockOrphanedRecords(context);
  await app.setControls({ faults: { share: 'fail' } });
  await app.tapControl(t('account.settings.exportCsv'));
  await app.waitForText(t('csv.export.failed'));
});

defineScenario('orphaned-records-erasure-failed', ORPHANED_RECORDS, async (context) => {
  const { app, t } = context;
  await unlockOrphanedRecords(context);
  await app.setControls({ faults: { databaseDelete: 'fail' } });
  await typeConfirmation(context);
  await app.tapControl(t('account.orphanedRecords.submit'));
  await app.waitForText(t('account.deletion.failures.wipeFailed'));
});
