import { parseDistance, parseNote, parsePayout, parseRaceName, parseStake } from './validation';

describe('parseStake', () => {
  it.each([
    '1000',
    '１０００',
    '1,000',
    '¥1,000',
    '￥1,000',
    '\\1,000',
    '1000円',
    '1000.00',
    ' 1000 ',
  ])('reads "%s" as 1,000', (text) => {
    expect(parseStake(text)).toEqual({ isValid: true, value: 1000 });
  });

  it.each([100, 10_000_000])('accepts the limit %i', (value) => {
    expect(parseStake(String(value))).toEqual({ isValid: true, value });
  });

  it.each([
    ['', 'required'],
    ['　', 'required'],
    ['abc', 'notANumber'],
    ['1e3', 'notANumber'],
    ['0x64', 'notANumber'],
    ['1,00', 'notANumber'],
    ['1.000', 'notANumber'],
    ['100.5', 'notANumber'],
    ['0', 'tooSmall'],
    ['-100', 'tooSmall'],
    ['10000100', 'tooLarge'],
    ['150', 'notAMultiple'],
  ])('rejects "%s" as %s', (text, reason) => {
    expect(parseStake(text)).toEqual({ isValid: false, reason });
  });
});

describe('parsePayout', () => {
  it.each(['', ' ', '-', '―', '－', '0'])('reads "%s" as 0', (text) => {
    expect(parsePayout(text)).toEqual({ isValid: true, value: 0 });
  });

  it('accepts the limit of 1,000,000,000', () => {
    expect(parsePayout('1,000,000,000')).toEqual({ isValid: true, value: 1_000_000_000 });
  });

  it.each([
    ['--', 'notANumber'],
    ['-10', 'tooSmall'],
    ['1000000010', 'tooLarge'],
    ['155', 'notAMultiple'],
  ])('rejects "%s" as %s', (text, reason) => {
    expect(parsePayout(text)).toEqual({ isValid: false, reason });
  });
});

describe('parseDistance', () => {
  it.each([
    ['200', 200],
    ['5000', 5000],
    ['1,600 m', 1600],
    ['１６００ｍ', 1600],
  ])('reads "%s" as %i', (text, value) => {
    expect(parseDistance(text)).toEqual({ isValid: true, value });
  });

  it.each([
    ['', 'required'],
    ['1.6km', 'notANumber'],
    ['199', 'tooSmall'],
    ['5001', 'tooLarge'],
  ])('rejects "%s" as %s', (text, reason) => {
    expect(parseDistance(text)).toEqual({ isValid: false, reason });
  });
});

describe('parseNote', () => {
  it('trims surrounding whitespace', () => {
    expect(parseNote(' -4kg\n')).toEqual({ isValid: true, value: '-4kg' });
  });

  it('counts an emoji as one of the 200 characters', () => {
    expect(parseNote('🐎'.repeat(200)).isValid).toBe(true);
  });

  it('rejects 201 characters', () => {
    expect(parseNote('a'.repeat(201))).toEqual({ isValid: false, reason: 'tooLong' });
  });
});

describe('parseRaceName', () => {
  it('trims surrounding whitespace', () => {
    expect(parseRaceName('　3歳未勝利 ')).toEqual({ isValid: true, value: '3歳未勝利' });
  });

  it('rejects a blank name', () => {
    expect(parseRaceName(' ')).toEqual({ isValid: false, reason: 'required' });
  });

  it('rejects 101 characters', () => {
    expect(parseRaceName('a'.repeat(101))).toEqual({ isValid: false, reason: 'tooLong' });
  });
});
