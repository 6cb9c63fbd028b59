import { useShowDialog } from '@/components/ui/dialog';
import { useShowWriteError } from '@/components/ui/write-error';
import { useFindDraft, useReplaceDraft } from '@/lib/data/drafts';
import { useLocalizer } from '@/lib/i18n/use-localizer';
import { useAppNavigation } from '@/lib/navigation/routes';

/**
 * Returns a function that opens the form of a saved stump, or of a new stump for null. If the
 * inventory has the draft of another stump, it first asks whether to resume or discard that.
 */
export function useOpenStumpForm(inventoryId: string) {
  const { t } = useLocalizer();
  const navigation = useAppNavigation();
  const showDialog = useShowDialog();
  const showWriteError = useShowWriteError();
  const findDraft = useFindDraft();
  const { mutateAsync: replaceDraft } = useReplaceDraft(inventoryId);

  async function openStumpForm(stumpId: string | null) {
    const draft = await findDraft(inventoryId);
    if (draft && draft.values.id !== stumpId) {
      const choice = await showDialog({
        title: t('stump.draft.title', { number: draft.values.number }),
        message: t('stump.draft.message'),
        actions: [
          { id: 'resume', label: t('stump.draft.resume') },
          { id: 'discard', label: t('common.discard'), isDestructive: true },
        ],
      });
      if (choice === null) return;
      if (choice === 'discard') await replaceDraft(null);
    }
    // A draft that still exists takes precedence over `stumpId`.
    navigation.navigate('StumpEditor', { inventoryId, stumpId });
  }

  return (stumpId: string | null) => void openStumpForm(stumpId).catch(showWriteError);
}
