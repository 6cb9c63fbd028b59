import { randomUUID } from 'expo-crypto';
import { useKeepAwake } from 'expo-keep-awake';
import { useRef } from 'react';
import { Controller, useFormState } from 'react-hook-form';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { QualityPicker, SpeciesPicker } from '@/components/calculation/parameter-pickers';
import { DeleteStumpButton } from '@/components/stump-form/delete-stump-button';
import { MeasurementFields } from '@/components/stump-form/measurement-fields';
import { ResultBar } from '@/components/stump-form/result-bar';
import { useStumpForm } from '@/components/stump-form/stump-form-context';
import { StumpFormHeader } from '@/components/stump-form/stump-form-header';
import { useStumpSubmission } from '@/components/stump-form/use-stump-submission';
import type { InputHandle } from '@/components/ui/input-box';
import { Divider } from '@/components/ui/layout';
import { ScrollScreen } from '@/components/ui/screen';
import { TextField } from '@/components/ui/text-field';
import { useDiscardGuard } from '@/components/ui/use-discard-guard';
import { SaveErrorMessage } from '@/components/ui/write-error';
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
  const submission = useStumpSubmission();
  const releaseGuard = useDiscardGuard(useFormState({ control }).isDirty);

  function closeForm() {
    releaseGuard();
    navigation.popTo('InventoryDetail', { inventoryId: inventory.id });
  }

  /** Reuses this screen, so the keypad stays up and the navigation stack does not grow. */
  function startNextStump(previousStump: StumpFields) {
    form.reset(createNextStumpValues(randomUUID(), previousStump, table));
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
          <SaveErrorMessage error={submission.error} />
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
      <Controller
        control={control}
        name="qualityClass"
        render={({ field }) => (
          <QualityPicker table={table} value={field.value} onChange={field.onChange} />
        )}
      />
      <Divider />
      <TextField control={control} name="notes" label={t('common.notes')} multiline />
      {savedStump && <DeleteStumpButton stump={savedStump} onDeleted={closeForm} />}
    </ScrollScreen>
  );
}
