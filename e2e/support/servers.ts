import path from 'node:path';
import { env } from 'node:process';

import type { PlaywrightTestConfig } from '@playwright/test';

const EXPORT_PORT = 8091;
const AUTH_SERVER_PORT = 8797;
const DEV_AUTH_SERVER_PORT = 8787;
const EXPORT_TIMEOUT_MS = 600_000;

const rootDirectory = path.resolve(__dirname, '../..');

/** The address of a running `npm run dev`, which then replaces the servers of createWebServers. */
const { DEV_SERVER_URL }: NodeJS.Dict<string> = env;

export const appUrl = DEV_SERVER_URL ?? `http://localhost:${EXPORT_PORT}`;
export const authServerUrl = `http://localhost:${DEV_SERVER_URL ? DEV_AUTH_SERVER_PORT : AUTH_SERVER_PORT}`;

/** Returns the servers that Playwright starts: an export of the dev entry, and its auth server. */
export function createWebServers({
  isMinified,
}: {
  isMinified: boolean;
}): PlaywrightTestConfig['webServer'] {
  if (DEV_SERVER_URL) {
    return [];
  }
  const exportCommand = `npx expo export --platform web ${isMinified ? '' : '--no-minify'}`;
  return [
    {
      name: 'Dev entry export',
      command: `${exportCommand} && npx expo serve --port ${EXPORT_PORT}`,
      cwd: path.join(rootDirectory, 'dev'),
      env: { EXPO_OFFLINE: '1' },
      port: EXPORT_PORT,
      timeout: EXPORT_TIMEOUT_MS,
    },
    {
      name: 'Stand-in auth server',
      command: 'npx tsx dev/authServer/main.ts',
      cwd: rootDirectory,
      env: { AUTH_SERVER_PORT: String(AUTH_SERVER_PORT) },
      port: AUTH_SERVER_PORT,
    },
  ];
}
