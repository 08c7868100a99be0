import { env } from 'node:process';
import { setTimeout as sleep } from 'node:timers/promises';

import concurrently from 'concurrently';

const POLL_INTERVAL_MS = 200;

const { APP_PORT = '8081', AUTH_SERVER_PORT = '8787' }: NodeJS.Dict<string> = env;
const appUrl = `http://localhost:${APP_PORT}`;

async function isResponding(url: string): Promise<boolean> {
  try {
    await fetch(url, { method: 'HEAD' });
    return true;
  } catch {
    return false;
  }
}

async function waitForResponse(url: string): Promise<void> {
  while (!(await isResponding(url))) {
    // An unreferenced timer lets this process exit when a server fails to start.
    await sleep(POLL_INTERVAL_MS, undefined, { ref: false });
  }
}

async function printAddressWhenReady(): Promise<void> {
  await waitForResponse(`http://localhost:${AUTH_SERVER_PORT}`);
  await waitForResponse(appUrl);
  console.log(`
Hanasa is ready.

  In a browser  ${appUrl}
  On a phone    scan the QR code with a development build, or press s for Expo Go
                (see docs/development.md)

The first load compiles the app, which can take a minute. Ctrl-C stops both servers.
`);
}

console.log('Starting Hanasa with stand-in passkeys.');

const { result } = concurrently(
  [
    // The tsx command starts a child process, which would outlive a kill during its start.
    { command: 'node --import tsx dev/authServer/main.ts', env: { AUTH_SERVER_PORT } },
    {
      command: `expo start dev --dev-client --port ${APP_PORT}`,
      env: { EXPO_OFFLINE: '1', EXPO_PUBLIC_AUTH_SERVER_PORT: AUTH_SERVER_PORT },
    },
  ],
  // Raw mode passes the terminal through, which Expo needs for its QR code and key commands.
  { raw: true, killOthersOn: ['success', 'failure'], successCondition: 'first' },
);

// The command that failed has already printed its error.
result.catch(() => (process.exitCode = 1));

void printAddressWhenReady();
