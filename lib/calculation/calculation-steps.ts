/** Describes a StumpCalculation step by step, for the breakdown screen and the PDF report. */
import { hasQualityCorrection } from '@/lib/coefficients/table-lookup';
import type { Localizer } from '@/lib/i18n/localizer';

import type { StumpCalculation } from './calculate-stump';
import type { DiameterClassVolume, FormulaVolume } from './calculate-volume';
import { toDecimal, type Decimal } from './decimal';

/** Plain text, or a number from the coefficient table, which is rendered with emphasis. */
type StepSegment = string | { coefficient: string };
export type StepLine = StepSegment[];

export interface CalculationStep {
  id: 'average' | 'bark' | 'formula' | 'clamp' | 'diameterClass' | 'rounding' | 'value';
  title: string;
  result: string;
  unit: string;
  lines: StepLine[];
}

export function buildCalculationSteps(
  calculation: StumpCalculation,
  currency: string,
  localizer: Localizer,
): CalculationStep[] {
  const { tableVolume } = calculation;
  return [
    ...buildDiameterSteps(calculation, localizer),
    ...(tableVolume.method === 'formula'
      ? buildFormulaSteps(tableVolume, calculation.overBarkDiameterCm, localizer)
      : [buildDiameterClassStep(tableVolume, localizer)]),
    buildRoundingStep(calculation, localizer),
    buildValueStep(calculation, currency, localizer),
  ];
}

function buildDiameterSteps(
  { measurement, avgDiameterCm, barkFactor, overBarkDiameterCm }: StumpCalculation,
  { t, formatDecimal, formatDiameter }: Localizer,
): CalculationStep[] {
  const averageLine = [
    `(${formatDecimal(measurement.d1Cm)} + ${formatDecimal(measurement.d2Cm)}) ÷ 2`,
  ];
  const averageStep: CalculationStep = {
    id: 'average',
    title: t('calculation.steps.average'),
    result: formatDiameter(avgDiameterCm),
    unit: 'cm',
    lines: [averageLine],
  };
  if (barkFactor === '1') {
    return [{ ...averageStep, lines: [averageLine, [t('calculation.steps.noBarkCorrection')]] }];
  }

  const barkStep: CalculationStep = {
    id: 'bark',
    title: t('calculation.steps.bark'),
    result: formatDiameter(overBarkDiameterCm),
    unit: 'cm',
    lines: measurement.overBark
      ? [[t('calculation.steps.measuredOverBark')]]
      : [
          [t('calculation.steps.barkFormula')],
          [`${formatDiameter(avgDiameterCm)} × `, { coefficient: formatDecimal(barkFactor) }],
        ],
  };
  return [averageStep, barkStep];
}

function buildFormulaSteps(
  volume: FormulaVolume,
  diameterCm: Decimal,
  { t, formatDecimal }: Localizer,
): CalculationStep[] {
  // A negative term reads "− 0.5", not "+ −0.5".
  const formatOperator = (term: Decimal) => (term.startsWith('-') ? ' − ' : ' + ');
  const formatMagnitude = (term: Decimal) => formatDecimal(term.replace('-', ''));

  const formulaStep: CalculationStep = {
    id: 'formula',
    title: t('common.volume'),
    result: formatDecimal(volume.formulaResult),
    unit: 'm³',
    lines: [
      ['a × d² + b × d + c'],
      [
        { coefficient: formatDecimal(volume.a) },
        ` × ${formatDecimal(volume.diameterSquared)}`,
        formatOperator(volume.b),
        { coefficient: formatMagnitude(volume.b) },
        ` × ${formatDecimal(diameterCm)}`,
        formatOperator(volume.c),
        { coefficient: formatMagnitude(volume.c) },
      ],
      [
        formatDecimal(volume.quadraticTerm),
        formatOperator(volume.linearTerm),
        formatMagnitude(volume.linearTerm),
        formatOperator(volume.c),
        formatMagnitude(volume.c),
      ],
    ],
  };
  if (!volume.isClamped) return [formulaStep];

  const clampStep: CalculationStep = {
    id: 'clamp',
    title: t('calculation.steps.clamp'),
    result: formatDecimal(volume.unroundedVolumeM3),
    unit: 'm³',
    lines: [[t('calculation.steps.clampRule')]],
  };
  return [formulaStep, clampStep];
}

function buildDiameterClassStep(
  { lowerBoundCm, upperBoundCm, unroundedVolumeM3, damageFactor }: DiameterClassVolume,
  { t, formatDecimal, formatDiameterClass }: Localizer,
): CalculationStep {
  const lower = formatDecimal(lowerBoundCm ?? 0);
  const bounds =
    upperBoundCm === null
      ? t('calculation.steps.unboundedClass', { lower })
      : t('calculation.steps.boundedClass', { lower, upper: formatDecimal(upperBoundCm) });
  return {
    id: 'diameterClass',
    title: t('calculation.steps.diameterClass'),
    result: formatDiameterClass(lowerBoundCm, upperBoundCm),
    unit: 'cm',
    lines: [
      [bounds],
      [
        `${t('common.volume')} `,
        { coefficient: formatDecimal(unroundedVolumeM3) },
        ` m³, ${t('calculation.steps.damageFactor')} `,
        { coefficient: formatDecimal(damageFactor) },
      ],
    ],
  };
}

function buildRoundingStep(
  { volumeM3, parameters }: StumpCalculation,
  { t, formatVolume }: Localizer,
): CalculationStep {
  return {
    id: 'rounding',
    title: t('calculation.steps.rounding'),
    result: formatVolume(volumeM3, parameters.volumeDecimalPlaces),
    unit: 'm³',
    lines: [[t('calculation.steps.roundingRule', { count: parameters.volumeDecimalPlaces })]],
  };
}

function buildValueStep(
  calculation: StumpCalculation,
  currency: string,
  { t, formatAmount, formatDecimal, formatVolume }: Localizer,
): CalculationStep {
  const { measurement, parameters, unroundedValueAmount, valueAmount } = calculation;
  const volume = formatVolume(calculation.volumeM3, parameters.volumeDecimalPlaces);
  const lines: StepLine[] = [
    [t('calculation.steps.valueFormula')],
    [
      `${volume} × ${formatAmount(parameters.pricePerM3)} × `,
      { coefficient: formatDecimal(calculation.functionalTypeMultiplier) },
      ' × ',
      { coefficient: formatDecimal(calculation.qualityMultiplier) },
    ],
  ];
  if (unroundedValueAmount !== toDecimal(valueAmount)) {
    const product = formatDecimal(unroundedValueAmount);
    lines.push([t('calculation.steps.valueRounding', { product })]);
  }
  if (!hasQualityCorrection(parameters.coefficientTable)) {
    lines.push([t('calculation.steps.noQualityCorrection')]);
  } else if (!measurement.qualityClass) {
    lines.push([t('calculation.steps.noQualityClass')]);
  }
  return {
    id: 'value',
    title: t('common.value'),
    result: formatAmount(valueAmount),
    unit: currency,
    lines,
  };
}
