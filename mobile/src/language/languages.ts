import type { Translations } from '@dairy/domain';

interface Language {
  name: string;
  /** A phone has every file in its bundle. A browser fetches only those in use. */
  load?: () => Promise<{ default: Translations }>;
}

// Not translated: each is named in itself.
export const LANGUAGES: Record<string, Language> = {
  en: { name: 'English' },
  hi: { name: 'हिन्दी', load: () => import('./hi.json') },
};
