import { useTranslation } from 'react-i18next';

import { i18n } from './i18n';
import { selectLanguage } from './language';
import { localizers, type Localizer } from './localizer';

/** Returns the localizer of the current language and re-renders when the language changes. */
export function useLocalizer(): Localizer {
  const translation = useTranslation(undefined, { i18n });
  return localizers[selectLanguage([translation.i18n.language])];
}
