import { defineScenario } from '../defineScenario';

defineScenario('stand-in-choose-passkey', { isSignedIn: false }, async ({ app, t }) => {
  await app.tapControl(t('account.signIn.login'));
  await app.waitForText('Choose a passkey');
});

defineScenario('stand-in-create-passkey', { isSignedIn: false }, async ({ app, t }) => {
  await app.tapControl(t('account.signIn.registration'));
  await app.waitForText('Create a passkey');
});

defineScenario('stand-in-date-picker', { bets: [] }, async ({ app, page, t }) => {
  await app.tapControl(t('common.actions.addBet'));
  await app.tapControl(new RegExp(`^${t('entry.chooseRace.date')}:`));
  await page.getByRole('button', { name: 'Previous month' }).waitFor();
});
