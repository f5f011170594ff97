import { expect, test } from "vitest";

import { getSenseId } from "../senses/sense-records";
import { buildGroup } from "../testing/builders";
import { resolveExampleSenses } from "./term-details";

const group = buildGroup("avoid", ["shun"], { synsetIds: [7] });

function resolveSenseId(synsetId: number | null) {
  const example = { sentence: "Avoid it.", highlight: { start: 0, end: 5 }, synsetId };
  const records = [{ headword: "avoid", examples: [example] }];
  return resolveExampleSenses(records, new Map([["avoid", [group]]]))[0].examples[0].senseId;
}

test("an example gets the id of the group that covers its synset", () => {
  expect(resolveSenseId(7)).toBe(getSenseId(group));
});

test("an example whose synset has no group has no sense id", () => {
  expect(resolveSenseId(8)).toBeNull();
});

test("an example without a synset has no sense id", () => {
  expect(resolveSenseId(null)).toBeNull();
});
