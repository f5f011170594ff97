import { mkdtempSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import {
  type ExampleRecord,
  type FormRecord,
  INDEX_FILE_NAMES,
  type Manifest,
  type SenseRecord,
  type SuggestionRecord,
  type TranslationRecord,
} from "@akin/contract/index-files";

export interface FixtureIndex {
  version: string;
  forms: FormRecord[];
  senses: SenseRecord[];
  translations: TranslationRecord[];
  examples: ExampleRecord[];
}

/** Returns distinct terms of letters only, in alphabetical order. */
export function buildTerms(count: number): string[] {
  return Array.from({ length: count }, (_, index) => {
    const letters = [...String(index).padStart(5, "0")].map((digit) => "abcdefghij"[Number(digit)]);
    return `term ${letters.join("")}`;
  });
}

/** The suggestions score 0.9, 0.895, 0.89 and so on. */
export function buildSense(id: string, headword: string, terms: string[]): SenseRecord {
  const suggestions = terms.map((term, index): SuggestionRecord => [
    term,
    (900 - 5 * index) / 1000,
    "synonym",
    "neutral",
  ]);
  return { id, headword, pos: "verb", gloss: `gloss of ${id}`, suggestions };
}

export function buildForm(
  form: string,
  senseIds: string[],
  overrides: Partial<FormRecord> = {}
): FormRecord {
  return {
    form,
    headwords: [form],
    senseIds,
    zipfFrequency: 4,
    suggestMode: "completion",
    ...overrides,
  };
}

export const FIXTURE_INDEX: FixtureIndex = {
  version: "fixture-1",
  forms: [
    buildForm("avoid", ["avoid-2", "avoid-1"]),
    buildForm("avoided", ["avoid-2", "avoid-1"], {
      headwords: ["avoid"],
      suggestMode: "correction",
    }),
    buildForm("avocado", [], { suggestMode: "never" }),
    buildForm("dodge", ["dodge-1"]),
    buildForm("dodged", ["dodge-1"], { headwords: ["dodge"], suggestMode: "correction" }),
    buildForm("dodging", ["dodge-1"], { headwords: ["dodging", "dodge"] }),
    buildForm("evade", ["evade-1"]),
    buildForm("show", ["show-1"]),
    buildForm("café", ["cafe-1"]),
    buildForm("cafe", ["cafe-1"], { headwords: ["café"], suggestMode: "never" }),
    buildForm("lose one's temper", ["temper-1"]),
    buildForm("a lot", ["a-lot-1"]),
    buildForm("lot", ["lot-1"]),
  ],
  senses: [
    buildSense("avoid-1", "avoid", ["evade", "dodge", "shun"]),
    buildSense("avoid-2", "avoid", ["prevent", "dodge"]),
    buildSense("dodge-1", "dodge", ["avoid", "evade"]),
    buildSense("evade-1", "evade", ["avoid"]),
    buildSense("show-1", "show", buildTerms(110)),
    buildSense("cafe-1", "café", ["coffeehouse"]),
    buildSense("temper-1", "lose one's temper", ["blow up"]),
    buildSense("a-lot-1", "a lot", ["much"]),
    buildSense("lot-1", "lot", ["fate"]),
  ],
  translations: [
    { headword: "avoid", translations: { fr: ["éviter", "fuir", "esquiver", "éluder", "parer"] } },
    { headword: "dodge", translations: { fr: ["esquiver"], ja: ["避ける"] } },
    { headword: "dodging", translations: { fr: ["esquive"] } },
  ],
  examples: [
    {
      headword: "avoid",
      examples: [
        { sentence: "She avoids him.", senseId: "avoid-1", highlight: { start: 4, end: 10 } },
      ],
    },
  ],
};

/** Writes the files of `index` to a new temporary directory, which the caller removes. */
export function writeIndexFiles(index: FixtureIndex): string {
  const indexDirectory = mkdtempSync(path.join(tmpdir(), "akin-index-"));
  const recordCounts = { forms: 0, senses: 0, translations: 0, examples: 0 };
  for (const name of ["forms", "senses", "translations", "examples"] as const) {
    const lines = index[name].map((record) => `${JSON.stringify(record)}\n`);
    writeFileSync(path.join(indexDirectory, INDEX_FILE_NAMES[name]), lines.join(""));
    recordCounts[name] = lines.length;
  }
  const manifest: Manifest = { version: index.version, sourceFingerprint: "fixture", recordCounts };
  writeFileSync(path.join(indexDirectory, INDEX_FILE_NAMES.manifest), JSON.stringify(manifest));
  return indexDirectory;
}
