import { describe, expect, test } from "vitest";

import { loadIndex } from "../index-loader/load-index";
import { buildTerms, FIXTURE_INDEX } from "../testing/fixture-index";
import { createTestApp, lookUpSenses, lookUpTerms } from "../testing/test-app";
import { createIndexDirectory, setUpTestDatabase } from "../testing/test-database";
import { runEditor } from "../testing/test-editor";

const databaseUrl = setUpTestDatabase();

function edit(...args: string[]): Promise<string> {
  return runEditor(databaseUrl, ...args);
}

async function getServedTerms(text: string): Promise<Record<string, string[]>> {
  return lookUpTerms(await createTestApp(databaseUrl), text);
}

async function getServedBody(url: string): Promise<unknown> {
  return (await (await createTestApp(databaseUrl)).inject(url)).json();
}

async function getCorrectionStatuses(): Promise<string[]> {
  const corrections: { status: string }[] = JSON.parse(await edit("corrections", "--json"));
  return corrections.map(({ status }) => status);
}

describe("remove", () => {
  test("affects one sense only", async () => {
    await edit("remove", "avoid-1", "Dodge");
    expect(await getServedTerms("avoid")).toEqual({
      "avoid-1": ["evade", "shun"],
      "avoid-2": ["prevent", "dodge"],
    });
  });

  test("lowers the total", async () => {
    await edit("remove", "show-1", buildTerms(1)[0]);
    const [sense] = await lookUpSenses(await createTestApp(databaseUrl), "show");
    expect([sense.suggestions.length, sense.total]).toEqual([60, 109]);
  });

  test("shifts the later pages", async () => {
    const terms = buildTerms(110);
    await edit("remove", "show-1", terms[0]);
    expect(await getServedBody("/senses/show-1/more?offset=60&limit=1")).toMatchObject([
      { term: terms[61] },
    ]);
  });

  test("omits a sense that is left empty", async () => {
    await edit("remove", "evade-1", "avoid");
    expect(await getServedTerms("evade")).toEqual({});
  });
});

test("add inserts a labelled suggestion in relevance order", async () => {
  await edit("add", "avoid-2", "evade", "--score", "0.897", "--register", "literary");
  expect(await getServedBody("/senses/avoid-2/more?offset=1&limit=1")).toEqual([
    { term: "evade", score: 0.897, relation: "synonym", register: "literary", senseId: "avoid-2" },
  ]);
});

test("respell keeps the rank of the suggestion", async () => {
  await edit("respell", "avoid-2", "prevent", "evade");
  expect((await getServedTerms("avoid"))["avoid-2"]).toEqual(["evade", "dodge"]);
});

test("respell to a listed term keeps one entry, at the better rank", async () => {
  await edit("respell", "avoid-1", "shun", "evade");
  expect((await getServedTerms("avoid"))["avoid-1"]).toEqual(["evade", "dodge"]);
});

test("relabel changes only the given label", async () => {
  await edit("relabel", "evade-1", "avoid", "--register", "slang");
  expect(await getServedBody("/senses/evade-1/more?offset=0")).toMatchObject([
    { term: "avoid", score: 0.9, relation: "synonym", register: "slang" },
  ]);
});

describe("block", () => {
  test("removes a term from every sense", async () => {
    await edit("block", "Dodge");
    expect(await getServedTerms("avoid")).toEqual({
      "avoid-1": ["evade", "shun"],
      "avoid-2": ["prevent"],
    });
  });

  test.each([
    ["dodg", "dodge"],
    ["dodgedd", "dodged"],
  ])("stops /suggest?q=%s from offering %j", async (text, form) => {
    expect(await getServedBody(`/suggest?q=${text}`)).toContain(form);
    await edit("block", "dodge");
    expect(await getServedBody(`/suggest?q=${text}`)).not.toContain(form);
  });

  test("prevents adding the term", async () => {
    await edit("block", "dodge");
    await expect(edit("add", "evade-1", "dodge")).rejects.toThrow('"dodge" is already blocked');
  });
});

describe("a term that is left without results", () => {
  test("by remove is no longer suggested", async () => {
    await edit("remove", "evade-1", "avoid");
    expect(await getServedTerms("dodge")).toEqual({ "dodge-1": ["avoid"] });
  });

  test("by block is no longer suggested", async () => {
    await edit("block", "avoid");
    expect((await getServedTerms("avoid"))["avoid-1"]).not.toContain("evade");
  });

  test("by another such term is no longer suggested", async () => {
    // "evade" lists only "avoid", and "dodge" lists only those two.
    await edit("block", "avoid");
    expect((await getServedTerms("avoid"))["avoid-2"]).toEqual(["prevent"]);
  });

  test("is no longer completed", async () => {
    await edit("remove", "evade-1", "avoid");
    expect(await getServedBody("/suggest?q=evad")).not.toContain("evade");
  });

  test("is suggested again once it has a suggestion", async () => {
    await edit("remove", "evade-1", "avoid");
    await edit("add", "evade-1", "dodge");
    expect(await getServedTerms("dodge")).toEqual({ "dodge-1": ["avoid", "evade"] });
  });
});

describe("a running server", () => {
  test("applies a correction to a cached lookup", async () => {
    const app = await createTestApp(databaseUrl);
    await lookUpTerms(app, "dodge");
    await edit("remove", "dodge-1", "avoid");
    await expect.poll(() => lookUpTerms(app, "dodge")).toEqual({ "dodge-1": ["evade"] });
  });

  test("restores the suggestion when the correction is reverted", async () => {
    await edit("remove", "dodge-1", "avoid");
    const app = await createTestApp(databaseUrl);
    await lookUpTerms(app, "dodge");
    await edit("revert", "1");
    await expect.poll(() => lookUpTerms(app, "dodge")).toEqual({ "dodge-1": ["avoid", "evade"] });
  });
});

describe("after an index load", () => {
  test("a correction still applies", async () => {
    await edit("remove", "dodge-1", "avoid");
    await loadIndex(databaseUrl, createIndexDirectory({ version: "fixture-2" }));
    expect(await getServedTerms("dodge")).toEqual({ "dodge-1": ["evade"] });
  });

  test("a correction whose sense no longer exists is listed as such", async () => {
    await edit("remove", "dodge-1", "avoid");
    await loadIndex(databaseUrl, createIndexDirectory({ senses: [] }));
    expect(await getCorrectionStatuses()).toEqual(["sense_missing"]);
  });

  test("an added term that no longer has results is not served", async () => {
    await edit("add", "evade-1", "dodge");
    const forms = FIXTURE_INDEX.forms.filter(({ form }) => form !== "dodge");
    await loadIndex(databaseUrl, createIndexDirectory({ forms }));
    expect(await getServedTerms("evade")).toEqual({ "evade-1": ["avoid"] });
  });
});

test("show prints the sense ids with the corrected suggestions", async () => {
  await edit("remove", "dodge-1", "avoid");
  expect(await edit("show", "dodge")).toMatch(/dodge-1 +│ evade 0\.895 +│/);
});

test.each([
  [["remove", "unknown", "dodge"], "the sense is not in the index"],
  [["remove", "evade-1", "dodge"], "the sense does not list the term"],
  [["add", "avoid-1", "dodge"], "the sense already lists the term"],
  [["add", "avoid-1", "Avoid"], "the new term is the headword"],
  [["add", "avoid-1", "xyzzy"], "a lookup of the new term has no results"],
  [["add", "avoid-1", "avocado"], "a lookup of the new term has no results"],
  [["respell", "avoid-1", "dodge", "xyzzy"], "a lookup of the new term has no results"],
  [["add", "avoid-1", "show", "--score", "2"], "must be a number from 0 to 1"],
  [["block", "a;b"], "must contain only letters"],
  [["relabel", "avoid-1", "dodge"], "requires --relation, --register or both"],
  [["revert", "7"], "No active correction has id 7"],
])("%j is refused and records nothing", async (args, message) => {
  await expect(edit(...args)).rejects.toThrow(message);
  expect(await getCorrectionStatuses()).toEqual([]);
});
