import { foldTerm, generalizePronouns, removeDiacritics } from "@akin/contract";
import type { FormRecord } from "@akin/contract/index-files";

import { convertToZipf, getFrequency } from "../lexicon/frequencies";
import type { OffensiveTerms } from "../lexicon/offensive-terms";
import type { SenseGroup, SenseGroups } from "../senses/sense-group";
import { getSenseId } from "../senses/sense-records";
import type { Lexicon } from "../vocabulary/build-vocabulary";
import { getUsageWeight, getZipf } from "../vocabulary/entry-frequencies";
import { collectFormReadings, type FormReading } from "./form-readings";

/** After the exact match, another reading adds at most this many groups. */
const MAX_FURTHER_GROUP_COUNT = 5;
/** Closed-class phrases such as "in spite of" are in no frequency list, and are common. */
const FUNCTION_PHRASE_ZIPF = 3.5;

/** A short rare word ("avo") is far more often the start of a common one. */
const SHORT_WORD_LENGTH = 4;
const MIN_COMPLETION_ZIPF = 2;

export interface FormSources {
  lexicon: Pick<Lexicon, "vocabulary" | "frequencies">;
  groups: SenseGroups;
  offensiveTerms: OffensiveTerms;
}

function findReadingGroups(readings: FormReading[], groups: SenseGroups): SenseGroup[] {
  return readings
    .flatMap(({ entry }) =>
      (groups.get(entry.term) ?? []).filter((group) => group.pos === entry.pos)
    )
    .sort((first, second) => second.usageWeight - first.usageWeight);
}

/** Returns the groups of `form` itself, then those of its other spellings, then its lemmas'. */
function findFormGroups(form: string, readings: FormReading[], groups: SenseGroups): SenseGroup[] {
  const otherReadings = readings.filter(({ entry }) => entry.term !== form);
  const exactGroups = [
    ...(groups.get(form) ?? []),
    ...findReadingGroups(
      otherReadings.filter((reading) => !reading.isInflected),
      groups
    ),
  ];
  const inflectedGroups = findReadingGroups(
    otherReadings.filter((reading) => reading.isInflected),
    groups
  );
  const furtherCount = exactGroups.length > 0 ? MAX_FURTHER_GROUP_COUNT : inflectedGroups.length;
  return [...exactGroups, ...inflectedGroups.slice(0, furtherCount)];
}

function getSuggestMode(
  form: string,
  readings: FormReading[],
  sources: FormSources
): FormRecord["suggestMode"] {
  const isOffensive = [form, ...readings.map(({ entry }) => entry.term)].some((term) =>
    sources.offensiveTerms.isOffensive(term)
  );
  const suggestible = readings.filter(({ entry }) => entry.isSuggestible);
  const isFunctionWord = sources.groups.get(form)?.some((group) => group.pos === "other");
  if (isOffensive) {
    return "never";
  }
  const isRareWord =
    !/[ -]/.test(form) &&
    estimateZipf(form, readings, sources) < MIN_COMPLETION_ZIPF &&
    form.length <= SHORT_WORD_LENGTH;
  const isInflectedPhrase = form.includes(" ") && readings.some((reading) => reading.isInflected);
  if (
    isFunctionWord ||
    (suggestible.some(({ entry }) => entry.term === form) && !isRareWord && !isInflectedPhrase)
  ) {
    return "completion";
  }
  return suggestible.length > 0 && !form.includes(" ") ? "correction" : "never";
}

function estimateZipf(form: string, readings: FormReading[], sources: FormSources): number {
  if (!/[ '-]/.test(form)) {
    return convertToZipf(getFrequency(sources.lexicon.frequencies, removeDiacritics(form)));
  }
  return readings.length === 0
    ? FUNCTION_PHRASE_ZIPF
    : Math.max(...readings.map(({ entry }) => getZipf(entry)));
}

function buildFormRecord(form: string, readings: FormReading[], sources: FormSources): FormRecord {
  const senseIds = findFormGroups(form, readings, sources.groups).map(getSenseId);
  const orderedEntries = readings
    .toSorted(
      (first, second) =>
        Number(first.isInflected) - Number(second.isInflected) ||
        getUsageWeight(second.entry) - getUsageWeight(first.entry)
    )
    .map(({ entry }) => entry.term);
  return {
    form,
    headwords: [...new Set(sources.groups.has(form) ? [form, ...orderedEntries] : orderedEntries)],
    senseIds,
    zipfFrequency: Math.round(100 * estimateZipf(form, readings, sources)) / 100,
    suggestMode: senseIds.length > 0 ? getSuggestMode(form, readings, sources) : "never",
  };
}

/** Adds the keys under which `getLookupKeys` finds a form that was typed in another way. */
function addFallbackKeys(records: Map<string, FormRecord>): void {
  const byFrequency = [...records.values()]
    .filter((record) => record.senseIds.length > 0)
    .sort((first, second) => second.zipfFrequency - first.zipfFrequency);
  for (const record of byFrequency) {
    for (const key of [foldTerm(record.form), foldTerm(generalizePronouns(record.form))]) {
      const existing = records.get(key);
      if (!existing) {
        records.set(key, { ...record, form: key, suggestMode: "never" });
      } else if (existing.senseIds.length === 0) {
        existing.senseIds = record.senseIds;
      }
    }
  }
}

/** Returns a record for each string that resolves to senses, translations or examples. */
export function buildFormRecords(sources: FormSources): FormRecord[] {
  const readingsByForm = collectFormReadings(sources.lexicon.vocabulary);
  const records = new Map<string, FormRecord>();
  for (const form of new Set([...sources.groups.keys(), ...readingsByForm.keys()])) {
    const readings = readingsByForm.get(form) ?? [];
    const record = buildFormRecord(form, readings, sources);
    const isWord = !/[ -]/.test(form);
    if (
      record.senseIds.length > 0 ||
      (isWord && readings.some(({ entry }) => entry.isSuggestible))
    ) {
      records.set(form, record);
    }
  }
  addFallbackKeys(records);
  return [...records.values()];
}
