import { expect } from '@playwright/test';

import { test } from './support/fixtures';
import { PHONES } from './support/phones';

const CONTROL_SELECTOR =
  '[role=button], [role=radio], [role=switch], [role=tab], [role=link], input, textarea';

/** Each step is the name and role of a control that leads to another screen, view or sheet. */
const ROUTES = {
  'Home and Bets': [
    [/^Period:/],
    ['Custom range', 'radio'],
    ['Apply'],
    ['Bets', 'tab'],
    ['Search'],
    [/^Bet type:/],
  ],
  'the calendar, the filter and a stepping period': [
    [/^Period:/],
    ['This month', 'radio'],
    ['Bets', 'tab'],
    ['Calendar', 'switch'],
    ['Filter'],
    ['Class: Any'],
    ['G1', 'radio'],
    ['Done'],
  ],
  'adding a bet': [
    ['New bet'],
    [/^Sun, Dec 27/, 'radio'],
    [/^Race not listed/],
    ['All racecourses'],
    ['Nakayama', 'radio'],
    ['11R', 'radio'],
    ['Continue'],
    ['+100'],
    ['Save and add another'],
  ],
  'deleting a bet': [[/^Nakayama 9R/], ['Delete'], ['Delete bet'], ['Undo']],
  Analysis: ['Analysis', 'Bet types', 'Efficiency', 'Courses', 'Heatmap'].map((name) => [
    name,
    'tab',
  ]),
  Settings: [['Settings', 'tab'], [/^Delete account,/], ['Back'], [/^Sign out,/], ['Sign out']],
};

/** Runs in the page. Returns the label and size of each control that is smaller than 44 pt. */
function listSmallControls(controls) {
  return controls
    .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < 44)
    .map(
      ({ ariaLabel, offsetWidth, offsetHeight }) =>
        `${ariaLabel}: ${offsetWidth} × ${offsetHeight}`,
    );
}

test.use({ phone: PHONES.small });

for (const [routeName, steps] of Object.entries(ROUTES)) {
  test(`every control is at least 44 pt in ${routeName}`, async ({ app, page }) => {
    const controls = page.locator(CONTROL_SELECTOR).filter({ visible: true });
    await app.launchApp({ bets: [{ payoutYen: 2500 }, { race: {}, betType: 'trio' }] });

    for (const [name, role] of steps) {
      await app.tapControl(name, role);
      await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);

      await expect.poll(() => controls.evaluateAll(listSmallControls)).toEqual([]);
    }
  });
}
