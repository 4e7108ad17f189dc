/** expo-localization would also work out each language's number formats, which holds up the start. */
export const deviceLanguages = (): string[] => navigator.languages.map((tag) => tag.split('-')[0]!);
