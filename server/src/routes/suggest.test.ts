import { expect, test } from "vitest";

import { withDatabase } from "../database/database";
import { loadIndex } from "../index-loader/load-index";
import { findSuggestTerms } from "../search-index/index-repository";
import { buildForm, buildTerms } from "../testing/fixture-index";
import { createTestApp } from "../testing/test-app";
import { createIndexDirectory, setUpTestDatabase } from "../testing/test-database";

const databaseUrl = setUpTestDatabase();

test("a prefix is normalized and completed", async () => {
  const app = await createTestApp(databaseUrl);
  expect((await app.inject("/suggest?q=%20AVO")).json()[0]).toBe("avoid");
});

test("a misspelling is corrected", async () => {
  const app = await createTestApp(databaseUrl);
  expect((await app.inject("/suggest?q=avoyd")).json()[0]).toBe("avoid");
});

test('a form in mode "never" is not offered', async () => {
  const app = await createTestApp(databaseUrl);
  expect((await app.inject("/suggest?q=avoca")).json()).not.toContain("avocado");
});

test("the suggester's terms are read across pages", async () => {
  const terms = buildTerms(10_050);
  const forms = terms.map((term) => buildForm(term, []));
  await loadIndex(databaseUrl, createIndexDirectory({ forms }));
  const suggestTerms = await withDatabase(databaseUrl, findSuggestTerms);
  expect(suggestTerms.map(({ form }) => form)).toEqual(terms);
});
