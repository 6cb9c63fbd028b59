import { sumBy } from 'es-toolkit/math';

import { calculateStump, type StumpCalculation } from '@/lib/calculation/calculate-stump';
import {
  buildCalculationSteps,
  type CalculationStep,
  type StepLine,
} from '@/lib/calculation/calculation-steps';
import { buildLegalDamageFormulas } from '@/lib/calculation/legal-damage-formulas';
import type { Localizer } from '@/lib/i18n/localizer';
import type { InventoryWithTable } from '@/lib/model/inventory';
import type { Stump } from '@/lib/model/stump';

import { markup, type Markup } from './markup';
import { CONTENT_WIDTH } from './metrics';
import type { Block, Section } from './pagination';
import { estimateTextHeight } from './text-measurement';

export const STEP_WIDTH_PERCENTS = { title: 28, lines: 48, result: 24 };
/** A step's vertical padding and rule, and the horizontal padding of each of its cells. */
const STEP_SPACING = 11;

type Step = Omit<CalculationStep, 'id'>;

/** Works through `stump` with the steps of the breakdown screen. */
export function buildWorkedExample(
  stump: Stump,
  inventory: InventoryWithTable,
  localizer: Localizer,
): Section {
  const calculation = calculateStump(stump, inventory);
  const steps = [
    ...buildCalculationSteps(calculation, inventory.currency, localizer),
    ...buildLegalDamageSteps(calculation, inventory.currency, localizer),
  ];
  return {
    title: localizer.t('report.workedExample', { number: stump.number }),
    blocks: steps.map((step, index) =>
      buildStepBlock({ ...step, title: `${index + 1}. ${step.title}` }),
    ),
  };
}

function buildLegalDamageSteps(
  calculation: StumpCalculation,
  unit: string,
  localizer: Localizer,
): Step[] {
  const { t, formatAmount } = localizer;
  const { legalDamage } = calculation;
  const formulas = buildLegalDamageFormulas(calculation, localizer);
  if (!legalDamage || !formulas) return [];
  const treeDamage = formatAmount(legalDamage.treeDamageAmount);
  const lostFunctions = formatAmount(legalDamage.lostFunctionsAmount);
  return [
    {
      title: t('calculation.legalDamage.treeDamage'),
      lines: [formulas.treeDamage],
      result: treeDamage,
      unit,
    },
    {
      title: t('calculation.legalDamage.lostFunctions'),
      lines: [formulas.lostFunctions],
      result: lostFunctions,
      unit,
    },
    {
      title: t('calculation.legalDamage.title'),
      lines: [[`${treeDamage} + ${lostFunctions}`], [t('calculation.legalDamage.rounding')]],
      result: formatAmount(legalDamage.totalAmount),
      unit,
    },
  ];
}

function buildStepBlock({ title, lines, result, unit }: Step): Block {
  const resultText = `${result} ${unit}`;
  const linesHeight = sumBy(lines, (line) => estimateCellHeight(toPlainText(line), 'lines'));
  const cellHeights = [
    estimateCellHeight(title, 'title'),
    linesHeight,
    estimateCellHeight(resultText, 'result'),
  ];
  return {
    height: Math.max(...cellHeights) + STEP_SPACING,
    content: markup`<div class="step"><b>${title}</b><div>${lines.map(renderLine)}</div><b>${resultText}</b></div>`,
  };
}

function estimateCellHeight(text: string, cell: keyof typeof STEP_WIDTH_PERCENTS): number {
  return estimateTextHeight(text, (CONTENT_WIDTH * STEP_WIDTH_PERCENTS[cell]) / 100 - STEP_SPACING);
}

function toPlainText(line: StepLine): string {
  return line
    .map((segment) => (typeof segment === 'string' ? segment : segment.coefficient))
    .join('');
}

function renderLine(line: StepLine): Markup {
  const segments = line.map((segment) =>
    typeof segment === 'string' ? segment : markup`<b>${segment.coefficient}</b>`,
  );
  return markup`<p>${segments}</p>`;
}
