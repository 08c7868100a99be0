import { createTestDatabase } from '@test/database/testDatabase';
import { advanceTime } from '@test/screens/renderApp';
import { renderDatabaseHook } from '@test/screens/renderDatabaseHook';

import { useDatabaseQuery } from './useDatabaseQuery';

function useDelayedText({ text, delayMs }) {
  const { data, isPending } = useDatabaseQuery(
    [text],
    () => new Promise((resolve) => setTimeout(() => resolve(text), delayMs)),
  );
  return isPending ? 'loading' : data;
}

async function startSlowQuery() {
  const database = await createTestDatabase();
  const hook = await renderDatabaseHook(database, useDelayedText, { text: 'old', delayMs: 0 });
  await advanceTime(10);
  hook.rerender({ text: 'new', delayMs: 1000 });
  return hook;
}

it('keeps the previous data for as long as a fast query takes', async () => {
  const { result } = await startSlowQuery();

  await advanceTime(150);

  expect(result.current).toBe('old');
});

it('is pending while a slow query runs', async () => {
  const { result } = await startSlowQuery();

  await advanceTime(250);

  expect(result.current).toBe('loading');
});

it('does not bring the previous data back when the key changes while it is pending', async () => {
  const { result, rerender } = await startSlowQuery();
  await advanceTime(250);

  rerender({ text: 'newer', delayMs: 1000 });

  expect(result.current).toBe('loading');
});

it('keeps the data of a slow query while the next one starts', async () => {
  const { result, rerender } = await startSlowQuery();
  await advanceTime(250);
  await advanceTime(1000);

  rerender({ text: 'newer', delayMs: 50 });

  expect(result.current).toBe('new');
});
