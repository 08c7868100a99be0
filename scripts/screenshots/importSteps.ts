import type { FileContent } from '@test/csv/csvPipeline';

import type { ScenarioContext } from './defineScenario';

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
