import { parse } from 'csv-parse/sync';

import { localizers } from '@/lib/i18n/localizer';
import { buildReport } from '@/test/report-builder';

import { buildCsv } from './csv';

function exportStump(stump, inventoryFields = {}, language = 'en') {
  const csv = buildCsv(buildReport({ stumps: [stump], ...inventoryFields }), localizers[language]);
  return parse(csv, { bom: true, columns: true })[0];
}

test('writes a BOM, the twelve headers, CRLF and the totals last', () => {
  expect(buildCsv(buildReport({ stumps: [{}, { d2Cm: '41.5' }] }), localizers.en)).toBe(
    '\ufeffnumber,species,D1,D2,avg diameter,volume,value,currency,lat,lon,accuracy,notes\r\n' +
      '1,Conifers,40,44,42.0,0.254,76.20,RON,,,,\r\n' +
      '2,Conifers,40,41.5,40.75,0.240,72.00,RON,,,,\r\n' +
      'Total,,,,,0.494,148.20,RON,,,,\r\n',
  );
});

test('uses decimal points and no digit grouping in Romanian', () => {
  expect(exportStump({}, { pricePerM3: '1000000' }, 'ro')).toMatchObject({
    volume: '0.254',
    value: '254000.00',
  });
});

test('keeps a negative coordinate a number', () => {
  const location = { latitude: -41.3, longitude: -0.0000012, accuracyM: 4.2, source: 'gps' };
  expect(exportStump({ location })).toMatchObject({
    lat: '-41.300000',
    lon: '-0.000001',
    accuracy: '5',
  });
});

test.each([
  'a, b',
  'a "quoted" word',
  'one\ntwo\r\nthree',
  'Făget, pârâu; ș ț 🌲',
  'found:\n- rot (old)\n- sawdust',
])('an independent parser reads the note %j back', (notes) => {
  expect(exportStump({ notes }).notes).toBe(notes);
});

test.each(['=1+1', '+1', '-1', '@SUM(A1)', '\t=1', '\r=1'])(
  'prefixes the note %j with an apostrophe',
  (notes) => {
    expect(exportStump({ notes }).notes).toBe(`'${notes}`);
  },
);

test.each([';', '\n'])('prefixes a function call that follows %j', (separator) => {
  expect(exportStump({ notes: `a${separator}=SUM(A1)` }).notes).toBe(`a${separator}'=SUM(A1)`);
});
