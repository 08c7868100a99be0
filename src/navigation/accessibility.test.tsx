import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { advanceTime, launchApp, renderAppWithBet } from '@test/screens/renderApp';
import { fillField, openTab, pressButton } from '@test/screens/userActions';

/** Returns the role and label of each mounted text input and pressable view. */
function listControls() {
  return screen.root
    .findAll(({ type, props }) => type === 'TextInput' || (type === 'View' && 'onClick' in props))
    .map(({ type, props }) => ({
      role: type === 'TextInput' ? 'textbox' : (props.role ?? props.accessibilityRole),
      label: props['aria-label'] ?? props.accessibilityLabel,
    }));
}

function expectLabelledControls() {
  const controls = listControls();
  expect(controls).not.toHaveLength(0);
  expect(controls.filter(({ role, label }) => !role || !label)).toEqual([]);
}

describe('every control has a role and a label', () => {
  it('on Sign-in', async () => {
    await launchApp();

    expectLabelledControls();
  });

  it.each([
    { name: 'Home and the period sheet', tab: 'Home', buttonNames: [/^Period:/] },
    { name: 'Bets, its search and its sheet', tab: 'Bets', buttonNames: ['Search', /^Bet type:/] },
    { name: 'the filter sheet', tab: 'Bets', buttonNames: [/^Filter/] },
    { name: 'Analysis', tab: 'Analysis', buttonNames: [] },
    { name: 'Settings and Privacy', tab: 'Settings', buttonNames: [/^Privacy/] },
    { name: 'Monthly budget', tab: 'Settings', buttonNames: [/^Monthly budget/] },
    { name: 'About importing', tab: 'Settings', buttonNames: [/^About importing/, /^From JRA/] },
    { name: 'Delete account', tab: 'Settings', buttonNames: [/^Delete account/] },
    {
      name: 'the race step, the race form and the course sheet',
      tab: 'Home',
      buttonNames: ['New bet', /^Race not listed/, 'All racecourses'],
    },
    { name: 'the bet form and its sheet', tab: 'Home', buttonNames: [/^Arima Kinen/, 'Delete'] },
    { name: 'Horses', tab: 'Home', buttonNames: [/^Arima Kinen/, /^Horses:/] },
    { name: 'the Undo toast', tab: 'Home', buttonNames: [/^Arima Kinen/, 'Delete', 'Delete bet'] },
  ])('on $name', async ({ tab, buttonNames }) => {
    const { user } = await renderAppWithBet();
    await openTab(user, tab);
    for (const buttonName of buttonNames) {
      await pressButton(user, buttonName);
    }
    await advanceTime(1000);

    expectLabelledControls();
  });
});

describe('a screen reader', () => {
  async function renderEditForm() {
    const app = await renderAppWithBet();
    await pressButton(app.user, /^Arima Kinen/);
    return app;
  }

  async function findAnnouncement() {
    await screen.findByRole('alert');
    return AccessibilityInfo.announceForAccessibility.mock.lastCall[0];
  }

  it('announces a field error with the label of its field', async () => {
    const { user } = await renderEditForm();

    await fillField(user, 'Stake', '150');
    await pressButton(user, 'Save');

    expect(await findAnnouncement()).toBe('Stake: Multiples of 100');
  });

  it('announces a failed save', async () => {
    const { user, faultInjector } = await renderEditForm();
    faultInjector.failOnSql(/UPDATE bets/);

    await pressButton(user, 'Save');

    expect(await findAnnouncement()).toMatch(/^Could not save/);
  });

  it('announces a toast', async () => {
    const { user } = await renderEditForm();

    await pressButton(user, 'Save');

    expect(await findAnnouncement()).toBe('Bet saved');
  });

  it('announces that a toast offers Undo', async () => {
    const { user } = await renderEditForm();

    await pressButton(user, 'Delete');
    await pressButton(user, 'Delete bet');

    expect(await findAnnouncement()).toBe('Bet deleted, button available: Undo');
  });
});
