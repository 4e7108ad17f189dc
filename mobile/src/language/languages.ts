import type { Translations } from '@dairy/domain';

interface Language {
  /** In the language itself, so that somebody who reads no other can find it. */
  name: string;
  /** A phone has every file in its bundle. A browser fetches only those in use. */
  load?: () => Promise<{ default: Translations }>;
}

export const LANGUAGES: Record<string, Language> = {
  en: { name: 'English' },
  hi: { name: 'हिन्दी', load: () => import('./hi.json') },
};
