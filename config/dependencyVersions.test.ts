import { spawnSync } from 'node:child_process';
import path from 'node:path';

import { version as reanimatedVersion } from 'react-native-reanimated/package.json';

// Earlier versions can drop a finished animation's value, which hides a sheet's buttons.
it('has Reanimated 4.5.5 or later', () => {
  const order = reanimatedVersion.localeCompare('4.5.5', 'en', { numeric: true });

  expect(order).toBeGreaterThanOrEqual(0);
});

it("passes Expo's version check, so that `expo install --fix` downgrades nothing", () => {
  const { status, stdout } = spawnSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'install', '--check', '--json'],
    {
      cwd: path.resolve(__dirname, '..'),
      env: {
        PATH: process.env.PATH,
        EXPO_OFFLINE: '1',
        API_URL: 'https://api.example.com',
        RP_ID: 'example.com',
      },
      encoding: 'utf8',
    },
  );

  expect({ status, stdout }).toMatchObject({ status: 0 });
});
