import { randomUUID } from 'expo-crypto';
import { useKeepAwake } from 'expo-keep-awake';
import { useRef } from 'react';
import { Controller } from 'react-hook-form';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { QualityPicker, SpeciesPicker } from '@/components/calculation/parameter-pickers';
import { DeleteStumpButton } from '@/components/stump-form/delete-stump-button';
import { LocationField } from '@/components/stump-form/location-field';
import { MeasurementFields } from '@/components/stump-form/measurement-fields';
import { PhotoField } from '@/components/stump-form/photo-field';
import { ResultBar } from '@/components/stump-form/result-bar';
import { useStumpForm } from '@/components/stump-form/stump-form-context';
import { StumpFormHeader } from '@/components/stump-form/stump-form-header';
import { useDraftAutosave } from '@/components/stump-form/use-draft-autosave';
import { useStumpSubmission } from '@/components/stump-form/use-stump-submission';
import type { InputHandle } from '@/components/ui/input-box';
import { Divider } from '@/components/ui/layout';
import { ScrollScreen } from '@/components/ui/screen';
import { TextField } from '@/components/ui/text-field';
import { useDiscardGuard } from '@/components/ui/use-discard-guard';
import { SaveErrorMessage, useShowWriteError } from '@/components/ui/write-error';
import { useLocationCapture } from '@/lib/data/location';
import { createNextStumpValues } from '@/lib/forms/stump-form';
import { useLocalizer } from '@/lib/i18n/use-localizer';
import type { StumpFields } from '@/lib/model/stump';
import type { ScreenProps } from '@/lib/navigation/routes';

export function StumpFormScreen({ navigation }: ScreenProps<'StumpForm'>) {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const { t } = useLocalizer();
  const { form, inventory, savedStump } = useStumpForm();
  const { control } = form;
  const table = inventory.coefficientTable;
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const firstInputRef = useRef<InputHandle>(null);
  const showWriteError = useShowWriteError();
  const capture = useLocationCapture((fix) =>
    form.setValue('location', { ...fix, source: 'gps' }, { shouldDirty: true }),
  );
  const autosave = useDraftAutosave();
  const submission = useStumpSubmission(capture, autosave);
  const releaseGuard = useDiscardGuard(autosave.hasChanges, () => {
    capture.cancel();
    return autosave.discardDraft().catch(showWriteError);
  });

  function closeForm() {
    autosave.suspendWrites();
    releaseGuard();
    navigation.popTo('InventoryDetail', { inventoryId: inventory.id });
  }

  /** Reuses this screen, so the keypad stays up and the navigation stack does not grow. */
  function startNextStump(previousStump: StumpFields) {
    capture.cancel();
    form.reset(createNextStumpValues(randomUUID(), previousStump, table));
    autosave.resumeWrites();
    scrollRef.current?.scrollTo({ y: 0, animated: false });
    firstInputRef.current?.focus();
  }

  return (
    <ScrollScreen
      scrollRef={scrollRef}
      gap="md"
      header={<StumpFormHeader />}
      footer={
        <>
          <SaveErrorMessage error={submission.error ?? autosave.error} />
          <ResultBar
            isSaving={submission.isRunning}
            onSave={() => submission.run(closeForm)}
            onSaveAndNext={() => submission.run(startNextStump)}
          />
        </>
      }
    >
      <Controller
        control={control}
        name="speciesGroup"
        render={({ field }) => (
          <SpeciesPicker table={table} value={field.value} onChange={field.onChange} />
        )}
      />
      <MeasurementFields firstInputRef={firstInputRef} />
      <LocationField capture={capture} />
      <Divider />
      <Controller
        control={control}
        name="qualityClass"
        render={({ field }) => (
          <QualityPicker table={table} value={field.value} onChange={field.onChange} />
        )}
      />
      {table.qualityClasses.length > 0 && <Divider />}
      <PhotoField />
      <TextField control={control} name="notes" label={t('common.notes')} multiline />
      {savedStump && <DeleteStumpButton stump={savedStump} onDeleted={closeForm} />}
    </ScrollScreen>
  );
}
