import classJson from '@/assets/coefficient-table.json';
import formulaJson from '@/dev/stand-in-table.json';

import { parseCoefficientTable } from './coefficient-table';

/** Returns a copy of `json` with `value` at `path`, such as "speciesGroups[0].a". */
function replaceField(json, path, value) {
  const copy = JSON.parse(JSON.stringify(json));
  const keys = path.match(/\w+/g);
  const lastKey = keys.pop();
  keys.reduce((parent, key) => parent[key], copy)[lastKey] = value;
  return copy;
}

test('accepts a table that has only the required fields', () => {
  const json = {
    version: '1',
    effectiveFrom: '2026-01-01',
    speciesGroups: [{ code: 'RA', label: 'Conifers', a: 0.00012, b: 0.001, c: 0, barkFactor: 1 }],
    functionalTypes: [{ code: 'P', label: 'Production', valueMultiplier: 0.5 }],
    qualityClasses: [],
  };
  expect(parseCoefficientTable(json)).toEqual(json);
});

test('drops unknown fields', () => {
  expect(parseCoefficientTable({ ...classJson, publisher: 'x' })).toEqual(classJson);
});

test.each([
  ['version', ' '],
  ['effectiveFrom', '2026-02-30'],
  ['defaultFunctionalType', 'T9'],
  ['speciesGroups', []],
  ['speciesGroups[0].a', Infinity],
  ['speciesGroups[0].b', '0,001'],
  ['speciesGroups[0].barkFactor', 0],
  ['speciesGroups[1].code', 'RA'],
  ['functionalTypes', []],
  ['functionalTypes[0].valueMultiplier', -1],
  ['functionalTypes[1].code', 'PRODUCTION'],
  ['qualityClasses[0].valueMultiplier', -1],
  ['qualityClasses[1].code', 'I'],
])('names %s when it is %p in a formula table', (path, value) => {
  expect(() => parseCoefficientTable(replaceField(formulaJson, path, value))).toThrow(`${path}:`);
});

test.each([
  ['speciesGroups[0].diameterClasses', []],
  ['speciesGroups[0].diameterClasses[1].maxDiameterCm', 4],
  ['speciesGroups[0].diameterClasses[3].maxDiameterCm', null],
  ['speciesGroups[0].diameterClasses[20].maxDiameterCm', 84],
  ['speciesGroups[0].diameterClasses[2].volumeM3', -0.1],
  ['speciesGroups[0].diameterClasses[2].damageFactor', -0.1],
  ['functionalTypes[0].valueMultiplier', 0.7],
])('names %s when it is %p in a diameter-class table', (path, value) => {
  expect(() => parseCoefficientTable(replaceField(classJson, path, value))).toThrow(`${path}:`);
});

test('rejects a group that lacks one of a, b and c', () => {
  const json = replaceField(formulaJson, 'speciesGroups[0].c', undefined);
  expect(() => parseCoefficientTable(json)).toThrow('speciesGroups[0]: Expected either');
});

test('rejects a group that has both methods', () => {
  const json = replaceField(classJson, 'speciesGroups[0].a', 1);
  expect(() => parseCoefficientTable(json)).toThrow('speciesGroups[0]: Expected either');
});

test('rejects a table whose groups use different methods', () => {
  const json = replaceField(classJson, 'speciesGroups[0]', formulaJson.speciesGroups[0]);
  expect(() => parseCoefficientTable(json)).toThrow('Expected all groups to use the same method');
});
