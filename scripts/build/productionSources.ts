/** Metro writes each source's path from the project root, with a leading slash. */
const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev|test|e2e|scripts)\/|^\/src\/.*\.test\./;
const ENTRY_SOURCE = '/index.ts';

/** Throws unless sources, from a source map, are those of the production entry alone. */
export function assertProductionSources(sources: string[]): void {
  // If the path format changes, the pattern matches nothing and the check would always pass.
  if (!sources.includes(ENTRY_SOURCE)) {
    throw new Error(`Expected ${ENTRY_SOURCE} among the ${sources.length} sources of the bundle`);
  }
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
  if (developmentSources.length > 0) {
    throw new Error(`The bundle contains development code: ${developmentSources.join(', ')}`);
  }
}
