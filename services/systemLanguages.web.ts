// expo-localization also works out number formats, which holds the first number up.
export const systemLanguages = (): unknown[] => navigator.languages.map((tag) => tag.split('-')[0]);
