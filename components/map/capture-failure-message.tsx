import { Message } from '@/components/ui/message';
import { PermissionMessage } from '@/components/ui/permission-message';
import { useLocalizer } from '@/lib/i18n/use-localizer';
import type { CaptureFailure } from '@/lib/services/location-service';

interface CaptureFailureMessageProps {
  failure: CaptureFailure;
  /** The `location` messages suggest the map as an alternative, and the `map` messages do not. */
  messageGroup: 'location' | 'map';
}

export function CaptureFailureMessage({ failure, messageGroup }: CaptureFailureMessageProps) {
  const text = useLocalizer().t(`${messageGroup}.failures.${failure}`);
  if (failure === 'denied') return <PermissionMessage text={text} />;
  return <Message severity="error" text={text} />;
}
