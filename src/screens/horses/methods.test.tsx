import { screen } from '@testing-library/react-native';

import { addTestBet, addTestRace } from '@test/database/testDatabase';
import {
  openHorses,
  renderFormOfBet,
  saveAndReadBet,
  toggleNumbers,
} from '@test/screens/betFormActions';
import { renderApp } from '@test/screens/renderApp';
import { pressButton, selectOption } from '@test/screens/userActions';

async function renderHorses(betType, methodName) {
  const app = await renderFormOfBet({ betType });
  await openHorses(app.user);
  if (methodName) {
    await selectOption(app.user, methodName);
  }
  return app;
}

async function saveSelection(app) {
  await pressButton(app.user, /^Use these/);
  return (await saveAndReadBet(app)).selection;
}

it.each([
  { betType: 'win', expectedNames: [] },
  { betType: 'trio', expectedNames: ['Single', 'Box', 'Wheel', 'Formation'] },
  { betType: 'bracket_exacta', expectedNames: ['Single', 'Box'] },
])('offers the methods of $betType', async ({ betType, expectedNames }) => {
  await renderHorses(betType);

  const names = screen.queryAllByRole('radio').map((radio) => radio.props.accessibilityLabel);
  expect(names).toEqual(expectedNames);
});

it('stores a single in finishing order', async () => {
  const app = await renderHorses('exacta');

  await toggleNumbers(app.user, '2nd', [3]);
  await toggleNumbers(app.user, '1st', [7]);

  expect(await saveSelection(app)).toEqual({ method: 'single', combinations: [[7, 3]] });
});

it('stores a list of singles', async () => {
  const app = await renderHorses('quinella');

  await toggleNumbers(app.user, 'Horse numbers', [7, 3]);
  await pressButton(app.user, 'Add another combination');
  await toggleNumbers(app.user, 'Horse numbers', [1, 5]);

  expect((await saveSelection(app)).combinations).toEqual([
    [3, 7],
    [1, 5],
  ]);
});

it('stores two keys in their chosen positions', async () => {
  const app = await renderHorses('trifecta', 'Wheel');

  await toggleNumbers(app.user, 'Key horses', [9, 2]);
  await selectOption(app.user, '1st & 3rd');
  await toggleNumbers(app.user, 'With', [4, 3]);

  expect(await saveSelection(app)).toEqual({
    method: 'wheel',
    keys: [9, 2],
    keyPositions: [1, 3],
    partners: [3, 4],
  });
});

it('stores a multi', async () => {
  const app = await renderHorses('exacta', 'Wheel');

  await toggleNumbers(app.user, 'Key horse', [1]);
  await selectOption(app.user, 'Multi');
  await toggleNumbers(app.user, 'With', [2, 3]);

  expect(await saveSelection(app)).toEqual({ method: 'multi', keys: [1], partners: [2, 3] });
});

it('stores a formation', async () => {
  const app = await renderHorses('quinella', 'Formation');

  await toggleNumbers(app.user, 'First horse', [1, 2]);
  await toggleNumbers(app.user, 'Second horse', [2, 3]);

  expect(await saveSelection(app)).toEqual({
    method: 'formation',
    groups: [
      [1, 2],
      [2, 3],
    ],
  });
});

it('stores a bracket paired with itself', async () => {
  const app = await renderHorses('bracket_quinella');

  await toggleNumbers(app.user, 'First bracket', [3]);
  await toggleNumbers(app.user, 'Second bracket', [3]);

  expect((await saveSelection(app)).combinations).toEqual([[3, 3]]);
});

it('disables a key among the partners', async () => {
  const { user } = await renderHorses('trio', 'Wheel');

  await toggleNumbers(user, 'Key horses', [4]);

  expect(screen.getByLabelText('With: 4')).toBeDisabled();
});

it('restores the numbers on changing the method back', async () => {
  const { user } = await renderHorses('trio', 'Box');
  await toggleNumbers(user, 'Horse numbers', [1, 4, 9, 12]);

  await selectOption(user, 'Single');
  await selectOption(user, 'Box');

  expect(screen.getByText('4 combinations')).toBeOnTheScreen();
});

it.each([
  { betType: 'win', courseId: 'nakayama', expectedCount: 18 },
  { betType: 'win', courseId: 'overseas', expectedCount: 24 },
  { betType: 'bracket_quinella', courseId: 'nakayama', expectedCount: 2 * 8 },
])(
  'has $expectedCount numbers for $betType at $courseId',
  async ({ betType, courseId, expectedCount }) => {
    const { user } = await renderApp({
      seedDatabase: async (database) => {
        const race = await addTestRace(database, { courseId, name: 'Test Stakes' });
        await addTestBet(database, { raceId: race.id, betType });
      },
    });
    await pressButton(user, /^Test Stakes/);

    await openHorses(user);

    expect(screen.getAllByRole('checkbox')).toHaveLength(expectedCount);
  },
);
