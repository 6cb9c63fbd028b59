import { parseDecimalInput } from './decimal-input';

test.each([
  ['42', '42'],
  ['42.5', '42.5'],
  ['42,5', '42.5'],
  [' 42,50\u00a0', '42.5'],
  ['042', '42'],
  ['42,', '42'],
  ['.5', '0.5'],
  ['0', '0'],
])('parses %j as %s', (text, value) => {
  expect(parseDecimalInput(text)).toEqual({ ok: true, value });
});

test.each([
  ['', 'empty'],
  ['  ', 'empty'],
  [',', 'notANumber'],
  ['-4', 'notANumber'],
  ['+4', 'notANumber'],
  ['1e3', 'notANumber'],
  ['40cm', 'notANumber'],
  ['4 0', 'notANumber'],
  ['1.250,50', 'multipleSeparators'],
  ['4..5', 'multipleSeparators'],
  ['1.250', 'tooManyDecimals'],
])('rejects %j as %s', (text, reason) => {
  expect(parseDecimalInput(text)).toEqual({ ok: false, reason });
});
