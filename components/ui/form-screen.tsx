import { zodResolver } from '@hookform/resolvers/zod';
import type { PropsWithChildren } from 'react';
import { useForm, useFormState, type DefaultValues, type FieldValues } from 'react-hook-form';
import type { ZodType } from 'zod';

import { useExclusiveAction } from '@/lib/hooks/use-exclusive-action';
import { useLocalizer } from '@/lib/i18n/use-localizer';

import { Button } from './button';
import { ScrollScreen } from './screen';
import { ScreenHeader } from './screen-header';
import { useDiscardGuard } from './use-discard-guard';
import { SaveErrorMessage } from './write-error';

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

interface FormScreenProps extends PropsWithChildren {
  title: string;
  /** A rejection is shown above the Save button, and the form stays open. */
  onSave: () => Promise<unknown>;
}

/** A scrolling form with one Save button. */
export function FormScreen({ title, onSave, children }: FormScreenProps) {
  const { t } = useLocalizer();
  const save = useExclusiveAction(onSave);
  return (
    <ScrollScreen
      header={<ScreenHeader title={title} exit="close" />}
      footer={
        <>
          <SaveErrorMessage error={save.error} />
          <Button label={t('common.save')} isBusy={save.isRunning} onPress={() => save.run()} />
        </>
      }
    >
      {children}
    </ScrollScreen>
  );
}
