import { getLookupKeys, type LanguageCode } from "@akin/contract";
import type { ExampleRecord, SenseRecord } from "@akin/contract/index-files";

import type { Queryable } from "../database/database";
import type { BatchedStatement } from "../database/statement-batcher";
import type { SuggestTerm } from "../suggest/suggester";
import type { SerializedSense } from "./serialized-sense";

const SUGGEST_TERM_PAGE_SIZE = 10_000;

/** The row of the first of `lookup_keys` that the index has. */
const RESOLVED_FORM = `(
  SELECT headwords, sense_ids FROM search_index.forms
  WHERE form = ANY(lookup_keys) ORDER BY array_position(lookup_keys, form) LIMIT 1
) AS resolved_form`;

const FIND_SENSES_BY_QUERY: BatchedStatement = {
  name: "find_senses_by_query",
  parameterColumns: "lookup_keys text[]",
  text: `
    SELECT id, headword, pos, gloss, suggestions::text AS "suggestionsJson",
      json_array_length(suggestions) AS total
    FROM ${RESOLVED_FORM}
    JOIN search_index.senses ON id = ANY(sense_ids)
    ORDER BY array_position(sense_ids, id)`,
};

const FIND_SENSE_BY_ID: BatchedStatement = {
  name: "find_sense_by_id",
  parameterColumns: "sense_id text",
  // Without LIMIT, the planner may merge the batch into one join and scan the whole table.
  text: `
    SELECT id, headword, pos, gloss, suggestions FROM search_index.senses
    WHERE id = sense_id LIMIT 1`,
};

const FIND_TRANSLATIONS: BatchedStatement = {
  name: "find_translations",
  parameterColumns: "lookup_keys text[], language_code text",
  text: `
    SELECT headword, translations -> language_code AS translations
    FROM ${RESOLVED_FORM}
    JOIN search_index.translations ON headword = ANY(headwords)
    WHERE json_array_length(translations -> language_code) > 0
    ORDER BY array_position(headwords, headword) LIMIT 1`,
};

const FIND_EXAMPLES: BatchedStatement = {
  name: "find_examples",
  parameterColumns: "lookup_keys text[]",
  text: `
    SELECT headword, examples
    FROM ${RESOLVED_FORM}
    JOIN search_index.examples ON headword = ANY(headwords)
    WHERE json_array_length(examples) > 0
    ORDER BY array_position(headwords, headword) LIMIT 1`,
};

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
): Promise<SerializedSense[]> {
  return database.queryInBatch(FIND_SENSES_BY_QUERY, {
    lookup_keys: getLookupKeys(normalizedQuery),
  });
}

export async function findSenseById(
  database: Queryable,
  senseId: string
): Promise<SenseRecord | undefined> {
  const rows = await database.queryInBatch<SenseRecord>(FIND_SENSE_BY_ID, { sense_id: senseId });
  return rows.at(0);
}

/** Returns the translations of the query's first headword that has any in `languageCode`. */
export async function findTranslations(
  database: Queryable,
  normalizedQuery: string,
  languageCode: LanguageCode
): Promise<{ headword: string; translations: string[] } | undefined> {
  const rows = await database.queryInBatch<{ headword: string; translations: string[] }>(
    FIND_TRANSLATIONS,
    { lookup_keys: getLookupKeys(normalizedQuery), language_code: languageCode }
  );
  return rows.at(0);
}

/** Returns the examples of the query's first headword that has any. */
export async function findExamples(
  database: Queryable,
  normalizedQuery: string
): Promise<ExampleRecord | undefined> {
  const rows = await database.queryInBatch<ExampleRecord>(FIND_EXAMPLES, {
    lookup_keys: getLookupKeys(normalizedQuery),
  });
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
