import { expect, test } from "vitest";

import { buildGroup } from "../testing/builders";
import { buildSenseRecords, getSenseId } from "./sense-records";

test("a sense keeps its id when its terms change", () => {
  const [before, after] = [["shun"], ["dodge"]].map((terms) =>
    getSenseId(buildGroup("avoid", terms, { key: "1" }))
  );

  expect(after).toBe(before);
});

test("the same fit scores lower in a less used meaning", () => {
  const groups = [
    buildGroup("avoid", ["shun"]),
    buildGroup("avoid", ["annul"], { usageWeight: 0.1 }),
  ];

  const [commonScore, rareScore] = buildSenseRecords(groups).map(
    ({ suggestions }) => suggestions[0][1]
  );

  expect(rareScore).toBeLessThan(commonScore);
});
