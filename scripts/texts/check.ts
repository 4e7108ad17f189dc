import type { Found } from './scan';

const parametersOf = (text: string): string => [...new Set(text.match(/{{.*?}}/g))].sort().join(' ');

/** A singular may say "one" in words, or give the count where English does not. */
const withoutCount = (key: string, text: string): string =>
  key.endsWith('_one') ? text.replaceAll('{{count}}', '') : text;

/** What is wrong with one language's file. */
export function faultsIn(translations: Record<string, string>, texts: Found['texts']): string[] {
  const faults = Object.keys(translations).flatMap((key) => (texts.has(key) ? [] : `Unused: ${key}`));
  for (const [key, english] of texts) {
    const translated = translations[key];
    if (!translated) faults.push(`Missing: ${key}`);
    else if (parametersOf(withoutCount(key, translated)) !== parametersOf(withoutCount(key, english)))
      faults.push(`Other parameters: ${key}`);
  }
  return faults;
}
