import Big from 'big.js';
import { z } from 'zod';

import {
  HIGHEST_DIAMETER_LIMIT_CM,
  LOWEST_DIAMETER_LIMIT_CM,
  MAX_NAME_LENGTH,
} from '@/constants/limits';
import type { Localizer } from '@/lib/i18n/localizer';

import {
  createCurrencySchema,
  createDecimalSchema,
  createOptionalTextSchema,
  createPriceSchema,
} from './field-schemas';

export function createDefaultPriceSchema(localizer: Localizer) {
  return z.object({
    defaultPricePerM3: z
      .string()
      .transform((text) => text.trim() || null)
      .pipe(createPriceSchema(localizer).nullable()),
    currency: createCurrencySchema(localizer),
  });
}

export function createDiameterLimitsSchema(localizer: Localizer) {
  const { t, formatDecimal } = localizer;
  return z
    .object({
      minDiameterCm: createDecimalSchema(localizer, {
        isInRange: (diameter) => diameter.gte(LOWEST_DIAMETER_LIMIT_CM),
        rangeMessage: t('settings.errors.minTooLow', {
          limit: formatDecimal(LOWEST_DIAMETER_LIMIT_CM),
        }),
      }),
      maxDiameterCm: createDecimalSchema(localizer, {
        isInRange: (diameter) => diameter.lte(HIGHEST_DIAMETER_LIMIT_CM),
        rangeMessage: t('settings.errors.maxTooHigh', {
          limit: formatDecimal(HIGHEST_DIAMETER_LIMIT_CM),
        }),
      }),
      maxDiameterRatio: createDecimalSchema(localizer, {
        isInRange: (ratio) => ratio.gte(1),
        rangeMessage: t('settings.errors.ratioTooLow'),
      }),
    })
    .refine((limits) => new Big(limits.minDiameterCm).lt(limits.maxDiameterCm), {
      path: ['minDiameterCm'],
      error: t('settings.errors.minNotBelowMax'),
      when: ({ issues }) => issues.length === 0,
    });
}

export function createInspectorNameSchema(localizer: Localizer) {
  return z.object({ inspectorName: createOptionalTextSchema(localizer, MAX_NAME_LENGTH) });
}
