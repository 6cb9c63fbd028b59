import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

import { useShowDialog } from '@/components/ui/dialog';
import { useShowToast } from '@/components/ui/toast';
import { MAX_STUMPS_PER_INVENTORY } from '@/constants/limits';
import type { LocationCapture } from '@/lib/data/location';
import { useSaveStump } from '@/lib/data/stumps';
import { DuplicateStumpNumberError, StumpLimitError } from '@/lib/db/errors';
import type { StumpFormOutput } from '@/lib/forms/stump-form';
import { useExclusiveAction } from '@/lib/hooks/use-exclusive-action';
import { useLocalizer } from '@/lib/i18n/use-localizer';
import type { StumpFields } from '@/lib/model/stump';

import { useStumpForm } from './stump-form-context';
import type { DraftAutosave } from './use-draft-autosave';
import { useSettleCapture } from './use-settle-capture';

type SavedHandler = (fields: StumpFields) => void;

/** Returns the action that validates and saves the stump form. A failure leaves the form as it is. */
export function useStumpSubmission(capture: LocationCapture, autosave: DraftAutosave) {
  const { t } = useLocalizer();
  const settleCapture = useSettleCapture(capture);
  const { form, inventory } = useStumpForm();
  const { mutateAsync: saveStump } = useSaveStump(inventory.id);
  const showDialog = useShowDialog();
  const showToast = useShowToast();

  /** Shows the rejections that the user can resolve, and rethrows any other error. */
  function handleSaveError(error: unknown, number: number) {
    if (error instanceof DuplicateStumpNumberError) {
      form.setError('number', { message: t('stump.errors.duplicateNumber', { number }) });
    } else if (error instanceof StumpLimitError) {
      void showDialog({
        title: t('stump.errors.inventoryFullTitle'),
        message: t('stump.errors.inventoryFull', { max: MAX_STUMPS_PER_INVENTORY }),
      });
    } else {
      throw error;
    }
  }

  async function saveOutput(output: StumpFormOutput, onSaved: SavedHandler) {
    const { number, location } = output;
    autosave.suspendWrites();
    try {
      await saveStump(output);
    } catch (error) {
      autosave.resumeWrites();
      handleSaveError(error, number);
      return;
    }
    void impactAsync(ImpactFeedbackStyle.Light);
    showToast(t(location ? 'stump.saved' : 'stump.savedWithoutLocation', { number }));
    onSaved(output);
  }

  return useExclusiveAction(async (onSaved: SavedHandler) => {
    if (capture.isCapturing && !(await settleCapture())) return;
    await form.handleSubmit((output) => saveOutput(output, onSaved))();
  });
}
