import { z } from 'zod';

import { MAX_LABEL_LENGTH, MAX_NAME_LENGTH, MAX_NOTES_LENGTH } from '@/constants/limits';
import type { CoefficientTable } from '@/lib/coefficients/coefficient-table';
import { resolveFunctionalType } from '@/lib/coefficients/table-lookup';
import type { Localizer } from '@/lib/i18n/localizer';
import type { InventoryFields } from '@/lib/model/inventory';
import { toLocalIsoDate } from '@/lib/model/iso-date';
import type { Settings } from '@/lib/model/settings';

import {
  createCurrencySchema,
  createOptionalTextSchema,
  createPriceSchema,
  createTextSchema,
} from './field-schemas';

export function createInventorySchema(localizer: Localizer) {
  return z.object({
    name: createTextSchema(localizer, MAX_NAME_LENGTH).pipe(
      z.string().min(1, localizer.t('validation.nameRequired')),
    ),
    locationLabel: createOptionalTextSchema(localizer, MAX_LABEL_LENGTH),
    parcelCode: createOptionalTextSchema(localizer, MAX_LABEL_LENGTH),
    date: z.iso.date(),
    notes: createOptionalTextSchema(localizer, MAX_NOTES_LENGTH),
    pricePerM3: createPriceSchema(localizer),
    currency: createCurrencySchema(localizer),
    functionalType: z.string(),
    volumeDecimalPlaces: z.number(),
  });
}

export type InventoryFormValues = z.input<ReturnType<typeof createInventorySchema>>;

export function createNewInventoryValues(
  settings: Settings,
  table: CoefficientTable,
  { formatDecimalInput }: Localizer,
): InventoryFormValues {
  return {
    name: '',
    locationLabel: '',
    parcelCode: '',
    date: toLocalIsoDate(new Date()),
    notes: '',
    pricePerM3: formatDecimalInput(settings.defaultPricePerM3),
    currency: settings.currency,
    functionalType: resolveFunctionalType(table, settings.defaultFunctionalType),
    volumeDecimalPlaces: settings.rounding,
  };
}

export function toInventoryValues(
  inventory: InventoryFields,
  { formatDecimalInput }: Localizer,
): InventoryFormValues {
  return {
    name: inventory.name,
    locationLabel: inventory.locationLabel ?? '',
    parcelCode: inventory.parcelCode ?? '',
    date: inventory.date,
    notes: inventory.notes ?? '',
    pricePerM3: formatDecimalInput(inventory.pricePerM3),
    currency: inventory.currency,
    functionalType: inventory.functionalType,
    volumeDecimalPlaces: inventory.volumeDecimalPlaces,
  };
}
