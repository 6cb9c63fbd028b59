import { Button } from '@/components/ui/button';
import { Message, type MessageSeverity } from '@/components/ui/message';
import { SaveErrorMessage } from '@/components/ui/write-error';
import { CoefficientSourceError } from '@/lib/coefficients/coefficient-source';
import { InvalidCoefficientTableError } from '@/lib/coefficients/coefficient-table';
import type { InstallationOutcome } from '@/lib/coefficients/table-installation';
import { useCheckForTableUpdate } from '@/lib/data/coefficient-tables';
import { useLocalizer } from '@/lib/i18n/use-localizer';

const OUTCOME_SEVERITIES: Record<InstallationOutcome, MessageSeverity> = {
  activated: 'success',
  alreadyStored: 'success',
  storedInactive: 'info',
  notYetEffective: 'info',
  versionConflict: 'error',
};

/** The Check for update button, with the outcome of the last check above it. */
export function UpdateCheck() {
  const { t, formatDate } = useLocalizer();
  const { mutate: checkForUpdate, isPending, data, error } = useCheckForTableUpdate();
  return (
    <>
      {data && (
        <Message
          severity={OUTCOME_SEVERITIES[data.outcome]}
          text={t(`coefficients.update.${data.outcome}`, {
            version: data.table.version,
            date: formatDate(data.table.effectiveFrom),
          })}
        />
      )}
      {error && <UpdateErrorMessage error={error} />}
      <Button
        icon="refresh-cw"
        label={t('coefficients.checkForUpdate')}
        isBusy={isPending}
        onPress={() => checkForUpdate()}
      />
    </>
  );
}

function UpdateErrorMessage({ error }: { error: Error }) {
  const { t } = useLocalizer();
  if (error instanceof CoefficientSourceError) {
    return <Message severity="error" text={t(`coefficients.update.${error.failure}`)} />;
  }
  if (error instanceof InvalidCoefficientTableError) {
    return <Message severity="error" text={t('coefficients.update.invalid')} />;
  }
  return <SaveErrorMessage error={error} />;
}
