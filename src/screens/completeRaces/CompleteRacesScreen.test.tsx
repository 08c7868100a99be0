import { screen } from '@testing-library/react-native';

import { renderAnalysis } from '@test/screens/analysisActions';
import { fillField, pressButton, selectOption } from '@test/screens/userActions';

async function renderCompleteRaces(raceNumbers, courseId = 'nakayama') {
  const bets = raceNumbers.map((raceNumber) => ({
    race: { courseId, raceNumber, surface: null, distanceM: null },
  }));
  const renderResult = await renderAnalysis('Heatmap', bets);
  await pressButton(renderResult.user, /no distance/);
  return renderResult;
}

function selectDirt1200(user) {
  return pressButton(user, 'Dirt 1,200');
}

it('moves to the next race after one tap', async () => {
  const { user } = await renderCompleteRaces([1, 2]);

  await selectDirt1200(user);

  expect(await screen.findByText('Nakayama 2R')).toBeOnTheScreen();
});

it('shows the course and number of a named race', async () => {
  const race = { raceNumber: 3, name: '3歳未勝利', surface: null, distanceM: null };
  const { user } = await renderAnalysis('Heatmap', [{ race }]);

  await pressButton(user, /no distance/);

  expect(await screen.findByLabelText('Dec 27, 2026, Nakayama 3R, 1 bet')).toBeOnTheScreen();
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

  it('asks for no surface at a course that has only one', async () => {
    const { user } = await renderCompleteRaces([1], 'kochi');

    await user.type(await screen.findByLabelText('Distance'), '1150');
    await pressButton(user, 'Save');

    expect(await screen.findByText('Saved: Dirt 1,150 m')).toBeOnTheScreen();
  });

  it('asks for the surface at a course that has several', async () => {
    const { user } = await renderCompleteRaces([1]);

    await fillField(user, 'Distance', '1150');
    await pressButton(user, 'Save');

    expect(await screen.findByRole('alert', { name: 'Choose a surface' })).toBeOnTheScreen();
  });

  it('keeps the distance when saving fails', async () => {
    const { user, faultInjector } = await renderCompleteRaces([1], 'kochi');
    await fillField(user, 'Distance', '1150');
    faultInjector.failOnSql(/INSERT INTO races/);

    await pressButton(user, 'Save');
    await screen.findByText('Could not save. Try again.');

    expect(screen.getByLabelText('Distance')).toHaveDisplayValue('1,150');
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

it('stays on the race when saving fails', async () => {
  const { user, faultInjector } = await renderCompleteRaces([1]);
  faultInjector.failOnSql(/INSERT INTO races/);

  await selectDirt1200(user);
  await screen.findByText('Could not save. Try again.');

  expect(screen.getByText('Nakayama 1R')).toBeOnTheScreen();
});
