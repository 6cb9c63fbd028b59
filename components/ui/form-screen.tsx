import type { PropsWithChildren } from 'react';

import { useExclusiveAction } from '@/lib/hooks/use-exclusive-action';
import { useLocalizer } from '@/lib/i18n/use-localizer';

import { Button } from './button';
import { ScrollScreen } from './screen';
import { ScreenHeader } from './screen-header';
import { SaveErrorMessage } from './write-error';

interface FormScreenProps extends PropsWithChildren {
  title: string;
  /** A rejection is shown above the Save button, and the form stays open. */
  onSave: () => Promise<unknown>;
}

/** A scrolling form with one Save button. */
export function FormScreen({ title, onSave, children }: FormScreenProps) {
  const { t } = useLocalizer();
  const save = useExclusiveAction(onSave);
  return (
    <ScrollScreen
      header={<ScreenHeader title={title} exit="close" />}
      footer={
        <>
          <SaveErrorMessage error={save.error} />
          <Button label={t('common.save')} isBusy={save.isRunning} onPress={() => save.run()} />
        </>
      }
    >
      {children}
    </ScrollScreen>
  );
}
