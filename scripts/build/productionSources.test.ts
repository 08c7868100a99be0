import { assertProductionSources } from './productionSources';

it("accepts the app's sources and a library's own dev directory", () => {
  const sources = ['/index.ts', '/src/App.tsx', '/node_modules/library/dev/index.js'];

  expect(() => assertProductionSources(sources)).not.toThrow();
});

it.each(['/dev/demoAccount.ts', '/test/database/testDatabase.ts', '/src/domain/dates.test.ts'])(
  'rejects a bundle that contains %s',
  (source) => {
    expect(() => assertProductionSources(['/index.ts', source])).toThrow(
      `The bundle contains development code: ${source}`,
    );
  },
);

it('rejects sources in an unknown path format', () => {
  expect(() => assertProductionSources(['index.ts'])).toThrow('Expected /index.ts among');
});
