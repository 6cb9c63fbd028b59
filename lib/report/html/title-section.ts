import { chunk } from 'es-toolkit/array';

import { getFunctionalType } from '@/lib/coefficients/table-lookup';
import { buildCrossSection, CROSS_SECTION_VIEW_BOX } from '@/lib/drawing/cross-section';
import type { Localizer } from '@/lib/i18n/localizer';
import { NO_VALUE } from '@/lib/i18n/text';
import type { Report } from '@/lib/report/report';

import { markup } from './markup';
import { BODY_TEXT, CONTENT_WIDTH, TITLE_TEXT } from './metrics';
import type { Block, Section } from './pagination';
import { buildLabelledParagraphs } from './paragraphs';
import { estimateTextHeight } from './text-measurement';

const NAME_WIDTH = CONTENT_WIDTH - 90;
/** The caption above the name, and the padding and the rule below it. */
const NAME_SPACING = 48;
const FIELDS_PER_ROW = 3;
const FIELD_WIDTH = CONTENT_WIDTH / FIELDS_PER_ROW - 16;
/** A field's caption and padding. */
const FIELD_SPACING = BODY_TEXT.lineHeight + 10;

type TitleField = [label: string, value: string | null];

export function buildTitleSection(report: Report, localizer: Localizer): Section {
  const { t } = localizer;
  const { name, notes } = report.inventory;
  return {
    title: null,
    blocks: [
      buildNameBlock(name, t('report.title')),
      ...chunk(listTitleFields(report, localizer), FIELDS_PER_ROW).map(buildFieldRow),
      ...(notes ? buildLabelledParagraphs(t('common.notes'), notes) : []),
    ],
  };
}

function listTitleFields(report: Report, localizer: Localizer): TitleField[] {
  const { inventory, inspectorName, generatedAt, totals } = report;
  const { t } = localizer;
  const table = inventory.coefficientTable;
  const type = getFunctionalType(table, inventory.functionalType);
  return [
    [t('inventory.form.parcelCode'), inventory.parcelCode],
    [t('inventory.form.locationLabel'), inventory.locationLabel],
    [t('inventory.form.date'), localizer.formatDate(inventory.date)],
    [t('inventory.form.price'), localizer.formatPrice(inventory.pricePerM3, inventory.currency)],
    [t('inventory.form.functionalType'), localizer.describeFunctionalType(type)],
    [t('coefficients.title'), localizer.describeTable(table)],
    [t('report.inspector'), inspectorName],
    [t('common.stumps'), localizer.formatDecimal(totals.stumpCount)],
    [t('report.generatedAt'), localizer.formatZonedDateTime(generatedAt)],
  ];
}

function buildNameBlock(name: string, caption: string): Block {
  const { outlinePath, growthRingsPath } = buildCrossSection(1.04, 6);
  return {
    height: estimateTextHeight(name, NAME_WIDTH, TITLE_TEXT) + NAME_SPACING,
    content: markup`<header>
      <div><div class="caption">${caption}</div><h1>${name}</h1></div>
      <svg viewBox="${CROSS_SECTION_VIEW_BOX}">
        <path class="bark" d="${outlinePath}"/><path class="rings" d="${growthRingsPath}"/>
      </svg>
    </header>`,
  };
}

function buildFieldRow(fields: TitleField[]): Block {
  const heights = fields.map(([, value]) => estimateTextHeight(value ?? NO_VALUE, FIELD_WIDTH));
  const cells = fields.map(
    ([label, value]) => markup`<div><div class="caption">${label}</div>${value ?? NO_VALUE}</div>`,
  );
  return {
    height: Math.max(...heights) + FIELD_SPACING,
    content: markup`<div class="fields">${cells}</div>`,
  };
}
