import { bundledTable } from '@/lib/coefficients/bundled-table';
import { localizers } from '@/lib/i18n/localizer';
import { calculateTestStump } from '@/test/builders';

import { buildCalculationSteps } from './calculation-steps';

const FOREST_CODE = { coefficientTable: bundledTable, functionalType: 'T4', pricePerM3: '164' };

/** Returns each step as its lines followed by its result, keyed by step id. */
function describeSteps(inputs, localizer = localizers.en) {
  const steps = buildCalculationSteps(calculateTestStump(inputs), 'RON', localizer);
  const joinLine = (line) => line.map((segment) => segment.coefficient ?? segment).join('');
  return Object.fromEntries(
    steps.map(({ id, lines, result }) => [id, [...lines.map(joinLine), result]]),
  );
}

test('shows the formula, its coefficients and each term', () => {
  expect(describeSteps({}).formula).toEqual([
    'a × d² + b × d + c',
    '0.00012 × 1,764 + 0.001 × 42 + 0',
    '0.21168 + 0.042 + 0',
    '0.25368',
  ]);
});

test('uses Romanian separators in Romanian', () => {
  expect(describeSteps({}, localizers.ro).formula).toContain('0,00012 × 1.764 + 0,001 × 42 + 0');
});

test('writes a negative coefficient as a subtraction', () => {
  expect(describeSteps({ speciesGroup: 'CV' }).formula).toContain(
    '0.001036 × 1,764 − 0.01036 × 42 + 0.01001',
  );
});

test('includes the clamp step only for a negative formula result', () => {
  expect(describeSteps({ speciesGroup: 'CV', d1Cm: '6', d2Cm: '7' })).toHaveProperty('clamp');
  expect(describeSteps({ speciesGroup: 'CV' })).not.toHaveProperty('clamp');
});

test('shows the bark factor for a stump measured under bark', () => {
  expect(describeSteps({ overBark: false }).bark).toEqual([
    'average × bark factor',
    '42.0 × 1.05',
    '44.1',
  ]);
});

test('shows every multiplier and the product before rounding', () => {
  expect(describeSteps({ functionalType: 'PROTECTION', qualityClass: 'III' }).value).toEqual([
    'volume × price × functional type × quality',
    '0.254 × 300.00 × 1.5 × 0.85',
    '= 97.155, rounded to 2 decimals',
    '97.16',
  ]);
});

test.each([
  ['3', '≤ 4'],
  ['60', '56–60'],
  ['80.01', '> 80'],
])('names the diameter class of %s cm as %s', (diameter, expectedClass) => {
  const steps = describeSteps({ ...FOREST_CODE, d1Cm: diameter, d2Cm: diameter });
  expect(steps.diameterClass.at(-1)).toBe(expectedClass);
});

test('states that the Forest Code table has no bark or quality correction', () => {
  const steps = describeSteps({ ...FOREST_CODE, overBark: false, qualityClass: 'I' });
  expect(steps.average).toContain('The table makes no bark correction for this group');
  expect(steps.value).toContain('This table makes no quality correction');
});
