import { ActivityIndicator } from 'react-native';

import { useShowDialog } from '@/components/ui/dialog';
import { useThemeColors } from '@/components/ui/use-theme';
import type { LocationCapture } from '@/lib/data/location';
import { useLocalizer } from '@/lib/i18n/use-localizer';

import { useStumpForm } from './stump-form-context';

/**
 * Returns a function that asks whether to wait for the capture in progress. It resolves with
 * whether to go on saving.
 */
export function useSettleCapture(capture: LocationCapture) {
  const { t } = useLocalizer();
  const colors = useThemeColors();
  const { form } = useStumpForm();
  const showDialog = useShowDialog();

  /** The dialog blocks the form, so a half-edited value cannot be saved when the fix arrives. */
  async function waitForFix(): Promise<boolean> {
    const choice = await showDialog({
      title: t('location.capturing'),
      message: t('location.pending.waiting'),
      details: <ActivityIndicator size="large" color={colors.primary} aria-hidden />,
      dismissLabel: t('common.cancel'),
      automaticChoice: capture.waitForFix().then((hasFix) => (hasFix ? 'save' : null)),
    });
    return choice === 'save';
  }

  return async function settleCapture(): Promise<boolean> {
    const previousLocation = form.getValues('location');
    const choice = await showDialog({
      title: t('location.pending.title'),
      message: t('location.pending.message'),
      actions: [
        { id: 'wait', label: t('location.pending.wait') },
        {
          id: 'save',
          label: t(`location.pending.${previousLocation ? 'saveWithPrevious' : 'saveWithout'}`),
        },
      ],
    });
    if (choice === null) return false;
    if (choice === 'wait') return waitForFix();
    capture.cancel();
    // The fix may have arrived while the dialog was open.
    form.setValue('location', previousLocation, { shouldDirty: true });
    return true;
  };
}
