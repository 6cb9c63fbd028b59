import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales } from 'expo-localization';

import { i18n } from '@/lib/i18n/i18n';
import { selectLanguage, type Language } from '@/lib/i18n/language';

const STORAGE_KEY = 'language';

/** Applies the language chosen in Settings, otherwise the device's. */
export async function loadLanguage(): Promise<void> {
  // An unreadable preference must not block access to the records.
  const storedLanguage = await AsyncStorage.getItem(STORAGE_KEY).catch(() => null);
  const deviceLanguages = getLocales().map((locale) => locale.languageCode);
  await i18n.changeLanguage(selectLanguage([storedLanguage, ...deviceLanguages]));
}

export async function saveLanguage(language: Language): Promise<void> {
  await AsyncStorage.setItem(STORAGE_KEY, language);
  await i18n.changeLanguage(language);
}
