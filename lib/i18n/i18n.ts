// Hermes has no Intl.PluralRules, which i18next needs for the three Romanian plural forms.
import '@formatjs/intl-pluralrules/polyfill-force.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';
import '@formatjs/intl-pluralrules/locale-data/ro.js';

import { createInstance } from 'i18next';

import { englishMessages } from './en/messages';
import { romanianMessages } from './ro/messages';

export const i18n = createInstance();

void i18n.init({
  lng: 'en',
  initAsync: false,
  resources: { en: { translation: englishMessages }, ro: { translation: romanianMessages } },
  // React Native renders text literally, and the PDF report escapes its own HTML.
  interpolation: { escapeValue: false },
});
