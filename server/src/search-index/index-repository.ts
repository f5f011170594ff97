import { getLookupKeys, type LanguageCode } from "@akin/contract";
import type { ExampleRecord, SenseRecord } from "@akin/contract/index-files";

import type { Queryable } from "../database/database";
import type { SuggestTerm } from "../suggest/suggester";

const SUGGEST_TERM_PAGE_SIZE = 10_000;

/** The row of the first lookup key in $1 that the index has. */
const RESOLVED_FORM = `(
  SELECT headwords, sense_ids FROM search_index.forms
  WHERE form = ANY($1::text[]) ORDER BY array_position($1::text[], form) LIMIT 1
) AS resolved_form`;

/** Returns null until the first index is loaded. */
export async function findIndexVersion(database: Queryable): Promise<string | null> {
  const [metadata] = await database.query<{ version: string }>(
    "SELECT version FROM search_index.metadata"
  );
  return metadata?.version ?? null;
}

/** Returns the senses that `normalizedQuery` resolves to, in display order. */
export function findSensesByQuery(
  database: Queryable,
  normalizedQuery: string
): Promise<SenseRecord[]> {
  const text = `
    SELECT id, headword, pos, gloss, suggestions
    FROM ${RESOLVED_FORM}
    JOIN search_index.senses ON id = ANY(sense_ids)
    ORDER BY array_position(sense_ids, id)`;
  return database.query({ name: "find_senses_by_query", text }, [getLookupKeys(normalizedQuery)]);
}

export async function findSenseById(
  database: Queryable,
  senseId: string
): Promise<SenseRecord | undefined> {
  const text =
    "SELECT id, headword, pos, gloss, suggestions FROM search_index.senses WHERE id = $1";
  const rows = await database.query<SenseRecord>({ name: "find_sense_by_id", text }, [senseId]);
  return rows.at(0);
}

/** Returns the translations of the query's first headword that has any in `languageCode`. */
export async function findTranslations(
  database: Queryable,
  normalizedQuery: string,
  languageCode: LanguageCode
): Promise<{ headword: string; translations: string[] } | undefined> {
  const text = `
    SELECT headword, translations -> $2::text AS translations
    FROM ${RESOLVED_FORM}
    JOIN search_index.translations ON headword = ANY(headwords)
    WHERE json_array_length(translations -> $2::text) > 0
    ORDER BY array_position(headwords, headword) LIMIT 1`;
  const rows = await database.query<{ headword: string; translations: string[] }>(
    { name: "find_translations", text },
    [getLookupKeys(normalizedQuery), languageCode]
  );
  return rows.at(0);
}

/** Returns the examples of the query's first headword that has any. */
export async function findExamples(
  database: Queryable,
  normalizedQuery: string
): Promise<ExampleRecord | undefined> {
  const text = `
    SELECT headword, examples
    FROM ${RESOLVED_FORM}
    JOIN search_index.examples ON headword = ANY(headwords)
    WHERE json_array_length(examples) > 0
    ORDER BY array_position(headwords, headword) LIMIT 1`;
  const rows = await database.query<ExampleRecord>({ name: "find_examples", text }, [
    getLookupKeys(normalizedQuery),
  ]);
  return rows.at(0);
}

/** Returns the forms whose main headword is in `headwords`: the terms and their inflections. */
export async function findFormsOfHeadwords(
  database: Queryable,
  headwords: string[]
): Promise<string[]> {
  if (headwords.length === 0) {
    return [];
  }
  const rows = await database.query<{ form: string }>(
    "SELECT form FROM search_index.forms WHERE headwords[1] = ANY($1)",
    [headwords]
  );
  return rows.map((row) => row.form);
}

/** Returns the senses whose best suggestion is in `lowercaseTerms`. Scans the whole table. */
export async function findSensesByFirstSuggestion(
  database: Queryable,
  lowercaseTerms: string[]
): Promise<SenseRecord[]> {
  if (lowercaseTerms.length === 0) {
    return [];
  }
  // The term is the first string of the JSON text. Parsing each row takes several times as long.
  return database.query(
    `SELECT id, headword, pos, gloss, suggestions FROM search_index.senses
     WHERE lower(split_part(suggestions::text, '"', 2)) = ANY($1)`,
    [lowercaseTerms]
  );
}

/** Returns the forms that have senses, all of which are in `senseIds`. Scans the whole table. */
export async function findFormsWithOnlySenses(
  database: Queryable,
  senseIds: string[]
): Promise<string[]> {
  if (senseIds.length === 0) {
    return [];
  }
  const rows = await database.query<{ form: string }>(
    "SELECT form FROM search_index.forms WHERE sense_ids[1] = ANY($1) AND sense_ids <@ $1",
    [senseIds]
  );
  return rows.map((row) => row.form);
}

/** Reads in pages, so that no statement approaches the statement timeout. */
export async function findSuggestTerms(database: Queryable): Promise<SuggestTerm[]> {
  const terms: SuggestTerm[] = [];
  let page: SuggestTerm[];
  do {
    page = await database.query(
      `SELECT form, zipf_frequency AS "zipfFrequency", suggest_mode AS "suggestMode"
       FROM search_index.forms WHERE form > $1 AND suggest_mode <> 'never'
       ORDER BY form LIMIT $2`,
      [terms.at(-1)?.form ?? "", SUGGEST_TERM_PAGE_SIZE]
    );
    terms.push(...page);
  } while (page.length === SUGGEST_TERM_PAGE_SIZE);
  return terms;
}
