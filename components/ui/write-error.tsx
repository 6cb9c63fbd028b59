import { isDiskFullError } from '@/lib/db/errors';
import { useLocalizer } from '@/lib/i18n/use-localizer';

import { useShowDialog } from './dialog';
import { Message } from './message';

/** Shows why saving a form failed. It renders nothing while `error` is null. */
export function SaveErrorMessage({ error }: { error: unknown }) {
  const { t } = useLocalizer();
  if (!error) return null;
  return (
    <Message
      severity="error"
      text={t(isDiskFullError(error) ? 'errors.diskFull' : 'errors.saveFailed')}
    />
  );
}

/** Returns a function that reports a failed write that has no form, such as a deletion. */
export function useShowWriteError() {
  const { t } = useLocalizer();
  const showDialog = useShowDialog();
  return (error: unknown) => {
    void showDialog({
      title: t('errors.actionFailedTitle'),
      message: t(isDiskFullError(error) ? 'errors.diskFull' : 'errors.actionFailed'),
    });
  };
}
