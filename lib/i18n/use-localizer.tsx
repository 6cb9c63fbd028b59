import { createContext, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';

import { useRequiredContext } from '@/lib/hooks/use-required-context';

import { i18n } from './i18n';
import { selectLanguage } from './language';
import { localizers, type Localizer } from './localizer';

const LocalizerContext = createContext<Localizer | null>(null);

/** Subscribes to the language once for the whole app, because `useTranslation` is slow to render. */
export function LocalizerProvider({ children }: PropsWithChildren) {
  const { language } = useTranslation(undefined, { i18n }).i18n;
  const localizer = localizers[selectLanguage([language])];
  return <LocalizerContext value={localizer}>{children}</LocalizerContext>;
}

/** Returns the localizer of the current language and re-renders when the language changes. */
export function useLocalizer(): Localizer {
  return useRequiredContext(LocalizerContext);
}
