import { expect, test } from "vitest";

import { cleanForeignTerm } from "./foreign-terms";

test.each([
  ["de", "jdn./etw. beseitigen {vt} [ugs.]", "beseitigen"],
  ["de", "sich mit etw. befassen", "sich befassen"],
  ["hu", "szôke könnyû", "szőke könnyű"],
  ["nl", "schĳn", "schijn"],
  ["bg", "све\u0301тъл", "светъл"],
  ["hi", "भुला~देना", "भुला देना"],
  ["fi", "[[kulma|kulmio]]", "kulmio"],
  ["es", "¡hola!", "hola"],
])("cleans the %s term %s", (language, rawTerm, expectedTerm) => {
  expect(cleanForeignTerm(rawTerm, language)).toEqual([expectedTerm]);
});

test.each(["maito-", "-ismi", "a, b", "a|b", "3D", "}} casa"])("rejects %s", (rawTerm) => {
  expect(cleanForeignTerm(rawTerm, "fi")).toEqual([]);
});
