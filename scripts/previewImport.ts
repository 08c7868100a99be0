/** Prints, as JSON, the import preview of one file against an account that other files fill. */
import { readFile, stat } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { listMissingFields } from '@/csv/columns/mapping';
import { getDateInJapan } from '@/domain/dates';
import { listAddedBets } from '@/domain/importPlan';
import { listMasterRaces } from '@/domain/masterData';
import { ignoreProgress } from '@/domain/progress';
import { formatSelection } from '@/domain/selection/formatSelection';
import { createRaceLookup, type StoredBet, type StoredRecords } from '@/domain/storedRecords';
import { openFiles, type ReadFile, readFiles } from '@/hooks/import/importPipeline';
import { createImportPreview, type ImportPreview, NO_ANSWERS } from '@/import/importPreview';
import { createI18n } from '@/locales/i18n';
import {
  describeFileError,
  describeInvalidRow,
  describeMissingFields,
} from '@/screens/import/fileMessages';

const USAGE = 'Usage: npm run -s preview-import -- [--account FILE]... FILE';

const { t } = createI18n('en');

function createReport(file: ReadFile, preview: ImportPreview) {
  const { summary, plan } = preview;
  const getRace = createRaceLookup(preview.result.races);
  const duplicateRows = preview.duplicates.flatMap((match) => match.rows);
  const refundedDuplicateCount = duplicateRows.filter((row) => row.stakeYen === 0).length;

  function describeBet({ raceId, betType, selection, ...bet }: StoredBet) {
    const race = getRace(raceId);
    return {
      date: race.date,
      courseId: race.courseId,
      masterRaceId: race.source === 'master' ? race.id : null,
      raceNumber: race.raceNumber,
      raceName: race.name.en,
      grade: race.grade,
      surface: race.surface,
      distanceM: race.distanceM,
      betType,
      selection: selection && formatSelection(selection, betType),
      stakeYen: bet.stakeYen,
      refundYen: bet.refundYen,
      payoutYen: bet.payoutYen,
      isPending: bet.isPending,
      note: bet.note,
    };
  }

  return {
    validRowCount: summary.addedBetCount,
    duplicateRowCount: duplicateRows.length - refundedDuplicateCount,
    invalidRowCount: file.invalidRows.length,
    refundedRowCount: summary.refundedBetCount + refundedDuplicateCount,
    updatedBetCount: summary.updatedBetCount,
    removedBetCount: summary.removedBetCount,
    masterRaceBetCount: preview.masterRaceBetCount,
    ...summary.amounts,
    ignoredColumns: file.ignoredHeaders,
    bets: listAddedBets(plan)
      .filter((bet) => bet.stakeYen > 0)
      .map(describeBet),
    updatedBets: plan.betOperations.flatMap(({ before, after }) =>
      before && after ? describeBet(after) : [],
    ),
    questions: preview.matchQuestions.map(({ kind, answer, rows, bets }) => ({
      kind,
      answer,
      rows: rows.map(describeBet),
      bets: bets.map(describeBet),
    })),
    invalidRows: file.invalidRows.map((row) => ({
      rowNumber: row.rowNumber,
      column: row.field,
      value: row.value,
      reason: row.reason,
      message: describeInvalidRow(row, t),
      date: row.date,
      stakeYen: row.stakeYen,
    })),
  };
}

async function createSourceFile(name: string) {
  // npm runs a script in the project root, and passes the caller's directory as INIT_CWD.
  const filePath = path.resolve(String(process.env.INIT_CWD ?? ''), name);
  const { size: sizeBytes } = await stat(filePath);
  return { name, sizeBytes, readBytes: () => readFile(filePath) };
}

async function readNamedFiles(names: string[]): Promise<ReadFile[]> {
  const sourceFiles = await Promise.all(names.map(createSourceFile));
  const { files, failedFiles } = await openFiles(sourceFiles, async () => null, ignoreProgress);
  if (failedFiles[0]) {
    const { name, error } = failedFiles[0];
    throw new Error(`Cannot import ${name}: ${describeFileError(error, t)}`);
  }
  for (const { name, mapping } of files) {
    const missingFields = listMissingFields(mapping);
    if (missingFields.length > 0) {
      throw new Error(`Cannot import ${name}: ${describeMissingFields(missingFields, t)}`);
    }
  }
  return readFiles(files, getDateInJapan(Date.now()), ignoreProgress);
}

async function printPreview(): Promise<void> {
  const { values, positionals } = parseArgs({
    options: { account: { type: 'string', multiple: true, default: [] } },
    allowPositionals: true,
  });
  if (positionals.length !== 1) {
    throw new Error(USAGE);
  }

  const files = await readNamedFiles([...values.account, ...positionals]);
  let account: StoredRecords = { races: listMasterRaces(), bets: [] };
  for (const file of files) {
    const preview = await createImportPreview([file], account, NO_ANSWERS, ignoreProgress);
    account = preview.result;
    if (file === files.at(-1)) {
      console.log(JSON.stringify(createReport(file, preview), null, 2));
    }
  }
}

printPreview().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
