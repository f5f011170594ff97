import { expect, test } from "vitest";

import { createTestApp } from "../testing/test-app";
import { setUpTestDatabase } from "../testing/test-database";

const databaseUrl = setUpTestDatabase();

test.each(["avoid", "Avoided"])("%j returns the examples of its headword", async (text) => {
  const app = await createTestApp(databaseUrl);
  expect((await app.inject(`/examples?q=${text}`)).json()).toEqual([
    {
      term: "avoid",
      sentence: "She avoids him.",
      senseId: "avoid-1",
      highlight: { start: 4, end: 10 },
    },
  ]);
});

test.each(["dodge", "xyzzy"])("%j has no examples", async (text) => {
  const app = await createTestApp(databaseUrl);
  expect((await app.inject(`/examples?q=${text}`)).json()).toEqual([]);
});
