import type { FileContent } from '@test/csv/csvPipeline';
import { createTestServices, type TestServices } from '@test/services/testServices';

import { openSetting } from './accountActions';
import { renderApp, type User } from './renderApp';

export function renderAppAt(isoTime: string) {
  const services = createTestServices();
  services.clock.getTimeMs.mockReturnValue(Date.parse(isoTime));
  return renderApp({ services });
}

/** Makes the file picker return contentsByName. */
export function setPickedFiles(
  { fileExchange }: TestServices,
  contentsByName: Record<string, FileContent>,
): void {
  const getBytes = (name: string) => Buffer.from(contentsByName[name] ?? '');
  fileExchange.pickFiles.mockResolvedValue(
    Object.keys(contentsByName).map((name) => ({
      name,
      uri: `file:///${name}`,
      sizeBytes: getBytes(name).length,
    })),
  );
  fileExchange.readBytes.mockImplementation(({ name }) => Promise.resolve(getBytes(name)));
}

/** Goes from any tab to the Import screen for one file with this content. */
export async function openImport(
  { user, services }: { user: User; services: TestServices },
  content: FileContent,
): Promise<void> {
  setPickedFiles(services, { 'bets.csv': content });
  await openSetting(user, 'Import CSV');
}
