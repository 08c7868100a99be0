import type { FileContent } from '@test/csv/csvPipeline';

import type { ScenarioContext } from './defineScenario';
import { JRA_SUNDAY } from './importSamples';

export type Files = Record<string, FileContent>;

export async function pickFiles({ app, t }: ScenarioContext, files: Files) {
  await app.tapControl(t('common.tabs.Settings'), 'tab');
  await app.pickFiles(
    new RegExp(t('account.settings.importSources')),
    Object.entries(files).map(([name, content]) => ({
      name,
      mimeType: 'text/csv',
      buffer: Buffer.from(content),
    })),
  );
}

export async function previewFiles(context: ScenarioContext, files: Files) {
  await pickFiles(context, files);
  await context.app.waitForText(context.t('csv.previewTitle'));
}

export async function openQuestions(context: ScenarioContext, files: Files, count: number) {
  await pickFiles(context, files);
  await context.app.waitForText(context.t('csv.matches.title', { count }));
}

export async function confirmImport(context: ScenarioContext, databaseWrite?: 'hang' | 'fail') {
  await previewFiles(context, JRA_SUNDAY);
  await context.app.setControls({ faults: { databaseWrite } });
  await context.app.tapControl(context.t('csv.confirm.addedBets', { count: 12 }));
}
