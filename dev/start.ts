import { env } from 'node:process';

import concurrently from 'concurrently';

const { APP_PORT = '8081', AUTH_SERVER_PORT = '8787' }: NodeJS.Dict<string> = env;

console.log(`
Starting Hanasa with stand-in passkeys.

  In a browser  http://localhost:${APP_PORT}
  On a phone    scan the QR code with a development build, or press s for Expo Go
                (see docs/development.md)

The first load compiles the app, which can take a minute. Ctrl-C stops both servers.
`);

const { result } = concurrently(
  [
    { command: 'tsx dev/authServer/main.ts', env: { AUTH_SERVER_PORT } },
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
