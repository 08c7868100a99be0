import { spawn } from 'node:child_process';
import { on } from 'node:events';
import path from 'node:path';
import { createInterface, type Interface } from 'node:readline';
import { text as readText } from 'node:stream/consumers';

import { TEST_ENVIRONMENT } from './testEnvironment';

const SERVER_DIRECTORY = path.join(__dirname, '..');
const LISTENING_PATTERN = /"Server listening at (.+?)"/;

interface ServerProcess {
  url: string;
  /** Emits a `line` event for each log entry. */
  logReader: Interface;
  /** Sends SIGTERM and returns the exit code. */
  stop: () => Promise<number | null>;
}

/** Runs the server's entry point in a child process. Rejects with its stderr if it exits early. */
export async function startServerProcess(
  environment: Record<string, string>,
): Promise<ServerProcess> {
  const child = spawn(process.execPath, ['--import', 'tsx', 'src/main.ts'], {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, ...TEST_ENVIRONMENT, LOG_LEVEL: 'info', ...environment },
  });
  const exitCode = new Promise<number | null>((resolve) => child.on('close', resolve));
  const errorOutput = readText(child.stderr);
  const logReader = createInterface(child.stdout);

  const url = (await waitForLogMatch(logReader, LISTENING_PATTERN))?.[1];
  if (!url) {
    throw new Error(`The server exited with code ${await exitCode}: ${await errorOutput}`);
  }
  return {
    url,
    logReader,
    stop: () => {
      child.kill('SIGTERM');
      return exitCode;
    },
  };
}

/** Returns the match in the next log line that matches pattern, or null if the log ends first. */
export async function waitForLogMatch(
  logReader: Interface,
  pattern: RegExp,
): Promise<RegExpExecArray | null> {
  for await (const [line] of on(logReader, 'line', { close: ['close'] })) {
    const match = pattern.exec(String(line));
    if (match) {
      return match;
    }
  }
  return null;
}
