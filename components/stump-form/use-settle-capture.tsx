import { ActivityIndicator } from 'react-native';

import { useShowDialog } from '@/components/ui/dialog';
import { useThemeColors } from '@/components/ui/use-theme';
import type { LocationCapture } from '@/lib/data/location';
import { useLocalizer } from '@/lib/i18n/use-localizer';
import { isInaccurateFix } from '@/lib/model/stump';

import { useStumpForm } from './stump-form-context';

/**
 * Returns a function that asks whether to wait for the capture in progress, and resolves with
 * whether to go on saving. A failed or inaccurate capture returns to the form, which shows why.
 */
export function useSettleCapture(capture: LocationCapture) {
  const { t } = useLocalizer();
  const colors = useThemeColors();
  const { form } = useStumpForm();
  const showDialog = useShowDialog();

  return async function settleCapture(): Promise<boolean> {
    const automaticChoice = capture
      .waitForFix()
      .then((fix) => (fix && !isInaccurateFix(fix) ? 'save' : null));
    const saveLabelKey = form.getValues('location') ? 'saveWithPrevious' : 'saveWithout';
    let choice = await showDialog({
      title: t('location.pending.title'),
      message: t('location.pending.message'),
      actions: [
        { id: 'wait', label: t('location.pending.wait') },
        { id: 'save', label: t(`location.pending.${saveLabelKey}`) },
      ],
      automaticChoice,
    });
    if (choice === 'wait') {
      // The dialog blocks the form, so a half-edited value cannot be saved when the fix arrives.
      choice = await showDialog({
        title: t('location.capturing'),
        message: t('location.pending.waiting'),
        details: <ActivityIndicator size="large" color={colors.primary} aria-hidden />,
        dismissLabel: t('common.cancel'),
        automaticChoice,
      });
    }
    if (choice === 'save') capture.cancel();
    return choice === 'save';
  };
}
