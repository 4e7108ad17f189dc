import { getLocales } from 'expo-localization';

/** The user's languages, best first, as codes such as `hi`. */
export const deviceLanguages = (): (string | null)[] => getLocales().map(({ languageCode }) => languageCode);
