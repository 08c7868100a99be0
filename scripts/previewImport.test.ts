import { spawnSync } from 'node:child_process';
import path from 'node:path';

const SAMPLE_DIRECTORY = path.resolve(__dirname, '../test/fixtures/csv');

function runPreview(...fileNames) {
  return spawnSync('npm', ['run', '-s', 'preview-import', '--', ...fileNames], {
    cwd: SAMPLE_DIRECTORY,
    encoding: 'utf8',
  });
}

it("prints the preview of a file in the caller's directory as JSON", () => {
  const { stdout } = runPreview('jra-12-columns.csv');

  expect(JSON.parse(stdout)).toMatchObject({
    validRowCount: 3,
    duplicateRowCount: 0,
    invalidRowCount: 0,
    refundedRowCount: 1,
    masterRaceBetCount: 1,
    stakeYen: 1700,
    payoutYen: 1360,
    bets: [{ raceName: 'Tokyo 4R' }, { betType: 'trifecta' }, { courseId: 'kochi' }],
    invalidRows: [],
  });
});

it('prints the change to an account that --account fills', () => {
  const { stdout } = runPreview(
    ...['--account', 'jra-overseas.csv', '--account', 'matching/partial-refund.account.csv'],
    'matching/partial-refund.csv',
  );

  expect(JSON.parse(stdout)).toMatchObject({ validRowCount: 0, stakeYen: -400, payoutYen: 0 });
});

it('exits with 1 and the reason for a file that it cannot read', () => {
  expect(runPreview('expected.json')).toMatchObject({
    status: 1,
    stdout: '',
    stderr: expect.stringContaining('Cannot import expected.json: '),
  });
});

it('exits with 1 and the usage when no file is given', () => {
  expect(runPreview()).toMatchObject({ status: 1, stderr: expect.stringContaining('Usage:') });
});
