import { MAX_INPUT_DECIMAL_PLACES } from '@/constants/limits';

import { toDecimal, type Decimal } from './decimal';

export type DecimalInputError = 'empty' | 'notANumber' | 'multipleSeparators' | 'tooManyDecimals';

type DecimalInputResult = { ok: true; value: Decimal } | { ok: false; reason: DecimalInputError };

/**
 * Parses a typed, unsigned decimal. A comma and a point are both decimal separators, because a
 * keypad may offer only one. Digit grouping is rejected: "1.250" could mean 1.25 or 1250.
 */
export function parseDecimalInput(text: string): DecimalInputResult {
  const trimmedText = text.trim();
  if (trimmedText === '') return { ok: false, reason: 'empty' };
  if (/[^\d.,]/.test(trimmedText) || !/\d/.test(trimmedText)) {
    return { ok: false, reason: 'notANumber' };
  }

  const [integerDigits = '', fractionDigits = '', ...extraParts] = trimmedText.split(/[.,]/);
  if (extraParts.length > 0) return { ok: false, reason: 'multipleSeparators' };
  if (fractionDigits.length > MAX_INPUT_DECIMAL_PLACES) {
    return { ok: false, reason: 'tooManyDecimals' };
  }
  return { ok: true, value: toDecimal(`${integerDigits || '0'}.${fractionDigits || '0'}`) };
}
