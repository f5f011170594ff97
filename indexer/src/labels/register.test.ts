import { expect, test } from "vitest";

import { OffensiveTerms } from "../lexicon/offensive-terms";
import { buildCandidate, buildEntry, buildScored, buildSynset } from "../testing/builders";
import { getRegister } from "./register";

const [CAR_ID, VEHICLE_ID, TIRE_ID] = [1, 2, 3];
const wheels = buildEntry("wheels", {
  meanings: [{ register: "slang", scope: "sense", equivalentIds: [CAR_ID, VEHICLE_ID] }],
});

function label(entry, [headwordId, ...leadingIds] = [], { headwordMeanings = [], link } = {}) {
  const context = {
    synsets: entry.senses.map(({ synset }) => synset),
    offensiveTerms: new OffensiveTerms([["damn", "profanity"]]),
    headword: buildEntry("headword", { id: headwordId, meanings: headwordMeanings }),
    leadingIds: new Set(leadingIds),
  };
  return getRegister(buildScored(buildCandidate(entry), { link }), context);
}

test("a term has the lexicon's register under its plain equivalent", () => {
  expect(label(wheels, [CAR_ID])).toBe("slang");
});

test("one shared suggestion does not carry the register to another sense", () => {
  expect(label(wheels, [TIRE_ID, VEHICLE_ID])).toBe("neutral");
});

test("a usage note in WordNet's definition sets the register", () => {
  const senses = [{ synset: buildSynset({ definition: "informal terms for a mother" }) }];

  expect(label(buildEntry("mama", { senses }))).toBe("familiar");
});

test("a profanity is slang", () => {
  expect(label(buildEntry("damn"))).toBe("slang");
});

test("a word that is common in speech is not literary", () => {
  expect(label(buildEntry("require", { register: "literary", spokenZipf: 4.5 }))).toBe("neutral");
});

test("a synonym of a slang term has its slang meaning", () => {
  const headwordMeanings = [{ register: "slang", scope: "all", equivalentIds: [] }];

  expect(label(wheels, [TIRE_ID], { headwordMeanings, link: { relation: "same" } })).toBe("slang");
});
