import { expect, test } from "vitest";

import { getSenseId } from "../senses/sense-records";
import { buildGroup } from "../testing/builders";
import { resolveExampleSenses } from "./term-details";

const group = buildGroup("avoid", ["shun"], { synsetIds: [7] });

function resolve(senseId) {
  const records = [{ headword: "avoid", examples: [{ senseId }] }];
  return resolveExampleSenses(records, new Map([["avoid", [group]]]))[0].examples[0].senseId;
}

test("an example gets the id of the group that covers its synset", () => {
  expect(resolve("7")).toBe(getSenseId(group));
});

test("an example whose synset has no group has no sense id", () => {
  expect(resolve("8")).toBeNull();
});
