import * as fastCheck from 'fast-check';

import { standInTable } from '@/dev/stand-ins/coefficient-source';
import { bundledTable } from '@/lib/coefficients/bundled-table';
import { measurementArbitrary, createParametersArbitrary } from '@/test/arbitraries';
import { calculateTestStump } from '@/test/builders';
import vectors from '@/test/fixtures/calculation-vectors.json';

import { calculateStump } from './calculate-stump';
import { sumDecimals, toDecimal } from './decimal';

describe('with a formula table', () => {
  test.each([
    [{}, '0.254', '76.20'],
    [{ d2Cm: '41', pricePerM3: '325' }, '0.237', '77.03'],
    [{ d1Cm: '72', d2Cm: '73', volumeDecimalPlaces: 4 }, '0.7033', '210.99'],
    [{ overBark: false, functionalType: 'PROTECTION', qualityClass: 'III' }, '0.277', '105.95'],
  ])('gives the worked values for %j', (inputs, volumeM3, valueAmount) => {
    expect(calculateTestStump(inputs)).toMatchObject({ volumeM3, valueAmount });
  });

  test('clamps a negative volumeM3 to 0', () => {
    const calculation = calculateTestStump({ speciesGroup: 'CV', d1Cm: '6', d2Cm: '7' });
    expect(calculation).toMatchObject({ volumeM3: '0.000', valueAmount: '0.00' });
  });

  test('applies barkFactor to overBarkDiameterCm and not to avgDiameterCm', () => {
    expect(calculateTestStump({ overBark: false })).toMatchObject({
      avgDiameterCm: '42',
      overBarkDiameterCm: '44.1',
    });
  });

  test('gives no legalDamage', () => {
    expect(calculateTestStump().legalDamage).toBeNull();
  });
});

describe('with the Forest Code table', () => {
  test.each([
    ['AF', '60', '60', 'T4', '2.892', '806.29', ['947.10', '662.97', '1610.07']],
    ['RA', '40', '40', 'T6', '0.900', '221.40', ['235.34', '117.67', '353.01']],
    ['RA', '40', '40.1', 'T6', '1.123', '276.26', ['301.27', '150.64', '451.91']],
    ['AF', '95', '105', 'T2', '6.419', '2105.43', ['2884.27', '2884.27', '5768.54']],
  ])(
    'gives the worked values for %s %s / %s in %s',
    (speciesGroup, d1Cm, d2Cm, functionalType, volumeM3, valueAmount, damageAmounts) => {
      const [treeDamageAmount, lostFunctionsAmount, totalAmount] = damageAmounts;
      const inputs = { speciesGroup, d1Cm, d2Cm, functionalType };

      const calculation = calculateTestStump({
        ...inputs,
        coefficientTable: bundledTable,
        pricePerM3: '164',
      });

      expect(calculation).toMatchObject({
        volumeM3,
        valueAmount,
        legalDamage: { treeDamageAmount, lostFunctionsAmount, totalAmount },
      });
    },
  );
});

test.each(vectors)(
  'matches reference vector %#',
  ({ tableVersion, measurement, parameters, expected }) => {
    const coefficientTable = [standInTable, bundledTable].find(
      ({ version }) => version === tableVersion,
    );
    expect(calculateStump(measurement, { ...parameters, coefficientTable })).toMatchObject(
      expected,
    );
  },
);

test.each(['speciesGroup', 'functionalType', 'qualityClass'])('rejects an unknown %s', (field) => {
  expect(() => calculateTestStump({ [field]: 'XX' })).toThrow(
    `Unknown ${field} "XX" in coefficient table "stand-in-1"`,
  );
});

describe.each([standInTable, bundledTable])('properties with table $version', (table) => {
  function assertProperty(check) {
    fastCheck.assert(
      fastCheck.property(measurementArbitrary, createParametersArbitrary(table), check),
    );
  }

  test('swapping D1 and D2 changes no result', () => {
    assertProperty((measurement, parameters) => {
      const swapped = { ...measurement, d1Cm: measurement.d2Cm, d2Cm: measurement.d1Cm };
      expect({ ...calculateStump(swapped, parameters), measurement }).toEqual(
        calculateStump(measurement, parameters),
      );
    });
  });

  test('no result is negative', () => {
    assertProperty((measurement, parameters) => {
      const { volumeM3, valueAmount, legalDamage } = calculateStump(measurement, parameters);
      const results = [volumeM3, valueAmount, ...Object.values(legalDamage ?? {})];
      expect(results.join()).not.toContain('-');
    });
  });
});

test('the two parts of legalDamage add up to totalAmount', () => {
  fastCheck.assert(
    fastCheck.property(
      measurementArbitrary,
      createParametersArbitrary(bundledTable),
      (measurement, parameters) => {
        const { treeDamageAmount, lostFunctionsAmount, totalAmount } = calculateStump(
          measurement,
          parameters,
        ).legalDamage;
        expect(sumDecimals([treeDamageAmount, lostFunctionsAmount])).toBe(toDecimal(totalAmount));
      },
    ),
  );
});
