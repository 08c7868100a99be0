import { existsSync } from 'node:fs';
import path from 'node:path';
import { env } from 'node:process';

/** The headless shell comes first, because it starts no browser interface for each test. */
const EXECUTABLE_NAMES = [
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
];

/** On macOS a browser is an application bundle, which is not on PATH. */
const MACOS_EXECUTABLE_PATHS = [
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

/** Returns CHROMIUM_PATH, or else the first installed Chromium or Chrome. */
export function findChromiumPath(): string {
  const { CHROMIUM_PATH, PATH = '' }: NodeJS.Dict<string> = env;
  const candidatePaths = PATH.split(path.delimiter).flatMap((directory) =>
    EXECUTABLE_NAMES.map((name) => path.join(directory, name)),
  );
  const executablePath =
    CHROMIUM_PATH || [...candidatePaths, ...MACOS_EXECUTABLE_PATHS].find(existsSync);
  if (executablePath === undefined) {
    throw new Error(
      `None of ${EXECUTABLE_NAMES.join(', ')} is on PATH: install Chromium, or set CHROMIUM_PATH to its executable`,
    );
  }
  return executablePath;
}
