import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

/** Writes the database that each test copies, once a run. */
export default function createSeededSnapshot(): void {
  const directory = mkdtempSync(path.join(tmpdir(), 'hanasa-'));
  const filePath = path.join(directory, 'snapshot.db');
  process.once('exit', () => rmSync(directory, { recursive: true }));

  // Jest resolves no path alias in a global setup, so tsx runs the app's code.
  const scriptPath = path.join(__dirname, '../database/writeSeededSnapshot.ts');
  execFileSync(process.execPath, ['--import', 'tsx', scriptPath, filePath], { stdio: 'inherit' });
  process.env.SEEDED_SNAPSHOT_PATH = filePath;
}
