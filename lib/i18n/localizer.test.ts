import { englishMessages } from './en/messages';
import { localizers } from './localizer';
import { romanianMessages } from './ro/messages';

const { en, ro } = localizers;

test('formats an amount with the separators of each language', () => {
  expect(en.formatAmount('1610.07')).toBe('1,610.07');
  expect(ro.formatAmount('1610.07')).toBe('1.610,07');
});

test('keeps every digit of an amount beyond double precision', () => {
  expect(en.formatAmount('123456789012345678.91')).toBe('123,456,789,012,345,678.91');
});

test.each([
  ['42', '42.0'],
  ['40.75', '40.75'],
  ['40.005', '40.005'],
])('formats the diameter %s in full as %s', (diameter, expected) => {
  expect(en.formatDiameter(diameter)).toBe(expected);
});

test('formats a stored volume with the decimal places of its inventory', () => {
  expect(en.formatVolume('0.9000', 3)).toBe('0.900');
  expect(en.formatVolume('31.0000', 0)).toBe('31');
});

test('formats a date in each language', () => {
  expect(en.formatDate('2027-01-07')).toBe('7\u00a0Jan\u00a02027');
  expect(ro.formatDate('2027-01-07')).toBe('7\u00a0ian.\u00a02027');
});

test.each([
  [0, '0 cioate'],
  [1, '1 cioată'],
  [2, '2 cioate'],
  [20, '20 de cioate'],
  [101, '101 cioate'],
  [5000, '5.000 de cioate'],
])('selects the Romanian plural form for %d', (count, expected) => {
  expect(ro.t('common.stumpCount', { count })).toBe(expected);
});

test('each Romanian message has the placeholders of its English message', () => {
  function extractPlaceholders(messages) {
    if (typeof messages === 'string') return (messages.match(/{{.+?}}/g) ?? []).sort();
    return Object.fromEntries(
      Object.entries(messages).map(([key, value]) => [key, extractPlaceholders(value)]),
    );
  }
  expect(extractPlaceholders(romanianMessages)).toMatchObject(extractPlaceholders(englishMessages));
});
