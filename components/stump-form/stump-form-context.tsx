import { zodResolver } from '@hookform/resolvers/zod';
import { createContext, type PropsWithChildren } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';

import type { StumpFormData } from '@/lib/data/stump-form-data';
import {
  createStumpSchema,
  type StumpFormOutput,
  type StumpFormValues,
} from '@/lib/forms/stump-form';
import { useRequiredContext } from '@/lib/hooks/use-required-context';
import { useLocalizer } from '@/lib/i18n/use-localizer';

interface StumpFormContextValue extends StumpFormData {
  form: UseFormReturn<StumpFormValues, unknown, StumpFormOutput>;
}

const StumpFormContext = createContext<StumpFormContextValue | null>(null);

/** Holds the state that the stump form shares with the screens that it opens. */
export function StumpFormProvider({ data, children }: PropsWithChildren<{ data: StumpFormData }>) {
  const localizer = useLocalizer();
  const form = useForm<StumpFormValues, unknown, StumpFormOutput>({
    resolver: zodResolver(createStumpSchema(localizer, data.limits, data.savedStump)),
    defaultValues: data.initialValues,
  });
  return <StumpFormContext value={{ ...data, form }}>{children}</StumpFormContext>;
}

export function useStumpForm(): StumpFormContextValue {
  return useRequiredContext(StumpFormContext);
}
