import { act } from '@testing-library/react-native';

import { deleteBet } from '@/database/betWrites';
import { useDatabaseMutation } from '@/hooks/database/useDatabaseMutation';
import { openSeededConnection } from '@test/database/seededSnapshot';
import { createTestDatabase } from '@test/database/testDatabase';
import { addLaterBets } from '@test/screens/betListActions';
import { advanceTime } from '@test/screens/renderApp';
import { renderDatabaseHook } from '@test/screens/renderDatabaseHook';

import { usePagedBets } from './usePagedBets';

function useBetIds(filter) {
  const { query, setVisibleIndex } = usePagedBets(filter);
  const { mutate } = useDatabaseMutation(deleteBet);
  return { betIds: query.data?.bets.map((bet) => bet.id), setVisibleIndex, deleteBet: mutate };
}

async function runAction(action) {
  act(action);
  await advanceTime(10);
}

/** Renders a list of 400 bets, and scrolls it to row 240. */
async function renderScrolledList() {
  const connection = openSeededConnection();
  const database = await createTestDatabase({ connection });
  await addLaterBets(database, 400);
  const hook = await renderDatabaseHook(database, useBetIds, {});
  for (const rowIndex of [80, 120, 160, 200, 240]) {
    await runAction(() => hook.result.current.setVisibleIndex(rowIndex));
  }
  return { ...hook, connection, database };
}

it('loads one page beyond the visible page', async () => {
  const { result } = await renderScrolledList();

  expect(new Set(result.current.betIds).size).toBe(320);
});

it('keeps every other row in place after a visible bet is deleted', async () => {
  const { result } = await renderScrolledList();
  const { betIds } = result.current;

  await runAction(() => result.current.deleteBet(betIds[245]));

  expect(result.current.betIds.slice(0, 319)).toEqual(betIds.filter((id) => id !== betIds[245]));
});

it('reads only three pages and one row after a write', async () => {
  const { result, connection } = await renderScrolledList();
  const readRows = jest.spyOn(connection, 'getAllAsync');

  await runAction(() => result.current.deleteBet(result.current.betIds[245]));

  const rowSets = await Promise.all(readRows.mock.results.map(({ value }) => value));
  expect(rowSets.flat()).toHaveLength(121);
});

it('reads an earlier page again when the list scrolls back to it', async () => {
  const { result } = await renderScrolledList();
  const [deletedId] = result.current.betIds;
  await runAction(() => result.current.deleteBet(deletedId));

  await runAction(() => result.current.setVisibleIndex(0));

  expect(result.current.betIds).not.toContain(deletedId);
});

it('starts at the first pages when the filter changes', async () => {
  const { result, rerender } = await renderScrolledList();

  await runAction(() => rerender({ betType: 'win' }));

  expect(result.current.betIds).toHaveLength(120);
});
