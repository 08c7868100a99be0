import * as Sentry from '@sentry/react-native';

import { allowConsoleError } from '@test/setup/consoleProblems';

import { createCrashReporter } from './crashReporter';

// Sentry starts an interval on import, which would keep Jest from exiting.
jest.mock('@sentry/react-native', () => {
  jest.useFakeTimers();
  return jest.requireActual('@sentry/react-native');
});

const DSN = 'https://key@sentry.invalid/1';
const STAKE = '7654300';
const NOTE = 'marked-note';
const RACE_NAME = '有馬記念';
const MARKED_TEXT = `${RACE_NAME} ${STAKE} ${NOTE}`;

// The real SDK runs, up to the request that it would send.
const fetchMock = jest.fn();

// Outside Hermes, Sentry replaces the global Promise in order to track rejections.
const enablePromiseRejectionTracker = jest.fn();
Object.assign(global, {
  HermesInternal: { hasPromise: () => true, enablePromiseRejectionTracker },
});

function createMarkedError() {
  const message = `Cannot save ${MARKED_TEXT}\n    at ${NOTE} (main.jsbundle:${STAKE}:1)`;
  const error = new TypeError(message, { cause: new Error(MARKED_TEXT) });
  error.stack = `TypeError: ${message}\n    at saveBet (address at main.jsbundle:1:52817)`;
  return error;
}

async function getRequestBodies(): Promise<string[]> {
  await jest.advanceTimersByTimeAsync(0);
  return fetchMock.mock.calls.map(([, request]) => request.body);
}

/** The event is the last line of its envelope. */
async function getSentEvents() {
  return (await getRequestBodies()).map((body) => JSON.parse(body.slice(body.lastIndexOf('\n'))));
}

beforeEach(() => {
  global.fetch = fetchMock.mockReset().mockResolvedValue({ status: 200, headers: new Headers() });
});

afterEach(() => {
  Sentry.getIsolationScope().clear();
  Sentry.getCurrentScope().setClient(undefined);
});

it('does not start Sentry without a DSN', () => {
  createCrashReporter(undefined).reportError(new Error('Render failed'));

  expect(Sentry.getClient()).toBeUndefined();
});

it('sends no marked amount, note or race name', async () => {
  const crashReporter = createCrashReporter(DSN);
  Sentry.addBreadcrumb({ category: 'console', message: MARKED_TEXT });
  Sentry.addBreadcrumb({ category: 'touch', data: { label: MARKED_TEXT } });
  Sentry.addBreadcrumb({ category: 'xhr', type: 'http', data: { url: MARKED_TEXT } });
  Sentry.addBreadcrumb({ category: 'screen', message: 'Bets', data: { params: MARKED_TEXT } });
  Sentry.setContext('bet', { note: MARKED_TEXT });
  Sentry.setExtra('bet', MARKED_TEXT);
  Sentry.setTag('bet', MARKED_TEXT);
  Sentry.setUser({ username: MARKED_TEXT });

  crashReporter.reportError(createMarkedError());
  crashReporter.reportError({ [NOTE]: STAKE, name: RACE_NAME });
  crashReporter.reportError(Object.assign(new Error('Renamed'), { name: MARKED_TEXT }));

  const requestBodies = await getRequestBodies();
  expect(requestBodies).toHaveLength(3);
  expect(requestBodies.join()).not.toMatch(/7654300|marked-note|有馬記念/);
});

it('sends the type of an error and its offset in the bundle', async () => {
  createCrashReporter(DSN).reportError(createMarkedError());

  const [event] = await getSentEvents();
  // Sentry counts columns from 1.
  expect(event.exception.values[0]).toMatchObject({
    type: 'TypeError',
    mechanism: { handled: false },
    stacktrace: { frames: [{ lineno: 1, colno: 52818 }] },
  });
});

it('sends an unhandled promise rejection without its message', async () => {
  createCrashReporter(DSN);
  const { onUnhandled } = enablePromiseRejectionTracker.mock.lastCall[0];
  // In development, Sentry also logs the rejection.
  allowConsoleError(/Possible Unhandled Promise Rejection/);

  onUnhandled(1, new RangeError(MARKED_TEXT));

  const [event] = await getSentEvents();
  expect(Object.keys(event.exception.values[0])).toEqual(['type', 'mechanism', 'stacktrace']);
});

it('sends the names of the screens that preceded an error', async () => {
  const crashReporter = createCrashReporter(DSN);

  crashReporter.recordScreen('Home');
  crashReporter.recordScreen('Settings');
  crashReporter.reportError(new Error('Render failed'));

  const [event] = await getSentEvents();
  expect(event.breadcrumbs).toMatchObject([{ message: 'Home' }, { message: 'Settings' }]);
});

it('tells Sentry not to store the IP address', async () => {
  createCrashReporter(DSN).reportError(new Error('Render failed'));

  const [event] = await getSentEvents();
  expect(event.sdk.settings).toEqual({ infer_ip: 'never' });
});

it('sends nothing while no error occurs', async () => {
  createCrashReporter(DSN).recordScreen('Home');
  Sentry.captureEvent({ message: 'Not an error' });

  expect(await getRequestBodies()).toEqual([]);
});

it('drops an event when Sentry is unreachable, and sends the next one', async () => {
  const crashReporter = createCrashReporter(DSN);
  fetchMock.mockRejectedValueOnce(new TypeError('Network request failed'));

  crashReporter.reportError(new TypeError('Dropped'));
  crashReporter.reportError(new RangeError('Delivered'));

  const attemptedTypes = (await getSentEvents()).map((event) => event.exception.values[0].type);
  expect(attemptedTypes).toEqual(['TypeError', 'RangeError']);
});
