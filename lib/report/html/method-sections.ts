/** The rules and the table figures that a reader needs to repeat every row of the report. */
import { sortBy, uniqBy } from 'es-toolkit/array';

import { calculateStump } from '@/lib/calculation/calculate-stump';
import { hasDiameterClasses } from '@/lib/coefficients/coefficient-table';
import { getFunctionalType } from '@/lib/coefficients/table-lookup';
import type { Localizer } from '@/lib/i18n/localizer';
import { joinDetails } from '@/lib/i18n/text';
import type { Report } from '@/lib/report/report';

import type { Section } from './pagination';
import { buildLabelledParagraphs } from './paragraphs';
import { buildTableSection } from './table';

export function buildMethodSections(report: Report, localizer: Localizer): Section[] {
  return [
    buildRulesSection(report, localizer),
    hasDiameterClasses(report.inventory.coefficientTable)
      ? buildDiameterClassTable(report, localizer)
      : buildFormulaTable(report, localizer),
    buildMultiplierTable(report, localizer),
  ];
}

function buildRulesSection(
  { inventory, legalDamage }: Report,
  { t, formatDate, getTableName }: Localizer,
): Section {
  const { coefficientTable: table, volumeDecimalPlaces } = inventory;
  const versionAndDate = t('coefficients.versionAndDate', {
    version: table.version,
    date: formatDate(table.effectiveFrom),
  });
  const rules: [label: string, text: string][] = [
    [t('coefficients.title'), joinDetails([getTableName(table), versionAndDate])],
    [t('calculation.steps.average'), t('report.rules.average')],
    [
      t('common.volume'),
      t(legalDamage ? 'coefficients.classMethod' : 'coefficients.formulaMethod'),
    ],
    [t('common.value'), t('report.rules.value')],
    [t('report.rounding'), t('report.rules.rounding', { count: volumeDecimalPlaces })],
  ];
  if (legalDamage) rules.push([t('calculation.legalDamage.title'), t('report.rules.legalDamage')]);
  return {
    title: t('report.method'),
    blocks: rules.flatMap(([label, text]) => buildLabelledParagraphs(label, text)),
  };
}

function buildFormulaTable(report: Report, { t, formatDecimal, getLabel }: Localizer): Section {
  return buildTableSection({
    title: t('report.coefficientsUsed'),
    rows: listUsedGroups(report).filter((group) => 'a' in group),
    columns: [
      { label: t('stump.speciesGroup'), isText: true, getCell: (group) => getLabel(group) },
      { label: 'a', getCell: (group) => formatDecimal(group.a) },
      { label: 'b', getCell: (group) => formatDecimal(group.b) },
      { label: 'c', getCell: (group) => formatDecimal(group.c) },
    ],
  });
}

function buildDiameterClassTable(report: Report, localizer: Localizer): Section {
  const { t, formatDiameterClass, formatTableFigure, getLabel } = localizer;
  return buildTableSection({
    title: t('report.coefficientsUsed'),
    rows: listUsedGroups(report).flatMap((group) =>
      listUsedClasses(report, group.code).map((diameterClass) => ({ group, ...diameterClass })),
    ),
    columns: [
      { label: t('stump.speciesGroup'), isText: true, getCell: (row) => getLabel(row.group) },
      {
        label: t('coefficients.diameterColumn'),
        getCell: (row) => formatDiameterClass(row.lowerBoundCm, row.upperBoundCm),
      },
      {
        label: t('coefficients.volumeColumn'),
        getCell: (row) => formatTableFigure(row.unroundedVolumeM3),
      },
      {
        label: t('coefficients.factorColumn'),
        getCell: (row) => formatTableFigure(row.damageFactor),
      },
    ],
  });
}

function buildMultiplierTable(
  report: Report,
  { t, formatMultiplier, getLabel }: Localizer,
): Section {
  const { inventory, stumps } = report;
  const type = getFunctionalType(inventory.coefficientTable, inventory.functionalType);
  const typeRow = {
    kind: t('inventory.form.functionalType'),
    name: getLabel(type),
    multiplier: type.valueMultiplier,
  };
  const qualityRows = inventory.coefficientTable.qualityClasses
    .filter(({ code }) => stumps.some((stump) => stump.qualityClass === code))
    .map(({ code, valueMultiplier }) => ({
      kind: t('stump.qualityClass'),
      name: code,
      multiplier: valueMultiplier,
    }));
  const underBarkStumps = stumps.filter((stump) => !stump.overBark);
  const barkRows = listUsedGroups({ inventory, stumps: underBarkStumps }).map((group) => ({
    kind: t('coefficients.barkFactor'),
    name: getLabel(group),
    multiplier: group.barkFactor,
  }));
  return buildTableSection({
    title: t('report.multipliersUsed'),
    rows: [typeRow, ...qualityRows, ...barkRows],
    columns: [
      { label: t('report.correction'), isText: true, getCell: (row) => row.kind },
      { label: t('report.appliesTo'), isText: true, getCell: (row) => row.name },
      { label: t('report.multiplier'), getCell: (row) => formatMultiplier(row.multiplier) },
    ],
  });
}

function listUsedGroups({ inventory, stumps }: Pick<Report, 'inventory' | 'stumps'>) {
  return inventory.coefficientTable.speciesGroups.filter(({ code }) =>
    stumps.some((stump) => stump.speciesGroup === code),
  );
}

/** Returns the diameter classes that the stumps of `speciesGroup` fall in, in ascending order. */
function listUsedClasses({ inventory, stumps }: Report, speciesGroup: string) {
  const classes = stumps
    .filter((stump) => stump.speciesGroup === speciesGroup)
    .map((stump) => calculateStump(stump, inventory).tableVolume)
    .filter((tableVolume) => tableVolume.method === 'diameterClass');
  const distinctClasses = uniqBy(classes, ({ lowerBoundCm }) => lowerBoundCm);
  return sortBy(distinctClasses, [({ lowerBoundCm }) => Number(lowerBoundCm)]);
}
