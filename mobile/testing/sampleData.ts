import { buildSense, buildTerms } from "../services/fakes/builders";
import { createFakeServices, type FakeServices } from "../services/fakes/createFakeServices";

export const AVOID_TOP_TERMS = ["evade", "shun", "dodge", "sidestep", "steer clear of"];
export const SHOW_TOP_TERMS = ["display", "reveal", "exhibit", "present", "unveil"];

/** The first sense of "avoid" has 74 suggestions: one first page of 60 and a remainder of 14. */
const AVOID_SENSES = [
  buildSense({
    id: "avoid-1",
    gloss: "stay clear of",
    terms: [
      ...AVOID_TOP_TERMS,
      { term: "eschew", register: "literary" },
      { term: "escape", relation: "analogy" },
      ...buildTerms(66),
      { term: "skive", register: "slang" },
    ],
  }),
  buildSense({ id: "avoid-2", gloss: "prevent from happening", terms: ["prevent", "avert"] }),
];

const SHOW_SENSES = [
  buildSense({ id: "show-1", gloss: "make visible", terms: [...SHOW_TOP_TERMS, "air", "flaunt"] }),
  buildSense({
    id: "show-2",
    pos: "noun",
    gloss: "a public performance",
    terms: [
      { term: "performance", score: 0.5 },
      { term: "Display", score: 0.4 },
      { term: "exhibit", score: 0.3 },
    ],
  }),
];

const DODGE_SENSES = [
  buildSense({ id: "dodge-1", gloss: "move out of the way", terms: ["duck", "show", "avoid"] }),
];

/** Fake services whose backend knows "avoid", "show" and "dodge". */
export function createSampleServices(): FakeServices {
  const services = createFakeServices();
  services.api.addLookup("avoid", AVOID_SENSES);
  services.api.addLookup("show", SHOW_SENSES);
  services.api.addLookup("dodge", DODGE_SENSES);
  services.api.addTranslation("avoid", "fr", "éviter, esquiver, fuir");
  services.api.addTranslation("avoid", "de", "vermeiden");
  services.api.addExamples("avoid", [
    {
      term: "avoid",
      sentence: "She is avoiding him.",
      senseId: "avoid-1",
      highlight: { start: 7, end: 15 },
    },
  ]);
  return services;
}
