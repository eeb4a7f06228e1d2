import { en, type Messages } from './en';
import { ja } from './ja';

export type Language = 'en' | 'ja';

export const catalogs: Record<Language, Messages> = { en, ja };

/** Returns the first of the user's preferred languages that has a catalog, else English. */
export function selectLanguage(languageCodes: readonly (string | null)[]): Language {
  return languageCodes.find((code) => code === 'ja' || code === 'en') ?? 'en';
}
