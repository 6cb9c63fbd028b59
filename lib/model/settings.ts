import type { Decimal } from '@/lib/calculation/decimal';
import type { DiameterLimits } from '@/lib/calculation/diameter-validation';

export interface Settings extends DiameterLimits {
  /** Null until the user sets one. The legal price changes by statute, so the app ships none. */
  defaultPricePerM3: Decimal | null;
  currency: string;
  /** Null, or a code that the active table lacks, selects that table's own default. */
  defaultFunctionalType: string | null;
  /** Decimal places of the volumes in new inventories. */
  rounding: number;
  inspectorName: string | null;
  activeTableVersion: string;
}

export const DEFAULT_SETTINGS: Omit<Settings, 'activeTableVersion'> = {
  defaultPricePerM3: null,
  currency: 'RON',
  defaultFunctionalType: null,
  rounding: 3,
  minDiameterCm: '5',
  maxDiameterCm: '250',
  maxDiameterRatio: '2',
  inspectorName: null,
};
