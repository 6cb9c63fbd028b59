import { z } from 'zod';

import { MAX_NOTES_LENGTH, MAX_STUMP_NUMBER } from '@/constants/limits';
import type { Diameters, StumpMeasurement } from '@/lib/calculation/calculate-stump';
import { validateDiameters, type DiameterLimits } from '@/lib/calculation/diameter-validation';
import type { CoefficientTable } from '@/lib/coefficients/coefficient-table';
import { getFirstSpeciesCode } from '@/lib/coefficients/table-lookup';
import type { Localizer } from '@/lib/i18n/localizer';
import { NO_PHOTO_CHANGES, type PhotoChanges } from '@/lib/model/photo-changes';
import type { StumpFields, StumpLocation } from '@/lib/model/stump';

import { createOptionalTextSchema } from './field-schemas';

/** The number, the diameters and the notes hold the text as typed. */
export interface StumpFormValues extends StumpMeasurement {
  id: string;
  number: string;
  location: StumpLocation | null;
  notes: string;
  photoChanges: PhotoChanges;
}

/** The validated form. */
export interface StumpFormOutput extends StumpFields {
  photoChanges: PhotoChanges;
}

/** An unsaved form, stored so that it survives the termination of the app. */
export interface StumpDraft {
  /** Null for a new stump. */
  savedStumpId: string | null;
  values: StumpFormValues;
}

export function createStumpSchema(
  localizer: Localizer,
  limits: DiameterLimits,
  savedDiameters: Diameters | null,
) {
  const numberMessage = localizer.t('stump.errors.numberRange', { max: MAX_STUMP_NUMBER });
  return z
    .object({
      id: z.string(),
      number: z
        .string()
        .trim()
        .regex(/^\d+$/, numberMessage)
        .transform(Number)
        .pipe(z.number(numberMessage).min(1).max(MAX_STUMP_NUMBER)),
      speciesGroup: z.string(),
      d1Cm: z.string(),
      d2Cm: z.string(),
      overBark: z.boolean(),
      qualityClass: z.string().nullable(),
      location: z.custom<StumpLocation | null>(),
      notes: createOptionalTextSchema(localizer, MAX_NOTES_LENGTH),
      photoChanges: z.custom<PhotoChanges>(),
    })
    .transform((values, context) => {
      const { diameters } = validateDiameters(values, limits, savedDiameters);
      // The diameter fields show their own messages, so this issue only blocks the submission.
      if (!diameters) context.addIssue({ code: 'custom', path: ['d1Cm'] });
      return { ...values, ...diameters };
    });
}

/** A blank form that carries over only the species and the number + 1 from `previousStump`. */
export function createNextStumpValues(
  id: string,
  previousStump: Pick<StumpFields, 'number' | 'speciesGroup'> | null,
  table: CoefficientTable,
): StumpFormValues {
  return {
    id,
    number: String((previousStump?.number ?? 0) + 1),
    speciesGroup: previousStump?.speciesGroup ?? getFirstSpeciesCode(table),
    d1Cm: '',
    d2Cm: '',
    overBark: true,
    qualityClass: null,
    location: null,
    notes: '',
    photoChanges: NO_PHOTO_CHANGES,
  };
}

export function toStumpValues(
  stump: StumpFields,
  { formatDecimalInput }: Localizer,
): StumpFormValues {
  return {
    id: stump.id,
    number: String(stump.number),
    speciesGroup: stump.speciesGroup,
    d1Cm: formatDecimalInput(stump.d1Cm),
    d2Cm: formatDecimalInput(stump.d2Cm),
    overBark: stump.overBark,
    qualityClass: stump.qualityClass,
    location: stump.location,
    notes: stump.notes ?? '',
    photoChanges: NO_PHOTO_CHANGES,
  };
}
