import type { Localizer } from '@/lib/i18n/localizer';
import type { AppDriver } from '@/scripts/browser/app-driver';

export interface FlowContext extends AppDriver {
  t: Localizer['t'];
  /** Saves a screenshot and checks the screen's accessibility. */
  captureScreen: (name: string) => Promise<void>;
  scrollToEnd: () => Promise<void>;
}

/** Launches the app and visits a group of screens and states. */
export type Flow = (context: FlowContext) => Promise<void>;
