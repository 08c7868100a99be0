import { screen } from '@testing-library/react-native';

import { renderRaceDay } from '@test/screens/betFormActions';
import { renderApp } from '@test/screens/renderApp';
import { openBetForm, pressButton, saveBet, selectOption } from '@test/screens/userActions';
import { createTestServices } from '@test/services/testServices';
import { shiftClock } from '@test/services/testSessions';

it('lists each race of the date with its grade, surface and distance', async () => {
  await renderRaceDay('2026-12-26');

  expect(
    await screen.findByRole('button', { name: 'Hopeful Stakes, G1, 11R · Turf 2,000 m' }),
  ).toBeOnTheScreen();
  expect(
    screen.getByRole('button', { name: 'Hanshin Cup, G2, 11R · Turf 1,400 m' }),
  ).toBeOnTheScreen();
});

it('groups the races under their racecourses', async () => {
  await renderRaceDay('2026-12-26');

  expect(await screen.findByRole('heading', { name: 'Nakayama' })).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Hanshin' })).toBeOnTheScreen();
});

it('gives the meeting count of each day in the strip', async () => {
  await renderRaceDay('2026-12-26');

  expect(await screen.findByRole('radio', { name: 'Sat, Dec 26, 2 meetings' })).toBeChecked();
  expect(screen.getByRole('radio', { name: 'Fri, Dec 25, 0 meetings' })).not.toBeChecked();
});

it('opens on the date in Japan while it is still the day before in UTC', async () => {
  const services = createTestServices();
  services.clock.getTimeMs.mockReturnValue(Date.parse('2026-12-26T23:30:00Z'));
  const { user } = await renderApp({ services });

  await pressButton(user, 'New bet');

  expect(
    await screen.findByRole('button', { name: 'Race date: Sun, Dec 27, 2026' }),
  ).toBeOnTheScreen();
});

it('does not let the picker select a future date', async () => {
  await renderRaceDay('2027-01-10');

  expect(screen.getByRole('button', { name: 'Race date: Sat, Jan 9, 2027' })).toBeOnTheScreen();
});

describe('pressing a future day', () => {
  beforeEach(async () => {
    const { user } = await renderApp();
    await pressButton(user, 'New bet');
    await selectOption(user, /^Sun, Jan 10/);
  });

  it('says that an advance ticket is logged on race day', () => {
    expect(screen.getByRole('alert')).toHaveTextContent(
      'Bought an advance ticket? Log it on race day, Sun, Jan 10.',
    );
  });

  it('keeps the date', () => {
    expect(screen.getByRole('radio', { name: /^Sat, Jan 9/ })).toBeChecked();
  });
});

it('says "No races listed" on the day of the 2017 Tokyo Daishoten', async () => {
  await renderRaceDay('2017-12-29');

  expect(await screen.findByText('No races listed')).toBeOnTheScreen();
});

it('goes to the latest race day with one tap on a day with no race', async () => {
  const { user } = await renderRaceDay('2026-12-28');

  await pressButton(user, 'Latest race day: Sun, Dec 27');

  expect(await screen.findByRole('button', { name: /^Arima Kinen/ })).toBeOnTheScreen();
});

it('states the bundled years for a date before them', async () => {
  await renderRaceDay('2005-12-25');

  expect(await screen.findByText(/^Races are listed for 2006–2027/)).toBeOnTheScreen();
});

it('returns to today on "Today"', async () => {
  const { user } = await renderRaceDay('2026-12-26');

  await pressButton(user, 'Today');

  expect(await screen.findByRole('radio', { name: /^Sat, Jan 9/ })).toBeChecked();
});

describe('the day strip', () => {
  it('stays in position when an inner day is selected', async () => {
    const { user } = await renderRaceDay('2026-12-26');

    await selectOption(user, /^Thu, Dec 24/);

    expect(screen.getAllByRole('radio')[0]).toHaveAccessibleName(/^Wed, Dec 23/);
  });

  it('is centred on its first day when that day is selected', async () => {
    const { user } = await renderRaceDay('2026-12-26');

    await selectOption(user, /^Wed, Dec 23/);

    expect(screen.getAllByRole('radio')[0]).toHaveAccessibleName(/^Sun, Dec 20/);
  });
});

it.each([
  { elapsedMinutes: 9, expectedDate: 'Sun, Dec 27, 2026' },
  { elapsedMinutes: 10, expectedDate: 'Sat, Jan 9, 2027' },
])(
  'opens on $expectedDate, $elapsedMinutes minutes after a bet on Dec 27 was added',
  async ({ elapsedMinutes, expectedDate }) => {
    const { user, services } = await renderApp();
    await openBetForm(user);
    await saveBet(user);

    shiftClock(services, elapsedMinutes * 60_000);
    await pressButton(user, 'New bet');

    expect(screen.getByRole('button', { name: `Race date: ${expectedDate}` })).toBeOnTheScreen();
  },
);
