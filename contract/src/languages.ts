/** The translation target languages, by ISO 639-1 code. */
export const LANGUAGE_NAMES = {
  cs: "Czech",
  nl: "Dutch",
  fi: "Finnish",
  fr: "French",
  de: "German",
  el: "Greek",
  it: "Italian",
  ja: "Japanese",
  pl: "Polish",
  pt: "Portuguese",
  es: "Spanish",
  tr: "Turkish",
} as const;

export type LanguageCode = keyof typeof LANGUAGE_NAMES;

export const LANGUAGE_CODES = Object.keys(LANGUAGE_NAMES) as LanguageCode[];
