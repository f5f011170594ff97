const LOCALE = /^([a-z]{2})(?:[_-][A-Z]{2})?$/;
/** Traditional Chinese would split each Chinese word into two spellings. */
const TRADITIONAL_CHINESE = /^zh[_-](?:TW|HK)$/;

/**
 * Returns the ISO 639-1 code of `locale`: "pt" for "pt_BR". Returns null for a locale in a second
 * script, such as "sr@latin", and for a language without a two-letter code.
 */
export function getLocaleLanguage(locale: string): string | null {
  const language = LOCALE.exec(locale)?.[1];
  if (language === undefined || TRADITIONAL_CHINESE.test(locale)) {
    return null;
  }
  // The dictionary tables use the code "no" for Bokmål.
  return language === "nb" ? "no" : language;
}
