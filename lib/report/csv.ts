/** RFC 4180 with a byte order mark. The headers and the number format ignore the language. */
import { roundDecimal, type Decimal } from '@/lib/calculation/decimal';
import type { Localizer } from '@/lib/i18n/localizer';
import type { StumpLocation } from '@/lib/model/stump';

import { EXPORTED_COORDINATE_DECIMAL_PLACES, type Report } from './report';

const BYTE_ORDER_MARK = '\ufeff';
const HEADERS = [
  'number',
  'species',
  'D1',
  'D2',
  'avg diameter',
  'volume',
  'value',
  'currency',
  'lat',
  'lon',
  'accuracy',
  'notes',
] as const;

/** A column that is left out is empty. */
type CsvRecord = Partial<Record<(typeof HEADERS)[number], string | number | null>>;

export function buildCsv({ inventory, stumps, totals }: Report, localizer: Localizer): string {
  const { coefficientTable, currency, volumeDecimalPlaces } = inventory;

  function toFigureFields(figures: { volumeM3: Decimal; valueAmount: Decimal }): CsvRecord {
    const volume = roundDecimal(figures.volumeM3, volumeDecimalPlaces);
    return { volume, value: figures.valueAmount, currency };
  }

  const records: CsvRecord[] = stumps.map((stump) => ({
    number: stump.number,
    species: escapeText(localizer.getSpeciesLabel(coefficientTable, stump.speciesGroup)),
    D1: stump.d1Cm,
    D2: stump.d2Cm,
    'avg diameter': padToOneDecimal(stump.avgDiameterCm),
    ...toFigureFields(stump),
    ...(stump.location && toLocationFields(stump.location)),
    notes: stump.notes && escapeText(stump.notes),
  }));
  records.push({ number: 'Total', ...toFigureFields(totals) });

  const rows = [HEADERS, ...records.map((record) => HEADERS.map((header) => record[header]))];
  return BYTE_ORDER_MARK + rows.map((fields) => `${fields.join(',')}\r\n`).join('');
}

function toLocationFields({ latitude, longitude, accuracyM }: StumpLocation): CsvRecord {
  return {
    lat: roundDecimal(latitude, EXPORTED_COORDINATE_DECIMAL_PLACES),
    lon: roundDecimal(longitude, EXPORTED_COORDINATE_DECIMAL_PLACES),
    accuracy: accuracyM && Math.ceil(accuracyM),
  };
}

function padToOneDecimal(value: Decimal): string {
  return value.includes('.') ? value : `${value}.0`;
}

/**
 * Puts an apostrophe before text that a spreadsheet would evaluate, then quotes the field. A
 * spreadsheet whose list separator is the semicolon, as in Romania, also starts a cell after a
 * semicolon or a line break inside the field, so a function call there gets the apostrophe too.
 */
function escapeText(text: string): string {
  const inertText = text
    .replace(/^[=+\-@\t\r]/, "'$&")
    .replace(/[;\r\n](?="*[=+\-@][^;\r\n]*\w[(|])/g, "$&'");
  return /[",;\r\n]/.test(inertText) ? `"${inertText.replaceAll('"', '""')}"` : inertText;
}
