/** Every key that the app writes. An incompatible format change takes a new version suffix. */
export const STORAGE_KEYS = {
  settings: "akin.settings.v1",
  history: "akin.history.v1",
  savedTerms: "akin.saved-terms.v1",
  reports: "akin.reports.v1",
  installId: "akin.install-id.v1",
  longPressHint: "akin.long-press-hint.v1",
  /** The index; each entry is stored under `${lookupCache}/${normalizedQuery}`. */
  lookupCache: "akin.lookups.v1",
  /** The index; each entry is stored under `${translationCache}/${targetLang}/${normalizedTerm}`. */
  translationCache: "akin.translations.v1",
} as const;
