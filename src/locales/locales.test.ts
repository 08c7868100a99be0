import { en } from './en';
import { ja } from './ja';

/** Maps each key path, except `_one` plural forms, to the sorted names of its placeholders. */
function listPlaceholders(section, prefix = '') {
  return Object.entries(section).flatMap(([key, value]) => {
    if (typeof value !== 'string') {
      return listPlaceholders(value, `${prefix}${key}.`);
    }
    const names = [...new Set(value.match(/(?<=\{\{)\w+/g))].sort();
    return key.endsWith('_one') ? [] : [[prefix + key, names]];
  });
}

it('has the same keys and placeholders in Japanese as in English', () => {
  expect(Object.fromEntries(listPlaceholders(ja))).toEqual(
    Object.fromEntries(listPlaceholders(en)),
  );
});
