import * as fastCheck from 'fast-check';

function createDecimalArbitrary(min, max) {
  return fastCheck
    .integer({ min: min * 100, max: max * 100 })
    .map((hundredths) => String(hundredths / 100));
}

export const measurementArbitrary = fastCheck.record({
  speciesGroup: fastCheck.constantFrom('RA', 'CV', 'AF'),
  d1Cm: createDecimalArbitrary(3, 120),
  d2Cm: fastCheck.oneof(createDecimalArbitrary(3, 40), createDecimalArbitrary(3, 1000)),
  overBark: fastCheck.boolean(),
  qualityClass: fastCheck.constantFrom(null, 'I', 'II', 'III', 'IV'),
});

export function createParametersArbitrary(table) {
  return fastCheck.record({
    coefficientTable: fastCheck.constant(table),
    pricePerM3: createDecimalArbitrary(0, 1_000_000),
    functionalType: fastCheck.constantFrom(...table.functionalTypes.map(({ code }) => code)),
    volumeDecimalPlaces: fastCheck.integer({ min: 0, max: 4 }),
  });
}
