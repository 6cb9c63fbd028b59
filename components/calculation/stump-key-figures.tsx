import { KeyFigures } from '@/components/ui/key-figures';
import type { StumpCalculation } from '@/lib/calculation/calculate-stump';
import { NO_VALUE } from '@/lib/i18n/text';
import { useLocalizer } from '@/lib/i18n/use-localizer';

interface StumpKeyFiguresProps {
  /** Null shows dashes. */
  calculation: StumpCalculation | null;
  currency: string;
}

/** The average diameter, volume and value of one stump. */
export function StumpKeyFigures({ calculation, currency }: StumpKeyFiguresProps) {
  const { t, formatAmount, formatDiameter, formatVolume } = useLocalizer();
  const average = calculation && formatDiameter(calculation.avgDiameterCm);
  const volume =
    calculation && formatVolume(calculation.volumeM3, calculation.parameters.volumeDecimalPlaces);
  const value = calculation && formatAmount(calculation.valueAmount);
  return (
    <KeyFigures
      figures={[
        { label: t('stump.average'), value: average ?? NO_VALUE, unit: 'cm' },
        { label: t('common.volume'), value: volume ?? NO_VALUE, unit: 'm³' },
        { label: t('common.value'), value: value ?? NO_VALUE, unit: currency, color: 'primary' },
      ]}
    />
  );
}
