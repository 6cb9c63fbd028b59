import { DEFAULT_SETTINGS } from '@/lib/model/settings';

import { validateDiameters } from './diameter-validation';

function validateTexts(d1Cm, d2Cm, savedDiameters = null) {
  return validateDiameters({ d1Cm, d2Cm }, DEFAULT_SETTINGS, savedDiameters);
}

test.each([
  ['4.99', 'outOfRange'],
  ['5', null],
  ['250', null],
  ['250,01', 'outOfRange'],
])('treats both limits as inclusive: %s gives %s', (text, expectedError) => {
  expect(validateTexts(text, '40').errors.d1Cm).toBe(expectedError);
});

test.each([
  ['20', '40', false],
  ['20', '40.01', true],
  ['50', '20', true],
])('reports exceedsRatio for %s / %s as %s', (d1Text, d2Text, expected) => {
  expect(validateTexts(d1Text, d2Text).exceedsRatio).toBe(expected);
});

test('accepts unchanged savedDiameters outside the limits', () => {
  const savedDiameters = { d1Cm: '3.5', d2Cm: '4' };
  expect(validateTexts('3,5', '4', savedDiameters).diameters).toEqual(savedDiameters);
});

test('applies the limits once a saved diameter is changed', () => {
  expect(validateTexts('3,6', '4', { d1Cm: '3.5', d2Cm: '4' }).diameters).toBeNull();
});
