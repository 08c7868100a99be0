import { spawnSync } from 'node:child_process';
import path from 'node:path';

it('declares the scene delegate that iOS 27 requires', () => {
  const { stdout } = spawnSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    {
      cwd: path.resolve(__dirname, '../dev'),
      env: { PATH: process.env.PATH, EXPO_OFFLINE: '1' },
      encoding: 'utf8',
    },
  );

  const { UISceneConfigurations } = JSON.parse(stdout).ios.infoPlist.UIApplicationSceneManifest;
  expect(UISceneConfigurations.UIWindowSceneSessionRoleApplication).toMatchObject([
    { UISceneDelegateClassName: 'EXExpoAppSceneDelegate' },
  ]);
});
