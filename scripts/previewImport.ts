/** Prints, as JSON, the import preview of one file against an empty account. */
import { readFile, stat } from 'node:fs/promises';
import path from 'node:path';

import { readFiles } from '@/csv/file/readFiles';
import {
  createImportPreview,
  type ImportPreview,
  INITIAL_ANSWERS,
} from '@/csv/preview/importPreview';
import { getDateInJapan } from '@/domain/dates';
import { listMasterRaces } from '@/domain/masterData';
import { ignoreProgress } from '@/domain/progress';
import { createI18n } from '@/locales/i18n';
import { describeInvalidRow, describeRefusal } from '@/screens/import/importMessages';

const { t } = createI18n('en');

function createReport({ changes, duplicateRows, invalidRows, refundedRows }: ImportPreview) {
  return {
    validRowCount: changes.addedBets.length,
    duplicateRowCount: duplicateRows.length,
    invalidRowCount: invalidRows.length,
    refundedRowCount: refundedRows.length,
    masterRaceBetCount: changes.masterRaceBetCount,
    ...changes.addedAmounts,
    bets: changes.addedBets.map(({ race, betType, stakeYen, payoutYen, note }) => ({
      date: race.date,
      courseId: race.courseId,
      masterRaceId: race.storedRace?.id ?? null,
      raceNumber: race.raceNumber,
      raceName: race.name.en,
      grade: race.grade,
      surface: race.surface,
      distanceM: race.distanceM,
      betType,
      stakeYen,
      payoutYen,
      note,
    })),
    invalidRows: invalidRows.map((row) => ({
      rowNumber: row.rowNumber,
      column: row.column,
      value: row.value,
      reason: row.reason,
      message: describeInvalidRow(row, t),
    })),
  };
}

async function printPreview([fileArgument, ...otherArguments]: string[]): Promise<void> {
  if (fileArgument === undefined || otherArguments.length > 0) {
    throw new Error('Usage: npm run -s preview-import -- FILE');
  }
  // npm runs a script in the project root, and passes the caller's directory as INIT_CWD.
  const filePath = path.resolve(String(process.env.INIT_CWD ?? ''), fileArgument);
  const { size: sizeBytes } = await stat(filePath);
  const file = { name: fileArgument, sizeBytes, readBytes: () => readFile(filePath) };

  const { ticketFiles, refusedFiles } = await readFiles(
    [file],
    getDateInJapan(Date.now()),
    ignoreProgress,
  );
  if (refusedFiles[0]) {
    throw new Error(`Refused ${fileArgument}: ${describeRefusal(refusedFiles[0].refusal, t)}`);
  }
  const emptyAccount = { races: listMasterRaces(), bets: [], revision: 0 };
  const preview = await createImportPreview(
    ticketFiles,
    emptyAccount,
    INITIAL_ANSWERS,
    ignoreProgress,
  );
  console.log(JSON.stringify(createReport(preview), null, 2));
}

printPreview(process.argv.slice(2)).catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
