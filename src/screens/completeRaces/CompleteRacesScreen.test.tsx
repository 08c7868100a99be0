import { screen } from '@testing-library/react-native';

import { renderAnalysis } from '@test/screens/analysisActions';
import { fillField, pressButton, selectOption } from '@test/screens/userActions';

async function renderCompleteRaces(raceNumbers) {
  const bets = raceNumbers.map((raceNumber) => ({
    race: { raceNumber, surface: null, distanceM: null },
  }));
  const renderResult = await renderAnalysis('Heatmap', bets);
  await pressButton(renderResult.user, 'Add distances');
  return renderResult;
}

async function selectDirt1200(user) {
  await selectOption(user, 'Dirt');
  await selectOption(user, '1,200');
}

it('moves to the next race after two taps', async () => {
  const { user } = await renderCompleteRaces([1, 2]);

  await selectDirt1200(user);

  expect(await screen.findByText('Nakayama 2R')).toBeOnTheScreen();
});

it('accepts the distance before the surface', async () => {
  const { user } = await renderCompleteRaces([1]);

  await selectOption(user, '1,200');
  await selectOption(user, 'Turf');

  expect(await screen.findByText('Saved: Turf 1,200 m')).toBeOnTheScreen();
});

it('counts a completed race in the heatmap', async () => {
  const { user } = await renderCompleteRaces([1]);

  await selectDirt1200(user);
  await pressButton(user, 'Done');

  expect(
    await screen.findByRole('radio', { name: 'Nakayama · Short, 0.0%, 1 bet' }),
  ).toBeOnTheScreen();
});

describe('with a typed distance', () => {
  async function saveDirtDistance(distanceText) {
    const { user } = await renderCompleteRaces([1]);
    await selectOption(user, 'Dirt');
    await fillField(user, 'Distance', distanceText);
    await pressButton(user, 'Save');
  }

  it('saves 1,150 m, which has no shortcut', async () => {
    await saveDirtDistance('1150');

    expect(await screen.findByText('Saved: Dirt 1,150 m')).toBeOnTheScreen();
  });

  it('states the limits for 50 m', async () => {
    await saveDirtDistance('50');

    expect(await screen.findByText(/200 m.*5,000 m/)).toBeOnTheScreen();
  });
});

it('returns to the race on Undo', async () => {
  const { user } = await renderCompleteRaces([1, 2]);
  await selectDirt1200(user);
  await screen.findByText('Nakayama 2R');

  await pressButton(user, 'Undo');

  expect(await screen.findByText('Nakayama 1R')).toBeOnTheScreen();
});

it('offers the skipped races again after the last race', async () => {
  const { user } = await renderCompleteRaces([1]);
  await pressButton(user, 'Skip');

  await pressButton(user, 'Review skipped races');

  expect(await screen.findByText('Nakayama 1R')).toBeOnTheScreen();
});

it('keeps the selection when saving fails', async () => {
  const { user, faultInjector } = await renderCompleteRaces([1]);
  faultInjector.failOnSql(/INSERT INTO races/);

  await selectDirt1200(user);
  await screen.findByText('Could not save. Try again.');

  expect(screen.getByRole('radio', { name: '1,200' })).toBeChecked();
});
