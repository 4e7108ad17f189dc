import type { Found } from './scan';

const parametersOf = (text: string): string => [...new Set(text.match(/{{.*?}}/g))].sort().join(' ');

/** What is wrong with one language's file. */
export function faultsIn(translations: Record<string, string>, texts: Found['texts']): string[] {
  const faults = Object.keys(translations).flatMap((key) => (texts.has(key) ? [] : `Unused: ${key}`));
  for (const [key, english] of texts) {
    const translated = translations[key];
    // Hindi's singular is also used for 0, so it must give the count even where English says "one".
    const model = texts.get(key.replace(/_one$/, '_other')) ?? english;
    if (!translated) faults.push(`Missing: ${key}`);
    else if (parametersOf(translated) !== parametersOf(model)) faults.push(`Other parameters: ${key}`);
  }
  return faults;
}
