import type { ReactNode } from 'react';
import type { Control, DefaultValues, FieldValues } from 'react-hook-form';
import type { ZodType } from 'zod';

import { AppText } from '@/components/ui/app-text';
import { FormScreen } from '@/components/ui/form-screen';
import { QueryScreen } from '@/components/ui/query-content';
import { useGuardedForm } from '@/components/ui/use-guarded-form';
import { useSettingsSnapshot, useUpdateSettings } from '@/lib/data/settings';
import type { Settings } from '@/lib/model/settings';
import { useAppNavigation } from '@/lib/navigation/routes';

interface SettingsFormProps<Values extends FieldValues> {
  title: string;
  note: string;
  schema: ZodType<Partial<Settings>, Values>;
  getInitialValues: (settings: Settings) => DefaultValues<Values>;
  children: (control: Control<Values, unknown, Partial<Settings>>) => ReactNode;
}

/** A screen that edits typed settings. Nothing is stored until all of its fields are valid. */
export function SettingsForm<Values extends FieldValues>(props: SettingsFormProps<Values>) {
  return (
    <QueryScreen query={useSettingsSnapshot()}>
      {({ settings }) => <LoadedSettingsForm {...props} settings={settings} />}
    </QueryScreen>
  );
}

function LoadedSettingsForm<Values extends FieldValues>({
  title,
  note,
  schema,
  getInitialValues,
  settings,
  children,
}: SettingsFormProps<Values> & { settings: Settings }) {
  const navigation = useAppNavigation();
  const { mutateAsync: updateSettings } = useUpdateSettings();
  const { control, handleSubmit, releaseGuard } = useGuardedForm(
    schema,
    getInitialValues(settings),
  );

  async function saveSettings(changes: Partial<Settings>) {
    await updateSettings(changes);
    releaseGuard();
    navigation.popTo('Settings');
  }

  return (
    <FormScreen title={title} onSave={handleSubmit(saveSettings)}>
      {children(control)}
      <AppText variant="secondary">{note}</AppText>
    </FormScreen>
  );
}
