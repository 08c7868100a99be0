import { readFileSync } from 'node:fs';

import { assertProductionSources } from './productionSources';

interface ExportMetadata {
  fileMetadata: Record<string, { bundle: string }>;
}

function readExportedJson<Content>(relativePath: string): Content {
  return JSON.parse(readFileSync(`dist/${relativePath}`, 'utf8')) as Content;
}

const { fileMetadata } = readExportedJson<ExportMetadata>('metadata.json');

for (const [platform, { bundle }] of Object.entries(fileMetadata)) {
  const { sources } = readExportedJson<{ sources: string[] }>(`${bundle}.map`);
  assertProductionSources(sources);
  console.log(`${platform}: ${sources.length} modules, none of them development code`);
}
