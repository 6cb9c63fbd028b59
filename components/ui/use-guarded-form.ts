import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useFormState, type DefaultValues, type FieldValues } from 'react-hook-form';
import type { ZodType } from 'zod';

import { useDiscardGuard } from './use-discard-guard';

/** A validated form that asks before its changes are discarded. See `useDiscardGuard`. */
export function useGuardedForm<Values extends FieldValues, Output>(
  schema: ZodType<Output, Values>,
  defaultValues: DefaultValues<Values>,
) {
  const { control, handleSubmit } = useForm<Values, unknown, Output>({
    resolver: zodResolver(schema),
    defaultValues,
  });
  const { isDirty } = useFormState({ control });
  return { control, handleSubmit, releaseGuard: useDiscardGuard(isDirty) };
}
