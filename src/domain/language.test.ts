import { selectLanguage } from './language';

it('selects the first supported language in order of preference', () => {
  expect(selectLanguage(['ko', 'ja', 'en'])).toBe('ja');
});

it('selects English when no language is supported', () => {
  expect(selectLanguage(['fr', null])).toBe('en');
});
