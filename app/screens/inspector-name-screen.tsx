import { InspectorNameField } from '@/components/settings/inspector-name-field';
import { SettingsForm } from '@/components/settings/settings-form';
import { createInspectorNameSchema } from '@/lib/forms/settings-forms';
import { useLocalizer } from '@/lib/i18n/use-localizer';

export function InspectorNameScreen() {
  const localizer = useLocalizer();
  const { t } = localizer;
  return (
    <SettingsForm
      title={t('settings.reports')}
      note={t('settings.inspectorNameNote')}
      schema={createInspectorNameSchema(localizer)}
      getInitialValues={({ inspectorName }) => ({ inspectorName: inspectorName ?? '' })}
    >
      {(control) => <InspectorNameField control={control} autoFocus />}
    </SettingsForm>
  );
}
