import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Column, layout, Row, useSurfaceStyles } from '@/components/ui/layout';
import { Quantity } from '@/components/ui/quantity';
import type { LegalDamage } from '@/lib/calculation/calculate-stump';
import type { StepLine } from '@/lib/calculation/calculation-steps';
import type { LegalDamageFormulas } from '@/lib/calculation/legal-damage-formulas';
import { useLocalizer } from '@/lib/i18n/use-localizer';

import { StepLineText } from './step-line-text';

interface LegalDamageCardProps {
  legalDamage: LegalDamage;
  currency: string;
  /** Given for one stump. Totals have no formulas. */
  formulas?: LegalDamageFormulas | null;
}

/** The legal damage with its two parts, which the Forest Code requires to be shown separately. */
export function LegalDamageCard({ legalDamage, currency, formulas }: LegalDamageCardProps) {
  const { t, formatAmount } = useLocalizer();
  const surfaces = useSurfaceStyles();
  return (
    <Column gap="xs" style={[surfaces.card, surfaces.cardPadding]}>
      <Row style={layout.spaceBetween}>
        <AppText variant="row">{t('calculation.legalDamage.title')}</AppText>
        <Quantity variant="heading" value={formatAmount(legalDamage.totalAmount)} unit={currency} />
      </Row>
      <DamagePart
        label={t('calculation.legalDamage.treeDamage')}
        formula={formulas?.treeDamage}
        amount={formatAmount(legalDamage.treeDamageAmount)}
      />
      <DamagePart
        label={t('calculation.legalDamage.lostFunctions')}
        formula={formulas?.lostFunctions}
        amount={formatAmount(legalDamage.lostFunctionsAmount)}
      />
      <AppText variant="footnote" style={styles.note}>
        {formulas && `${t('calculation.legalDamage.rounding')} `}
        {t('calculation.legalDamage.note')}
      </AppText>
    </Column>
  );
}

function DamagePart({
  label,
  formula,
  amount,
}: {
  label: string;
  formula?: StepLine;
  amount: string;
}) {
  return (
    <Row gap="md" accessible style={styles.part}>
      <Row gap="xs" style={styles.description}>
        <AppText variant="secondary" style={layout.shrink}>
          {formula ? `${label}:` : label}
        </AppText>
        {formula && <StepLineText line={formula} />}
      </Row>
      <AppText variant="secondary" color="onSurface">
        {amount}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  part: { alignItems: 'flex-end' },
  // A formula that does not fit beside its label moves to the next line as a whole.
  description: { flex: 1, flexWrap: 'wrap' },
  note: { marginTop: 4 },
});
