import { addTranslations, ENGLISH, inLanguage, setLanguage } from '@dairy/domain';
import { Platform } from 'react-native';
import { z } from 'zod';
import { create } from 'zustand';
import { deviceLanguages } from '@/src/platform/languages';
import { deviceStorage } from '@/src/platform/storage';
import { LANGUAGES } from './languages';

const STORAGE_KEY = 'language';

/** Until they are chosen, the screens follow the phone and the documents follow the screens. */
const storedChoice = z
  .object({ screens: z.enum(Object.keys(LANGUAGES)), documents: z.enum(Object.keys(LANGUAGES)) })
  .partial();

export type LanguageChoice = z.infer<typeof storedChoice>;

export const useLanguage = create<Required<LanguageChoice> & { chosen: LanguageChoice; loaded: boolean }>(() => ({
  screens: ENGLISH,
  documents: ENGLISH,
  chosen: {},
  loaded: false,
}));

function phoneLanguage(): string {
  return deviceLanguages().find((code) => code && code in LANGUAGES) ?? ENGLISH;
}

async function apply(chosen: LanguageChoice): Promise<void> {
  const { screens = phoneLanguage(), documents = screens } = chosen;
  for (const code of new Set([screens, documents])) {
    const file = await LANGUAGES[code]!.load?.();
    if (file) addTranslations(code, file.default);
  }
  setLanguage(screens);
  // A browser's screen reader picks its voice by this.
  if (Platform.OS === 'web') document.documentElement.lang = screens;
  useLanguage.setState({ screens, documents, chosen });
}

/** It never rejects: a language that cannot be read must not stop the morning's collection. */
export async function loadLanguage(): Promise<void> {
  const chosen = await deviceStorage
    .multiGet([STORAGE_KEY])
    .then(([entry]) => storedChoice.parse(JSON.parse(entry?.[1] ?? '{}')))
    .catch(() => ({}));
  await apply(chosen).catch(() => undefined);
  useLanguage.setState({ loaded: true });
}

/** Rejects if the language could not be loaded or the choice could not be stored. */
export async function chooseLanguage(change: LanguageChoice): Promise<void> {
  const chosen = { ...useLanguage.getState().chosen, ...change };
  await apply(chosen);
  await deviceStorage.setItem(STORAGE_KEY, JSON.stringify(chosen));
}

/** Writes a slip or a statement in the farmers' language, which may not be that of the screens. */
export function forFarmers<Result>(write: () => Result): Result {
  return inLanguage(useLanguage.getState().documents, write);
}
