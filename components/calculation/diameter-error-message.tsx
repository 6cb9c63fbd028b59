import { useDebounce } from 'use-debounce';

import { Message } from '@/components/ui/message';
import type { DiameterError, DiameterLimits } from '@/lib/calculation/diameter-validation';
import { useLocalizer } from '@/lib/i18n/use-localizer';

const ERROR_DEBOUNCE_MS = 600;

interface DiameterErrorMessageProps {
  label: string;
  text: string;
  error: DiameterError | null;
  limits: DiameterLimits;
  isFocused: boolean;
}

/** Appears on blur or after a debounce, so that typing the 4 of 40 shows no error. */
export function DiameterErrorMessage({
  label,
  text,
  error,
  limits,
  isFocused,
}: DiameterErrorMessageProps) {
  const { t, formatDecimal } = useLocalizer();
  const [debouncedText] = useDebounce(text, ERROR_DEBOUNCE_MS);
  const isTyping = isFocused && debouncedText !== text;
  if (!error || error === 'empty' || isTyping) return null;

  const messageKey = error === 'tooManyDecimals' ? 'diameterDecimals' : 'diameterRange';
  return (
    <Message
      severity="error"
      text={t(`stump.errors.${messageKey}`, {
        name: label,
        min: formatDecimal(limits.minDiameterCm),
        max: formatDecimal(limits.maxDiameterCm),
      })}
    />
  );
}
