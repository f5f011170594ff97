import { expect, test } from "vitest";

import { createSpaceRestorer } from "./space-restorer";

const restoreSpaces = createSpaceRestorer(
  new Map([
    ["fix up", 5],
    ["fixup", 1],
    ["set up", 9],
    ["setup", 6],
  ])
);

test("restores the best attested spacing", () => {
  expect(restoreSpaces("fixup")).toBe("fix up");
});

test("keeps a well-attested word", () => {
  expect(restoreSpaces("setup")).toBe("setup");
});

test("rejects an unattested word", () => {
  expect(restoreSpaces("coveredwithblood")).toBeNull();
});

test("keeps a phrase that has its spaces", () => {
  expect(restoreSpaces("iron clothes")).toBe("iron clothes");
});
