// The English text is the key. `t` gives it in the language in use, and a text with no translation stays English.
import { createInstance } from 'i18next';

/** With a `count`, the text is the plural and `one` is its English singular. */
export type Params = Record<string, string | number>;

/** A text and its parameters, to be put into words later or on another device. */
export interface Phrase {
  text: string;
  params?: Params;
}

/** By English text. A plural has two entries, which end in `_one` and `_other`. */
export type Translations = Record<string, string>;

export const ENGLISH = 'en';

const i18n = createInstance();
void i18n.init({
  lng: ENGLISH,
  fallbackLng: false,
  resources: {},
  initAsync: false,
  keySeparator: false,
  nsSeparator: false,
  // Only documents/page.ts writes markup, and it escapes all that it is given.
  interpolation: { escapeValue: false },
});

let language = ENGLISH;

export function t(said: string | Phrase, params?: Params): string {
  if (typeof said !== 'string') return t(said.text, said.params);
  // Users' text must never be read as one of the library's options, or as a nested key.
  const options = { lng: language, replace: params, nest: false, count: params?.count as number | undefined };
  return i18n.t(said, { defaultValue: said, defaultValue_one: params?.one, ...options });
}

/** Marks a text that is declared here and passed to `t` where it is shown. */
export function msg<Text extends string>(text: Text): Text {
  return text;
}

export function phrase(text: string, params: Params): Phrase {
  return { text, params };
}

/** Lets a text say `{{value, name}}`, for a parameter that each language writes in its own way. */
export function addFormat(name: string, format: (value: string) => string): void {
  i18n.services.formatter!.add(name, format);
}

addFormat('word', (text) => t(text));

export function addTranslations(code: string, translations: Translations): void {
  i18n.addResourceBundle(code, 'translation', translations);
}

export function currentLanguage(): string {
  return language;
}

export function setLanguage(code: string): void {
  language = code;
}

/** `write` must not wait for anything, since the language is put back as soon as it returns. */
export function inLanguage<Result>(code: string, write: () => Result): Result {
  const before = language;
  language = code;
  try {
    return write();
  } finally {
    language = before;
  }
}
