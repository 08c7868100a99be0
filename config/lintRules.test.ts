import { Linter } from 'eslint';
import typescriptEslint from 'typescript-eslint';

import eslintConfig from '../eslint.config';

/** Returns the messages of the no-restricted-* rules for code in a file at filePath. */
function listRestrictions(filePath, code) {
  // Type-aware rules need the file to exist, and no restriction depends on types.
  const config = [...eslintConfig, typescriptEslint.configs.disableTypeChecked];
  return new Linter()
    .verify(code, config, filePath)
    .filter(({ ruleId }) => ruleId === null || ruleId.includes('no-restricted-'))
    .map(({ message }) => message);
}

describe('import directions', () => {
  it.each([
    ['src/screens/home/Example.tsx', '@/database/betQueries', 'may import values only from'],
    ['src/domain/example.ts', '@/database/betQueries', 'may import values only from'],
    ['src/hooks/ui/useExample.ts', '@/components/ui/Button', 'may import values only from'],
    ['src/domain/example.ts', '../database/betQueries', 'through the @/ alias'],
    ['src/csv/example.ts', 'react-native', 'must not import React, React Native or Expo'],
    ['src/import/example.ts', 'react', 'must not import React, React Native or Expo'],
    ['src/services/example.ts', '@dev/demoAccount', 'must not import dev/ or test/'],
    ['index.ts', './dev/demoAccount', 'must not import dev/ or test/'],
    ['server/src/example.ts', '@/domain/bet', 'The server imports nothing from the app'],
  ])('rejects %s importing %s', (filePath, specifier, expectedMessage) => {
    expect(listRestrictions(filePath, `import { value } from '${specifier}';`)).toEqual([
      expect.stringContaining(expectedMessage),
    ]);
  });

  it.each([
    ['src/database/example.ts', '@/csv/exportFile'],
    ['src/csv/example.ts', '@/database/database'],
    ['src/import/example.ts', '@/csv/exportFile'],
    ['src/services/example.ts', '@/database/database'],
  ])('rejects %s importing a type from %s', (filePath, specifier) => {
    expect(listRestrictions(filePath, `import type { Value } from '${specifier}';`)).toEqual([
      expect.stringContaining('may import values and types only from'),
    ]);
  });

  it('allows a screen to import a hook', () => {
    const code = "import { useToday } from '@/hooks/app/useToday';";

    expect(listRestrictions('src/screens/home/Example.tsx', code)).toEqual([]);
  });

  it('allows a type-only import against the direction', () => {
    const code = "import type { Database } from '@/database/database';";

    expect(listRestrictions('src/screens/home/Example.tsx', code)).toEqual([]);
  });
});

describe('phone runtime gaps', () => {
  it.each([
    ['bets.toSorted()', 'Hermes does not implement this'],
    ['Object.groupBy(bets, getDate)', 'Hermes does not implement this'],
    ['betsById.values().map(getDate)', 'Hermes does not implement this'],
    ["new Intl.RelativeTimeFormat('ja')", 'Hermes does not implement this'],
    ["new Intl.NumberFormat('ja', { signDisplay: 'always' })", 'ignores signDisplay'],
    ['<Text adjustsFontSizeToFit />', 'text can shrink to 4 pt'],
    ["Platform.OS === 'web'", 'Production code has no browser branch'],
  ])('rejects %s', (code, expectedMessage) => {
    expect(listRestrictions('src/components/Example.tsx', code)).toEqual([
      expect.stringContaining(expectedMessage),
    ]);
  });

  it('allows an array method on the result of Object.values', () => {
    expect(listRestrictions('src/domain/example.ts', 'Object.values(bets).map(getDate)')).toEqual(
      [],
    );
  });
});
