import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef } from 'react';

import { useLocalizer } from '@/lib/i18n/use-localizer';

import { useShowDialog } from './dialog';

/**
 * Asks before a form with unsaved changes is left by any route. Call the returned function before
 * navigating away from a form that has been saved or deleted.
 */
export function useDiscardGuard(hasChanges: boolean, onDiscard?: () => Promise<void>): () => void {
  const { t } = useLocalizer();
  const navigation = useNavigation();
  const showDialog = useShowDialog();
  // usePreventRemove reads the last rendered flag, which is still set right after a save.
  const isReleasedRef = useRef(false);

  async function confirmDiscard(action: NavigationAction) {
    const choice = await showDialog({
      title: t('common.discardChanges.title'),
      message: t('common.discardChanges.message'),
      actions: [{ id: 'discard', label: t('common.discard'), isDestructive: true }],
      dismissLabel: t('common.discardChanges.keepEditing'),
    });
    if (choice !== 'discard') return;
    await onDiscard?.();
    navigation.dispatch(action);
  }

  usePreventRemove(hasChanges, ({ data: { action } }) => {
    if (isReleasedRef.current) navigation.dispatch(action);
    else void confirmDiscard(action);
  });

  return function releaseGuard() {
    isReleasedRef.current = true;
  };
}
