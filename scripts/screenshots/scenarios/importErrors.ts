import { readSample } from '@test/csv/csvPipeline';

import { defineScenario, type ScenarioContext } from '../defineScenario';
import { EMPTY_ACCOUNT, WORKBOOK } from '../importSamples';
import { type Files, pickFiles } from '../importSteps';

const PHOTO = Buffer.from('ffd8ffe000104a464946', 'hex');

async function showFileErrors(context: ScenarioContext, files: Files) {
  await pickFiles(context, files);
  await context.app.waitForText(context.t('csvFile.fileErrors.chooseAnother'));
}

defineScenario('file-error-photo', EMPTY_ACCOUNT, (context) =>
  showFileErrors(context, { 'IMG_0412.jpg': PHOTO }),
);

defineScenario('file-error-several', EMPTY_ACCOUNT, (context) =>
  showFileErrors(context, {
    'keiba.xlsx': WORKBOOK,
    '投票内容照会.pdf': '%PDF-1.7',
    'hanasa-2027-01-09.csv': readSample('layouts/truncated-export.csv').fill(0xff, 70, 71),
  }),
);

defineScenario('file-invalid-rows', EMPTY_ACCOUNT, async (context) => {
  await pickFiles(context, { 'keiba.csv': readSample('layouts/silent-misreads.csv') });
  await context.app.waitForText(context.t('csvFile.rowNumber', { rowNumber: 2 }));
});
