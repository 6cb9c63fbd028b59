import { standInTable } from '@/dev/stand-ins/coefficient-source';
import { calculateStump } from '@/lib/calculation/calculate-stump';
import { roundAmount, sumDecimals } from '@/lib/calculation/decimal';
import { localizers } from '@/lib/i18n/localizer';
import { buildHtmlBatches } from '@/lib/report/html/batches';

import { buildInventory, buildStump } from './records';

/** Builds a report without a database. Each entry of `stumps` overrides a 40 by 44 conifer. */
export function buildReport({
  table = standInTable,
  stumps = [{}],
  photos = [],
  inspectorName = null,
  ...overrides
} = {}) {
  const inventory = { ...buildInventory(table, overrides), coefficientTable: table };
  const rows = stumps
    .map((stump, index) => buildStump({ number: index + 1, ...stump }))
    .map((stump) => ({ ...stump, ...calculateStump(stump, inventory) }));
  const sumDamage = (part) => roundAmount(sumDecimals(rows.map((row) => row.legalDamage[part])));
  return {
    inventory,
    stumps: rows,
    totals: sumRows(rows),
    speciesTotals: [...new Set(rows.map((row) => row.speciesGroup))].map((speciesGroup) => ({
      speciesGroup,
      ...sumRows(rows.filter((row) => row.speciesGroup === speciesGroup)),
    })),
    legalDamage: rows[0].legalDamage && {
      treeDamageAmount: sumDamage('treeDamageAmount'),
      lostFunctionsAmount: sumDamage('lostFunctionsAmount'),
      totalAmount: sumDamage('totalAmount'),
    },
    photos: photos.map((photo, index) => ({
      filePath: `photos/${index}.jpg`,
      stumpNumber: 1,
      takenAt: new Date(2027, 0, 7, 9, index).getTime(),
      caption: null,
      ...photo,
    })),
    inspectorName,
    generatedAt: new Date(2027, 0, 7, 16, 5).getTime(),
  };
}

function sumRows(rows) {
  return {
    stumpCount: rows.length,
    volumeM3: sumDecimals(rows.map((row) => row.volumeM3)),
    valueAmount: roundAmount(sumDecimals(rows.map((row) => row.valueAmount))),
  };
}

/** Resolves with the HTML document of each batch. */
export function renderReport(
  report,
  { language = 'en', readPrintCopy = async (path) => `data:,${path}` } = {},
) {
  const batches = buildHtmlBatches(report, localizers[language], readPrintCopy);
  return Promise.all(batches.map((buildHtml) => buildHtml()));
}
