import { useLocalizer } from '@/lib/i18n/use-localizer';
import { useServices } from '@/lib/services/services-context';

import { Button } from './button';
import { Column } from './layout';
import { Message } from './message';

/** Reports a denied permission and links to the app's page in the system settings. */
export function PermissionMessage({ text }: { text: string }) {
  const { t } = useLocalizer();
  const { openSystemSettings } = useServices();
  return (
    <Column>
      <Message severity="error" text={text} />
      <Button
        variant="outlined"
        icon="settings"
        label={t('common.openSystemSettings')}
        onPress={() => openSystemSettings()}
      />
    </Column>
  );
}
