-- The index loader creates copies of these tables (LIKE), fills them, and replaces the whole
-- schema. Nothing outside search_index may reference it, and its indexes are declared in
-- src/index-loader/index-tables.ts, because they are built after the rows are copied.
CREATE SCHEMA search_index;

CREATE TABLE search_index.metadata (
  version text NOT NULL
);

CREATE TABLE search_index.forms (
  form text COLLATE "C" NOT NULL,
  headwords text[] COLLATE "C" NOT NULL,
  sense_ids text[] COLLATE "C" NOT NULL,
  zipf_frequency real NOT NULL,
  suggest_mode text NOT NULL
);

CREATE TABLE search_index.senses (
  id text COLLATE "C" NOT NULL,
  headword text NOT NULL,
  pos text NOT NULL,
  gloss text NOT NULL,
  -- [term, score, relation, register] tuples in relevance order
  suggestions json NOT NULL
);

CREATE TABLE search_index.translations (
  headword text COLLATE "C" NOT NULL,
  -- language code -> translations, best first
  translations json NOT NULL
);

CREATE TABLE search_index.examples (
  headword text COLLATE "C" NOT NULL,
  examples json NOT NULL
);
