import { useEffect, useRef } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useDebouncedCallback } from 'use-debounce';

import { useReplaceDraft } from '@/lib/data/drafts';
import { useIsScreenVisible } from '@/lib/hooks/use-is-screen-visible';

import { useStumpForm } from './stump-form-context';

const WRITE_DELAY_MS = 400;
/** Limits what is lost if the app is terminated during continuous typing. */
const MAX_WRITE_DELAY_MS = 3_000;

export interface DraftAutosave {
  /** True once the form is edited, and from the start for a resumed draft. */
  hasChanges: boolean;
  /** The failure of the latest write, or null. */
  error: unknown;
  /** Stops writing, so that no write can recreate the draft after it has been removed. */
  suspendWrites: () => void;
  resumeWrites: () => void;
  /** Removes the draft and its new photo files. */
  discardDraft: () => Promise<void>;
}

/** Keeps the inventory's draft equal to the unsaved form. */
export function useDraftAutosave(): DraftAutosave {
  const { form, inventory, savedStump, initialValues, isResumed } = useStumpForm();
  const { control } = form;
  const { mutate, mutateAsync, reset, error } = useReplaceDraft(inventory.id);
  const { isDirty } = useFormState({ control });
  const [id, location, photoChanges] = useWatch({
    control,
    name: ['id', 'location', 'photoChanges'],
  });
  const isVisible = useIsScreenVisible();
  const isSuspendedRef = useRef(false);
  const hasChanges = isDirty || (isResumed && id === initialValues.id);

  const scheduleWrite = useDebouncedCallback(
    () => {
      if (isSuspendedRef.current) return;
      mutate(
        hasChanges ? { savedStumpId: savedStump?.id ?? null, values: form.getValues() } : null,
      );
    },
    WRITE_DELAY_MS,
    { maxWait: MAX_WRITE_DELAY_MS },
  );

  useEffect(
    () => form.subscribe({ formState: { values: true }, callback: () => scheduleWrite() }),
    [form, scheduleWrite],
  );

  // The cleanup flushes the pending write when a dependency changes and on unmount. A position and
  // a photo cannot be typed again, and a hidden app can be terminated at any time.
  useEffect(() => () => scheduleWrite.flush(), [scheduleWrite, location, photoChanges, isVisible]);

  function suspendWrites() {
    isSuspendedRef.current = true;
    reset();
  }

  function resumeWrites() {
    isSuspendedRef.current = false;
    scheduleWrite();
  }

  function discardDraft() {
    suspendWrites();
    return mutateAsync(null);
  }

  return { hasChanges, error, suspendWrites, resumeWrites, discardDraft };
}
