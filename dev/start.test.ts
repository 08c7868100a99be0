import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';

const LISTEN_LATE_SCRIPT = `setTimeout(() => {
  require('node:http').createServer((_, response) => response.end('app')).listen(process.argv.at(-1));
}, 1500);`;

let child;
let childExit;
let binDirectory;

async function findFreePort() {
  const server = createServer().listen(0);
  await once(server, 'listening');
  const { port } = server.address();
  server.close();
  return String(port);
}

/** Runs start.ts with expoScript in place of Expo. Returns the printed address, or null at exit. */
async function startAndReadAddress(expoScript) {
  binDirectory = mkdtempSync(path.join(tmpdir(), 'hanasa-'));
  writeFileSync(path.join(binDirectory, 'expo'), `#!/usr/bin/env node\n${expoScript}`, {
    mode: 0o755,
  });
  const searchPath = [binDirectory, path.resolve('node_modules/.bin'), process.env.PATH];
  child = spawn(process.execPath, ['--import', 'tsx', 'dev/start.ts'], {
    env: {
      ...process.env,
      PATH: searchPath.join(path.delimiter),
      APP_PORT: await findFreePort(),
      AUTH_SERVER_PORT: await findFreePort(),
    },
  });
  childExit = once(child, 'exit');
  for await (const line of createInterface(child.stdout)) {
    const address = /In a browser\s+(\S+)/.exec(line)?.[1];
    if (address) {
      return address;
    }
  }
  return null;
}

afterEach(async () => {
  child.kill();
  await childExit;
  rmSync(binDirectory, { recursive: true });
});

it('prints the address once the app can be opened', async () => {
  const address = await startAndReadAddress(LISTEN_LATE_SCRIPT);

  const response = await fetch(address);

  expect(await response.text()).toBe('app');
});

it('exits with no address when Expo fails to start', async () => {
  expect(await startAndReadAddress('process.exit(1);')).toBeNull();
});
