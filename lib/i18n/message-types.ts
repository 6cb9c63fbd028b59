import type { englishMessages } from './en/messages';

type EnglishMessages = typeof englishMessages;

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: EnglishMessages };
  }
}

/** Romanian has three plural forms, so each `_other` key also needs a `_few` key. */
type WithFewKey<Key> = Key extends `${infer Name}_other` ? Key | `${Name}_few` : Key;

type RomanianTranslation<Messages> = {
  [Key in keyof Messages as WithFewKey<Key>]: Messages[Key] extends string
    ? string
    : RomanianTranslation<Messages[Key]>;
};

export type RomanianMessages = RomanianTranslation<EnglishMessages>;
