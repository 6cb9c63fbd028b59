/** The sections that have one entry per stump. */
import { calculateStump } from '@/lib/calculation/calculate-stump';
import { roundDecimal } from '@/lib/calculation/decimal';
import type { Localizer } from '@/lib/i18n/localizer';
import { NO_VALUE } from '@/lib/i18n/text';
import type { Coordinates, Stump } from '@/lib/model/stump';
import { EXPORTED_COORDINATE_DECIMAL_PLACES, type Report } from '@/lib/report/report';

import type { Section } from './pagination';
import { buildLabelledParagraphs } from './paragraphs';
import { buildTableSection, type Column } from './table';
import { listFigureColumns } from './totals-sections';

export function buildStumpTable(report: Report, localizer: Localizer): Section {
  const { t, formatDecimal, formatDiameter, getSpeciesLabel } = localizer;
  const { inventory, stumps, legalDamage } = report;
  const [overBark, underBark] = [t('report.overBark'), t('report.underBark')];
  return buildTableSection<Stump>({
    title: t('common.stumps'),
    rows: stumps,
    columns: [
      { label: t('stump.numberShort'), getCell: (stump) => String(stump.number) },
      {
        label: t('stump.speciesGroup'),
        isText: true,
        getCell: (stump) => getSpeciesLabel(inventory.coefficientTable, stump.speciesGroup),
      },
      { label: 'D1', unit: 'cm', getCell: (stump) => formatDecimal(stump.d1Cm) },
      { label: 'D2', unit: 'cm', getCell: (stump) => formatDecimal(stump.d2Cm) },
      {
        label: t('stump.average'),
        unit: 'cm',
        getCell: (stump) => formatDiameter(stump.avgDiameterCm),
      },
      {
        label: t('report.bark'),
        getCell: (stump) => (stump.overBark ? overBark : underBark),
      },
      { label: t('report.quality'), getCell: (stump) => stump.qualityClass ?? NO_VALUE },
      ...listFigureColumns(inventory, localizer),
      ...(legalDamage ? listLegalDamageColumns(report, localizer) : []),
    ],
  });
}

function listLegalDamageColumns(
  { inventory }: Report,
  { t, formatAmount, formatTableFigure }: Localizer,
): Column<Stump>[] {
  function formatDamageFactor(stump: Stump): string {
    const { tableVolume } = calculateStump(stump, inventory);
    return 'damageFactor' in tableVolume ? formatTableFigure(tableVolume.damageFactor) : NO_VALUE;
  }
  return [
    { label: 'k', getCell: formatDamageFactor },
    {
      label: t('calculation.legalDamage.title'),
      unit: inventory.currency,
      getCell: ({ legalDamage }) =>
        legalDamage ? formatAmount(legalDamage.totalAmount) : NO_VALUE,
    },
  ];
}

/** The section is empty if no stump has a location. Otherwise it lists every stump. */
export function buildCoordinateTable(
  { stumps }: Report,
  { t, describeAccuracy }: Localizer,
): Section {
  const notLocated = t('report.notLocated');
  const createAxisColumn = (axis: keyof Coordinates): Column<Stump> => ({
    label: t(`report.${axis}`),
    getCell: ({ location }) =>
      location ? roundDecimal(location[axis], EXPORTED_COORDINATE_DECIMAL_PLACES) : NO_VALUE,
  });
  return buildTableSection<Stump>({
    title: t('report.coordinates'),
    rows: stumps.some((stump) => stump.location) ? stumps : [],
    columns: [
      { label: t('stump.numberShort'), isText: true, getCell: (stump) => String(stump.number) },
      createAxisColumn('latitude'),
      createAxisColumn('longitude'),
      {
        label: t('report.accuracy'),
        getCell: ({ location }) => (location ? describeAccuracy(location) : notLocated),
      },
    ],
  });
}

export function buildStumpNotesSection({ stumps }: Report, { t }: Localizer): Section {
  return {
    title: t('report.stumpNotes'),
    blocks: stumps.flatMap(({ number, notes }) =>
      notes ? buildLabelledParagraphs(t('common.stumpTitle', { number }), notes) : [],
    ),
  };
}
