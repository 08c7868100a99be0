import { DATE_ORDERS, inferDateOrders, parseDate } from './dateCell';

const TODAY = '2027-01-09';

it.each([
  '2025-06-01',
  '2025/6/1',
  '2025.6.1',
  '20250601',
  '20,250,601.00',
  '2025年6月1日',
  '２０２５年６月１日（日）',
  '2025年6月1日日曜日',
  '2025/6/1 日',
  '2025/6/1(日) 15:40',
  '2025-06-01 (Sun)',
  '2025-06-01T00:00:00',
  '2025-06-01 3:40 PM',
  '2025-06-01T00:00:00+09:00',
  '2025-05-31T15:00:00.000Z',
  '2025-05-31 15:00:00+00:00',
  '2025/6/1 15:40 (日)',
  '2025年6月1日15時40分',
  '2025/6/1 午後3:40',
  '令和7年6月1日',
  'R7.6.1',
  '2025-Jun-01',
  'Jun 1, 2025 at 3:40 PM',
  'June 1, 2025',
  'Sunday, June 1st, 2025',
  '1 Jun 2025',
  '01-Jun-25',
])('reads %s as 2025-06-01', (text) => {
  expect(parseDate(text, DATE_ORDERS, TODAY)).toEqual({ isValid: true, value: '2025-06-01' });
});

it.each([
  '2025-02-29',
  '2025-13-01',
  '2025-02-30T00:00:00Z',
  '0025-06-01',
  '6/1',
  '45809',
  '2025-06',
  '1 Foo 2025',
])('rejects %s', (text) => {
  expect(parseDate(text, DATE_ORDERS, TODAY)).toEqual({ isValid: false, reason: 'notADate' });
});

it('accepts today', () => {
  expect(parseDate('2027-01-09', DATE_ORDERS, TODAY)).toEqual({
    isValid: true,
    value: '2027-01-09',
  });
});

it.each([
  ['6/1/2025', ['12/28/2025'], '2025-06-01'],
  ['6/1/2025', ['28/12/2025'], '2025-01-06'],
  ['6/1/2025', ['12/28/2025', '31/31/2025'], '2025-06-01'],
  ['6/1/25', ['12/28/25'], '2025-06-01'],
  ['6/6/2025', [], '2025-06-06'],
])('reads %s in a file with %j as %s', (text, otherTexts, value) => {
  expect(parseDate(text, inferDateOrders([text, ...otherTexts]), TODAY)).toEqual({
    isValid: true,
    value,
  });
});

it.each([
  ['6/1/2025', ['2025-12-28']],
  ['6/1/2025', ['12/28/2025', '28/12/2025']],
  ['25/12/21', []],
])('finds %s ambiguous in a file with %j', (text, otherTexts) => {
  expect(parseDate(text, inferDateOrders([text, ...otherTexts]), TODAY)).toEqual({
    isValid: false,
    reason: 'ambiguousDate',
  });
});
