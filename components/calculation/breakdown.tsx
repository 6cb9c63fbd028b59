import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Column, layout, Row } from '@/components/ui/layout';
import { Quantity } from '@/components/ui/quantity';
import { createStyleHook } from '@/components/ui/use-theme';
import { spacing } from '@/constants/theme';
import type { StumpCalculation } from '@/lib/calculation/calculate-stump';
import { buildCalculationSteps, type CalculationStep } from '@/lib/calculation/calculation-steps';
import { buildLegalDamageFormulas } from '@/lib/calculation/legal-damage-formulas';
import type { CoefficientTable } from '@/lib/coefficients/coefficient-table';
import { getSpeciesGroup } from '@/lib/coefficients/table-lookup';
import { useLocalizer } from '@/lib/i18n/use-localizer';

import { LegalDamageCard } from './legal-damage-card';
import { StepLineText } from './step-line-text';
import { VolumeChart } from './volume-chart';

const BADGE_SIZE = 24;

interface BreakdownProps {
  table: CoefficientTable;
  speciesGroup: string;
  currency: string;
  /** Null while an input is invalid. `emptyMessage` then replaces the steps. */
  calculation: StumpCalculation | null;
  emptyMessage: string;
}

/** The volume chart, every step of one calculation, and the table that it comes from. */
export function Breakdown({
  table,
  speciesGroup,
  currency,
  calculation,
  emptyMessage,
}: BreakdownProps) {
  const localizer = useLocalizer();
  const { t, formatDate, getLabel, getTableName } = localizer;
  const group = getSpeciesGroup(table, speciesGroup);
  const steps = calculation ? buildCalculationSteps(calculation, currency, localizer) : [];

  return (
    <Column gap="md">
      <View>
        <AppText variant="caption">
          {t('calculation.chartTitle', { species: getLabel(group) })}
        </AppText>
        <VolumeChart group={group} calculation={calculation} />
        {steps.map((step, index) => (
          <StepRow key={step.id} step={step} stepNumber={index + 1} />
        ))}
      </View>
      {!calculation && <AppText>{emptyMessage}</AppText>}
      {calculation?.legalDamage && (
        <LegalDamageCard
          legalDamage={calculation.legalDamage}
          currency={currency}
          formulas={buildLegalDamageFormulas(calculation, localizer)}
        />
      )}
      <AppText variant="footnote">
        {t('calculation.tableReference', {
          table: getTableName(table),
          date: formatDate(table.effectiveFrom),
        })}
      </AppText>
    </Column>
  );
}

function StepRow({ step, stepNumber }: { step: CalculationStep; stepNumber: number }) {
  const styles = useStyles();
  return (
    <View accessible style={styles.step}>
      <View style={[layout.centered, styles.badge]}>
        <AppText variant="row" color="primary" allowFontScaling={false} style={styles.badgeText}>
          {stepNumber}
        </AppText>
      </View>
      <Row style={layout.spaceBetween}>
        <AppText variant="row" style={styles.title}>
          {step.title}
        </AppText>
        <Quantity
          variant="heading"
          value={step.result}
          unit={step.unit}
          color={step.id === 'value' ? 'primary' : 'onSurface'}
        />
      </Row>
      {step.lines.map((line, index) => (
        <StepLineText key={index} line={line} />
      ))}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  step: {
    paddingLeft: BADGE_SIZE + spacing.sm,
    paddingVertical: spacing.sm,
    borderBottomWidth: 1,
    borderColor: colors.divider,
  },
  badge: {
    position: 'absolute',
    top: spacing.sm + 2,
    left: 0,
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    borderRadius: BADGE_SIZE / 2,
    borderWidth: 1,
    borderColor: colors.primary,
  },
  badgeText: { fontSize: 14, lineHeight: 20 },
  title: { flexGrow: 1, flexBasis: '45%' },
}));
