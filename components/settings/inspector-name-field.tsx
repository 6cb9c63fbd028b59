import type { Control } from 'react-hook-form';

import { TextField } from '@/components/ui/text-field';
import { useLocalizer } from '@/lib/i18n/use-localizer';

interface InspectorNameFieldProps<Output> {
  control: Control<{ inspectorName: string }, unknown, Output>;
  autoFocus?: boolean;
}

export function InspectorNameField<Output>(fieldProps: InspectorNameFieldProps<Output>) {
  const { t } = useLocalizer();
  return (
    <TextField
      name="inspectorName"
      label={t('settings.inspectorName')}
      autoCapitalize="words"
      autoCorrect={false}
      {...fieldProps}
    />
  );
}
