import { buildExportFileName } from './file-name';

const date = '2027-01-07';

test.each([
  ['Parcel 12A', 'inventory-Parcel-12A-2027-01-07.csv'],
  ['U.P. III / u.a. 12A: "Făget" [2]', 'inventory-U-P-III-u-a-12A-Făget-2-2027-01-07.csv'],
  ['../x', 'inventory-x-2027-01-07.csv'],
  ['🌲🪵', 'inventory-2027-01-07.csv'],
])('names the export of %j %s', (name, expected) => {
  expect(buildExportFileName({ name, date }, 'csv')).toBe(expected);
});

test('stays within 255 bytes for 80 four-byte letters', () => {
  const fileName = buildExportFileName({ name: '𠀀'.repeat(80), date }, 'pdf');
  expect(new TextEncoder().encode(fileName).length).toBeLessThanOrEqual(255);
});
