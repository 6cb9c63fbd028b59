import { Button } from '@/components/ui/button';
import { useShowDialog } from '@/components/ui/dialog';
import { useShowToast } from '@/components/ui/toast';
import { useShowWriteError } from '@/components/ui/write-error';
import { useDeleteStump } from '@/lib/data/stumps';
import { useLocalizer } from '@/lib/i18n/use-localizer';
import type { Stump } from '@/lib/model/stump';

import { useFormPhotos } from './use-form-photos';

interface DeleteStumpButtonProps {
  stump: Stump;
  onDeleted: () => void;
}

export function DeleteStumpButton({ stump, onDeleted }: DeleteStumpButtonProps) {
  const { t } = useLocalizer();
  const showDialog = useShowDialog();
  const showToast = useShowToast();
  const showWriteError = useShowWriteError();
  const { mutateAsync: deleteStump } = useDeleteStump();
  const photoCount = useFormPhotos().photos.length;

  async function confirmAndDelete() {
    const choice = await showDialog({
      title: t('stump.deletion.title', { number: stump.number }),
      message: t('stump.deletion.message', {
        photos: t('common.photoCount', { count: photoCount }),
      }),
      actions: [{ id: 'delete', label: t('common.delete'), isDestructive: true }],
    });
    if (choice !== 'delete') return;
    await deleteStump(stump.id);
    showToast(t('stump.deletion.done', { number: stump.number }));
    onDeleted();
  }

  return (
    <Button
      variant="text"
      icon="trash-2"
      isDestructive
      label={t('stump.deletion.action')}
      onPress={() => confirmAndDelete().catch(showWriteError)}
    />
  );
}
