import { readFileSync } from "node:fs";
import path from "node:path";

import { compareByRelevance, getLookupKeys, normalizeQuery, type Suggestion } from "@akin/contract";
import { type FormRecord, INDEX_FILE_NAMES, type SenseRecord } from "@akin/contract/index-files";

import type { IndexRecords } from "../index-writer";
import type { Thesaurus } from "./metrics";

/** Returns the senses that the server gives for `query`. */
export type Lookup = (query: string) => SenseRecord[];

export function readIndex(directory: string): IndexRecords {
  function readRecords<Name extends keyof IndexRecords>(name: Name): IndexRecords[Name] {
    const text = readFileSync(path.join(directory, INDEX_FILE_NAMES[name]), "utf8");
    return text
      .split("\n")
      .slice(0, -1)
      .map((line) => JSON.parse(line));
  }
  return {
    forms: readRecords("forms"),
    senses: readRecords("senses"),
    translations: readRecords("translations"),
    examples: readRecords("examples"),
  };
}

export function createLookup(forms: FormRecord[], senses: SenseRecord[]): Lookup {
  const senseIdsByForm = new Map(forms.map((record) => [record.form, record.senseIds]));
  const sensesById = new Map(senses.map((sense) => [sense.id, sense]));
  return (query) => {
    const key = getLookupKeys(normalizeQuery(query)).find((form) => senseIdsByForm.has(form));
    return (key === undefined ? [] : senseIdsByForm.get(key)!).map((id) => sensesById.get(id)!);
  };
}

/** Returns each term of `senses` once, with the labels of its best score, in relevance order. */
export function mergeSuggestions(senses: SenseRecord[]): Suggestion[] {
  const suggestions = senses
    .flatMap(({ id, suggestions: records }) =>
      records.map(([term, score, relation, register]) => ({
        term,
        score,
        relation,
        register,
        senseId: id,
      }))
    )
    .sort(compareByRelevance);
  const seenTerms = new Set<string>();
  return suggestions.filter(({ term }) => !seenTerms.has(term) && seenTerms.add(term));
}

export function createIndexThesaurus(lookup: Lookup): Thesaurus {
  return (lemma, pos) => {
    const senses = lookup(lemma).filter((sense) => sense.pos === pos);
    return {
      merged: mergeSuggestions(senses).map(({ term }) => term.toLowerCase()),
      groups: senses.map(({ suggestions }) => suggestions.map(([term]) => term.toLowerCase())),
    };
  };
}
