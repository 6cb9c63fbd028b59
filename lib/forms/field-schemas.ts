/** Schemas that turn the text of one input into its value, with messages in the user's language. */
import Big from 'big.js';
import { z } from 'zod';

import { MAX_PRICE_PER_M3 } from '@/constants/limits';
import { roundAmount } from '@/lib/calculation/decimal';
import { parseDecimalInput } from '@/lib/calculation/decimal-input';
import type { Localizer } from '@/lib/i18n/localizer';

export function createTextSchema({ t }: Localizer, maxLength: number) {
  return z.string().transform((input, context) => {
    // SQLite's text functions end a string at U+0000, which pasted text can contain.
    const text = input.replaceAll('\0', '').normalize('NFC').trim();
    const length = [...text].length;
    if (length > maxLength) context.addIssue(t('validation.tooLong', { max: maxLength, length }));
    return text;
  });
}

/** Blank input becomes null. */
export function createOptionalTextSchema(localizer: Localizer, maxLength: number) {
  return createTextSchema(localizer, maxLength).transform((text) => text || null);
}

interface DecimalRange {
  isInRange: (value: Big) => boolean;
  rangeMessage: string;
}

export function createDecimalSchema({ t }: Localizer, { isInRange, rangeMessage }: DecimalRange) {
  return z.string().transform((input, context) => {
    const result = parseDecimalInput(input);
    if (result.ok && isInRange(new Big(result.value))) return result.value;
    context.addIssue(result.ok ? rangeMessage : t(`validation.${result.reason}`));
    return z.NEVER;
  });
}

export function createPriceSchema(localizer: Localizer) {
  const { t } = localizer;
  return z
    .string()
    .trim()
    .min(1, t('validation.priceRequired'))
    .pipe(
      createDecimalSchema(localizer, {
        isInRange: (price) => price.lte(MAX_PRICE_PER_M3),
        rangeMessage: t('validation.priceTooHigh', { max: MAX_PRICE_PER_M3 }),
      }),
    )
    .transform(roundAmount);
}

export function createCurrencySchema({ t }: Localizer) {
  return z
    .string()
    .trim()
    .regex(/^[A-Za-z]{3}$/, t('validation.currency'))
    .toUpperCase();
}
