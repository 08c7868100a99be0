import { defineScenario, type ScenarioContext } from '../defineScenario';

const SIGNED_OUT = { isSignedIn: false };

async function expireSession({ app, page, t }: ScenarioContext): Promise<void> {
  await app.waitForText(t('common.tabs.Settings'));
  await app.setControls({ now: '2100-01-01T12:00:00+09:00' });
  await page.reload();
  await app.waitForText(t('account.signIn.notices.sessionExpired'));
}

defineScenario('sign-in-idle', SIGNED_OUT, async ({ app, t }) => {
  await app.waitForText(t('account.signIn.headline'));
});

defineScenario('sign-in-in-progress', SIGNED_OUT, async ({ app, page, t }) => {
  await app.setAuthSwitches({ delayMs: 10_000 });
  await app.tapControl(t('account.signIn.login'));
  await page.getByRole('button', { name: t('account.signIn.login'), disabled: true }).waitFor();
});

defineScenario('sign-in-cancelled', SIGNED_OUT, async ({ app, t }) => {
  await app.tapControl(t('account.signIn.login'));
  await app.tapControl('Cancel');
  await app.waitForText(t('account.signIn.failures.cancelled'));
});

defineScenario('sign-in-no-passkey', SIGNED_OUT, async ({ app, t }) => {
  await app.tapControl(t('account.signIn.login'));
  await app.tapControl('No passkey found');
  await app.waitForText(t('account.signIn.failures.noCredentials'));
});

defineScenario('sign-in-passkey-failed', SIGNED_OUT, async ({ app, t }) => {
  await app.tapControl(t('account.signIn.login'));
  await app.tapControl('Other error');
  await app.waitForText(t('account.signIn.failures.failed'));
});

defineScenario(
  'sign-in-offline',
  { ...SIGNED_OUT, faults: { network: 'offline' } },
  async ({ app, t }) => {
    await app.tapControl(t('account.signIn.login'));
    await app.waitForText(t('account.signIn.failures.offline'));
  },
);

defineScenario(
  'sign-in-server-error',
  { ...SIGNED_OUT, expectedConsoleError: /503/ },
  async ({ app, t }) => {
    await app.setAuthSwitches({ failureStatus: 503 });
    await app.tapControl(t('account.signIn.login'));
    await app.waitForText(t('account.signIn.failures.unavailable'));
  },
);

defineScenario('sign-in-timeout', SIGNED_OUT, async ({ app, page, t }) => {
  await app.setAuthSwitches({ delayMs: 20_000 });
  await app.tapControl(t('account.signIn.login'));
  await page.getByText(t('account.signIn.failures.timeout')).waitFor({ timeout: 20_000 });
});

defineScenario(
  'sign-in-unsupported',
  { ...SIGNED_OUT, faults: { passkeys: 'unsupported' } },
  async ({ app, t }) => {
    await app.waitForText(t('account.signIn.failures.unsupported'));
  },
);

defineScenario('sign-in-session-expired', { bets: [] }, expireSession);

defineScenario('sign-in-existing-records', { bets: [] }, async (context) => {
  const { app, t } = context;
  await expireSession(context);
  await app.tapControl(t('account.signIn.registration'));
  await app.waitForText(t('account.existingRecords.title'));
});
