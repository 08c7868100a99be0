import { createScope } from './scope';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it.each([
  [999, 0],
  [1000, 1],
])('with delayMs 1000, after %d ms the reply count is %d', async (elapsedMs, replyCount) => {
  const scope = createScope({ getTimeMs: Date.now });
  const handleReply = jest.fn();
  scope.setSwitches({ delayMs: 1000 });

  scope.handleRequest('POST /auth/login/options', { token: '', body: {} }).then(handleReply);
  await jest.advanceTimersByTimeAsync(elapsedMs);

  expect(handleReply).toHaveBeenCalledTimes(replyCount);
});
