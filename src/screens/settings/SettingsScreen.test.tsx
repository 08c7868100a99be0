import { screen } from '@testing-library/react-native';

import { DAY_MS } from '@/domain/dates';
import { MASTER_DATA_VERSION } from '@/domain/masterData';
import { openSetting } from '@test/screens/accountActions';
import { relaunchApp, renderApp, renderAppWithBet } from '@test/screens/renderApp';
import { openTab, pressButton } from '@test/screens/userActions';
import { shiftClock } from '@test/services/testSessions';

it('shows the master data version', async () => {
  const { user } = await renderApp();

  await openTab(user, 'Settings');

  expect(await screen.findByText(MASTER_DATA_VERSION)).toBeOnTheScreen();
});

it('shows the years that the master data covers', async () => {
  const { user } = await renderApp();

  await openTab(user, 'Settings');

  expect(
    await screen.findByText(/^JRA graded races 2006–\d{4} NAR .* JRA race cards 2016–/),
  ).toBeOnTheScreen();
});

it('says when no export was ever started', async () => {
  const { user } = await renderApp();

  await openTab(user, 'Settings');

  expect(await screen.findByText('Not exported yet')).toBeOnTheScreen();
});

it('gives the year of an export from an earlier year', async () => {
  const { user, services } = await renderAppWithBet();
  shiftClock(services, -39 * DAY_MS);
  await openSetting(user, 'Export CSV');
  await screen.findByText(/^Last export started/);
  shiftClock(services, 39 * DAY_MS);

  await relaunchApp(services);
  await openTab(user, 'Settings');

  expect(await screen.findByText('Last export started Dec 1, 2026')).toBeOnTheScreen();
});

it("opens Privacy, which covers the phone's own backups", async () => {
  const { user } = await renderApp();

  await openSetting(user, 'Privacy');

  expect(await screen.findByRole('heading', { name: 'In your phone’s backups' })).toBeOnTheScreen();
});

it('stays signed in when the sign-out is cancelled', async () => {
  const { user } = await renderApp();
  await openSetting(user, 'Sign out');

  await pressButton(user, 'Cancel');

  expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
});
