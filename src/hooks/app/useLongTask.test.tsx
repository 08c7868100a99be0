import { act, renderHook } from '@testing-library/react-native';

import { TaskCancelledError, useLongTask } from './useLongTask';

function startLongTask() {
  jest.useFakeTimers();
  const hook = renderHook(useLongTask);
  let reportProgress;
  act(() => {
    reportProgress = hook.result.current.startTask();
  });
  return { ...hook, reportProgress };
}

it('does not render progress within a time slice', async () => {
  const { result, reportProgress } = startLongTask();

  await act(() => reportProgress(0.5));

  expect(result.current.progress).toBe(0);
});

it('renders progress when the time slice is over', async () => {
  const { result, reportProgress } = startLongTask();

  jest.advanceTimersByTime(40);
  await act(() => Promise.all([reportProgress(0.5), jest.advanceTimersByTimeAsync(0)]));

  expect(result.current.progress).toBe(0.5);
});

it('cancels the task on unmount', async () => {
  const { unmount, reportProgress } = startLongTask();

  unmount();

  await expect(reportProgress(0.5)).rejects.toThrow(TaskCancelledError);
});
