import { expect, test } from "vitest";

import { buildCandidate, buildEntry, buildScored } from "../testing/builders";
import { computeRelatedness, isUsefulAnalogy } from "./analogies";

function buildAnalogy({ acceptance, neighborCosine, thesaurusSupport, zipf = 3 }) {
  const entry = buildEntry("term", { spokenZipf: zipf, writtenZipf: zipf });
  return buildScored(buildCandidate(entry, { neighborCosine }), {
    acceptance,
    link: { thesaurusSupport },
  });
}

const CLOSE = { acceptance: 0.12, neighborCosine: 0.3, thesaurusSupport: 0.8 };
const LOOSE = { acceptance: 0.05, neighborCosine: 0.02, thesaurusSupport: 0.2 };
const COOCCURRING = { acceptance: 0.01, neighborCosine: 0, thesaurusSupport: 0 };

test("a closely related term is listed although nobody thinks of it", () => {
  expect(isUsefulAnalogy(buildAnalogy(CLOSE), 0)).toBe(true);
});

test("a loosely related term is listed if people think of it", () => {
  expect(isUsefulAnalogy(buildAnalogy(LOOSE), 0.02)).toBe(true);
});

test("a loosely related term is omitted if nobody thinks of it", () => {
  expect(isUsefulAnalogy(buildAnalogy(LOOSE), 0)).toBe(false);
});

test("a term that only shares contexts is omitted even if people think of it", () => {
  expect(isUsefulAnalogy(buildAnalogy(COOCCURRING), 0.5)).toBe(false);
});

test("the same links make a frequent word less related than a specific one", () => {
  expect(computeRelatedness(buildAnalogy({ ...CLOSE, zipf: 6 }))).toBeLessThan(
    computeRelatedness(buildAnalogy(CLOSE))
  );
});

test("a narrower term is listed without other support", () => {
  const candidate = buildCandidate(buildEntry("amble", { languageCount: 5 }));
  const link = { relation: "hyponym", relatedSenseProbability: 1 };

  expect(isUsefulAnalogy(buildScored(candidate, { link }), 0)).toBe(true);
});

test("a very frequent word needs more people who think of it", () => {
  expect(isUsefulAnalogy(buildAnalogy({ ...LOOSE, zipf: 6 }), 0.005)).toBe(false);
});
