import { standInTable } from '@/dev/stand-ins/coefficient-source';
import { bundledTable } from '@/lib/coefficients/bundled-table';
import { buildReport, renderReport } from '@/test/report-builder';

const FOREST_CODE_EXAMPLE = {
  table: bundledTable,
  pricePerM3: '164',
  functionalType: 'T4',
  stumps: [{ speciesGroup: 'AF', d1Cm: '60', d2Cm: '60' }],
};

/** Resolves with the text of each page, in which a space replaces every run of tags. */
async function renderPageTexts(reportFields, renderOptions = {}) {
  const documents = await renderReport(buildReport(reportFields), renderOptions);
  return documents
    .flatMap((html) => html.split('<div class="page">').slice(1))
    .map((html) => html.replace(/(<[^>]*>|\s)+/g, ' '));
}

async function renderText(reportFields, renderOptions = {}) {
  return (await renderPageTexts(reportFields, renderOptions)).join('');
}

test.each([
  'Parcel or unit code u.a. 12A',
  'Location Valea Putnei',
  'Date 7 Jan 2027',
  'Inspector Badge 17',
  'Price per m³ 300.00 RON/m³',
  'Functional type Production × 1',
  'not for legal use · stand-in-1',
  'Generated 7 Jan 2027, 16:05 (UTC',
  'Notes Windthrow',
])('the title block has "%s"', async (expected) => {
  const fields = {
    parcelCode: 'u.a. 12A',
    locationLabel: 'Valea Putnei',
    notes: 'Windthrow',
    inspectorName: 'Badge 17',
  };
  expect(await renderText(fields)).toContain(expected);
});

test('a row has every input of the calculation', async () => {
  const stumps = [{ overBark: false, qualityClass: 'III' }];
  expect(await renderText({ functionalType: 'PROTECTION', stumps })).toContain(
    '1 Conifers 40 44 42.0 under III 0.277 105.95',
  );
});

test('a row of a diameter-class table adds k and the legal damage', async () => {
  expect(await renderText(FOREST_CODE_EXAMPLE)).toContain('2.892 806.29 5.775 1,610.07');
});

test('shows both parts of the legal damage, excluding VAT', async () => {
  expect(await renderText(FOREST_CODE_EXAMPLE)).toContain(
    'Tree damage 947.10 Lost forest functions 662.97 Total legal damage, excluding VAT 1,610.07',
  );
});

test('a formula table has no legal damage', async () => {
  expect(await renderText({})).not.toMatch(/damage/i);
});

test('totals each species group and all stumps', async () => {
  expect(
    await renderText({ stumps: [{}, {}, { speciesGroup: 'CV', d1Cm: '6', d2Cm: '7' }] }),
  ).toContain('Conifers 2 0.508 152.40 Oak group 1 0.000 0.00 Total 3 0.508 152.40');
});

test.each([
  'Conifers 0.00012 0.001 0',
  'Quality class III × 0.85',
  'Bark factor Conifers × 1.05',
  'rounded to 3 decimals',
  '0.00012 × 1,764 + 0.001 × 42 + 0',
])('the method has "%s"', async (expected) => {
  expect(await renderText({ stumps: [{}, { overBark: false, qualityClass: 'III' }] })).toContain(
    expected,
  );
});

test('lists coordinates with their accuracy or source', async () => {
  const position = { latitude: 47.47213, longitude: -25.5 };
  const stumps = [
    { location: { ...position, source: 'gps', accuracyM: 4 } },
    { location: { ...position, source: 'map', accuracyM: null } },
    {},
  ];
  expect(await renderText({ stumps })).toMatch(
    /WGS 84 .* 1 47.472130 -25.500000 ±4 m 2 47.472130 -25.500000 set on map 3 – – not located/,
  );
});

test('uses Romanian labels and numbers', async () => {
  expect(await renderText(FOREST_CODE_EXAMPLE, { language: 'ro' })).toContain(
    'Alte foioase 60 60 60,0 cu – 2,892 806,29 5,775 1.610,07',
  );
});

test('prints a page number and a signature line on every page of every batch', async () => {
  const pages = await renderPageTexts({ stumps: Array(4000).fill({}), photos: Array(45).fill({}) });
  expect(pages.length).toBeGreaterThan(112);
  pages.forEach((text, index) =>
    expect(text).toContain(`Parcel 12A Signature page ${index + 1} of ${pages.length} `),
  );
});

test('repeats the column headers on a continued table', async () => {
  const pages = await renderPageTexts({ stumps: Array(60).fill({}) });
  expect(pages[1]).toContain('Stumps (continued) No. Species group D1 cm');
});

test.each([
  [1, 1],
  [4, 1],
  [5, 2],
  [8, 2],
])('%d photos give %d appendix pages', async (photoCount, expectedPageCount) => {
  const pages = await renderPageTexts({ photos: Array(photoCount).fill({}) });
  expect(pages.filter((text) => text.includes('Photo appendix'))).toHaveLength(expectedPageCount);
});

test('puts at most 20 photos in a batch', async () => {
  const documents = await renderReport(buildReport({ photos: Array(45).fill({}) }));
  expect(documents.map((html) => html.split('<img').length - 1)).toEqual([0, 20, 20, 5]);
});

test('keeps the caption of a photo whose file is missing', async () => {
  const text = await renderText(
    { photos: [{ caption: 'Cut face' }] },
    { readPrintCopy: async () => null },
  );
  expect(text).toMatch(
    /Photo file is missing Stump 1 · 7 Jan 2027, 09:00 \(UTC.\d\d:\d\d\) Cut face/,
  );
});

test('escapes all user and table text', async () => {
  const text = '<script>&';
  const table = {
    ...standInTable,
    version: text,
    label: text,
    speciesGroups: [{ ...standInTable.speciesGroups[0], label: text }],
    functionalTypes: [{ code: 'A', label: text, valueMultiplier: 1 }],
    qualityClasses: [{ code: text, valueMultiplier: 1 }],
  };
  const report = buildReport({
    table,
    name: text,
    parcelCode: text,
    locationLabel: text,
    notes: text,
    inspectorName: text,
    stumps: [{ notes: text, qualityClass: text, overBark: false }],
    photos: [{ caption: text }],
  });
  const html = (await renderReport(report)).join('');
  expect(html).not.toContain('<script');
  expect(html).toContain('<h1>&lt;script&gt;&amp;</h1>');
});
