import type { Decimal } from '@/lib/calculation/decimal';
import type { Localizer } from '@/lib/i18n/localizer';
import type { Valuation } from '@/lib/model/inventory';
import type { Report } from '@/lib/report/report';

import type { Section } from './pagination';
import { buildTableSection, type Column } from './table';

/** The volume and value columns, for a stump or for a total. */
export function listFigureColumns(
  { currency, volumeDecimalPlaces }: Valuation,
  { t, formatAmount, formatVolume }: Localizer,
): Column<{ volumeM3: Decimal; valueAmount: Decimal }>[] {
  return [
    {
      label: t('common.volume'),
      unit: 'm³',
      getCell: (row) => formatVolume(row.volumeM3, volumeDecimalPlaces),
    },
    { label: t('common.value'), unit: currency, getCell: (row) => formatAmount(row.valueAmount) },
  ];
}

export function buildTotalsTable(
  { inventory, speciesTotals, totals }: Report,
  localizer: Localizer,
): Section {
  const { t, formatDecimal, getSpeciesLabel } = localizer;
  const speciesRows = speciesTotals.map((row) => ({
    ...row,
    label: getSpeciesLabel(inventory.coefficientTable, row.speciesGroup),
  }));
  return buildTableSection({
    title: t('inventory.speciesTotals'),
    rows: [...speciesRows, { ...totals, label: t('common.total') }],
    endsWithTotal: true,
    columns: [
      { label: t('stump.speciesGroup'), isText: true, getCell: (row) => row.label },
      { label: t('common.stumps'), getCell: (row) => formatDecimal(row.stumpCount) },
      ...listFigureColumns(inventory, localizer),
    ],
  });
}

/** The section is empty for a formula table. */
export function buildLegalDamageTable(
  { inventory, legalDamage }: Report,
  { t, formatAmount }: Localizer,
): Section {
  const rows = legalDamage && [
    { label: t('calculation.legalDamage.treeDamage'), amount: legalDamage.treeDamageAmount },
    { label: t('calculation.legalDamage.lostFunctions'), amount: legalDamage.lostFunctionsAmount },
    { label: t('report.legalDamageTotal'), amount: legalDamage.totalAmount },
  ];
  return buildTableSection({
    title: t('calculation.legalDamage.title'),
    rows: rows ?? [],
    endsWithTotal: true,
    columns: [
      { label: t('calculation.legalDamage.note'), isText: true, getCell: (row) => row.label },
      { label: inventory.currency, getCell: (row) => formatAmount(row.amount) },
    ],
  });
}
