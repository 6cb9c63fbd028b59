import { z } from 'zod';

import { Button } from '@/components/ui/button';
import { ButtonRow, layout } from '@/components/ui/layout';
import { TextField } from '@/components/ui/text-field';
import { useGuardedForm } from '@/components/ui/use-guarded-form';
import { SaveErrorMessage } from '@/components/ui/write-error';
import { MAX_LABEL_LENGTH } from '@/constants/limits';
import { createOptionalTextSchema } from '@/lib/forms/field-schemas';
import { useExclusiveAction } from '@/lib/hooks/use-exclusive-action';
import { useLocalizer } from '@/lib/i18n/use-localizer';

interface CaptionEditorProps {
  caption: string | null;
  onSave: (caption: string | null) => void | Promise<void>;
  onClose: () => void;
}

export function CaptionEditor({ caption, onSave, onClose }: CaptionEditorProps) {
  const localizer = useLocalizer();
  const { t } = localizer;
  const { control, handleSubmit } = useGuardedForm(
    z.object({ caption: createOptionalTextSchema(localizer, MAX_LABEL_LENGTH) }),
    { caption: caption ?? '' },
  );
  const save = useExclusiveAction(
    handleSubmit(async (values) => {
      await onSave(values.caption);
      onClose();
    }),
  );

  return (
    <>
      <TextField
        control={control}
        name="caption"
        label={t('photo.caption')}
        autoFocus
        returnKeyType="done"
        onSubmitEditing={() => save.run()}
      />
      <SaveErrorMessage error={save.error} />
      <ButtonRow>
        <Button
          variant="outlined"
          label={t('common.cancel')}
          style={layout.grow}
          onPress={onClose}
        />
        <Button
          label={t('common.save')}
          isBusy={save.isRunning}
          style={layout.grow}
          onPress={() => save.run()}
        />
      </ButtonRow>
    </>
  );
}
