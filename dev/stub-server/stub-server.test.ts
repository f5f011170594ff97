import { randomUUID } from "node:crypto";

import {
  examplesResponseSchema,
  INSTALL_ID_HEADER,
  lookupResponseSchema,
  moreResponseSchema,
  type LookupResponse,
} from "@akin/contract";
import { afterEach, beforeEach, describe, expect, test } from "vitest";

import { BEHAVIOR_PATH, startStubServer, type StubServer } from "./stub-server";

let stub: StubServer;

beforeEach(async () => {
  stub = await startStubServer();
});

afterEach(() => stub.close());

async function getJson(path: string): Promise<unknown> {
  return (await fetch(stub.url + path)).json();
}

async function getLookup(term: string): Promise<LookupResponse> {
  return lookupResponseSchema.parse(await getJson(`/lookup?q=${term}`));
}

function postJson(path: string, body: unknown): Promise<Response> {
  return fetch(stub.url + path, {
    method: "POST",
    headers: { "content-type": "application/json", [INSTALL_ID_HEADER]: randomUUID() },
    body: JSON.stringify(body),
  });
}

const REPORT = {
  id: randomUUID(),
  query: "avoid",
  senseId: "avoid-v1",
  suggestion: "escape",
  reason: "wrong_meaning",
  comment: "",
  createdAt: "2026-01-01T00:00:00.000Z",
};

describe("fixtures", () => {
  test('"show" has verb and noun senses', async () => {
    const { senses } = await getLookup("show");
    expect(senses.map((sense) => sense.pos)).toEqual(["verb", "verb", "noun"]);
  });

  test.each(["zzyzx", "constructor"])("the unknown word %s has no senses", async (term) => {
    expect((await getLookup(term)).senses).toEqual([]);
  });

  test('the first sense of "avoid" continues through /senses/:id/more', async () => {
    const [sense] = (await getLookup("avoid")).senses;
    const page = moreResponseSchema.parse(await getJson(`/senses/${sense.id}/more?offset=60`));
    const terms = [...sense.suggestions, ...page].map((suggestion) => suggestion.term);
    expect(sense.suggestions).toHaveLength(60);
    expect(new Set(terms).size).toBe(sense.total);
  });

  test("/suggest completes a prefix", async () => {
    expect(await getJson("/suggest?q=avoi")).toEqual(["avoid", "avoidance", "avoidable"]);
  });

  test("/suggest corrects a misspelling", async () => {
    expect(await getJson("/suggest?q=avoyd")).toContain("avoid");
  });

  test("/translate returns the target language's text", async () => {
    expect(await getJson("/translate?q=dodge&to=fr")).toMatchObject({ text: "esquiver, éviter" });
  });

  test("/translate answers 404 without a translation", async () => {
    expect((await fetch(`${stub.url}/translate?q=dodge&to=fi`)).status).toBe(404);
  });

  test("each example highlights a form of the term", async () => {
    const examples = examplesResponseSchema.parse(await getJson("/examples?q=avoid"));
    const highlightedTexts = examples.map(({ sentence, highlight }) =>
      sentence.slice(highlight.start, highlight.end)
    );
    expect(highlightedTexts).toEqual(["avoid", "avoiding", "avoided"]);
  });

  test("an invalid query answers 400", async () => {
    expect(await getJson("/lookup?q=b4")).toMatchObject({ code: "invalid_request" });
  });

  test("a repeated report is stored once", async () => {
    await postJson("/reports", REPORT);
    const response = await postJson("/reports", REPORT);
    expect(response.status).toBe(201);
    expect(stub.reports).toEqual([REPORT]);
  });
});

describe("behavior switch", () => {
  test("delay holds the response past the client's timeout", async () => {
    stub.setBehavior({ mode: "delay", delayMs: 600_000 });
    const request = fetch(`${stub.url}/lookup?q=avoid`, { signal: AbortSignal.timeout(100) });
    await expect(request).rejects.toMatchObject({ name: "TimeoutError" });
  });

  test("delay answers once delayMs has elapsed", async () => {
    stub.setBehavior({ mode: "delay", delayMs: 1 });
    expect((await getLookup("avoid")).senses).toHaveLength(3);
  });

  test("refuse closes the connection without a response", async () => {
    stub.setBehavior({ mode: "refuse" });
    await expect(getLookup("avoid")).rejects.toThrow("fetch failed");
  });

  test("error answers 503", async () => {
    stub.setBehavior({ mode: "error" });
    expect((await fetch(`${stub.url}/lookup?q=avoid`)).status).toBe(503);
  });

  test("report_limit answers a report with the daily-limit code", async () => {
    stub.setBehavior({ mode: "report_limit" });
    const response = await postJson("/reports", REPORT);
    expect(response.status).toBe(429);
    expect(await response.json()).toMatchObject({ code: "daily_report_limit" });
  });

  test("the HTTP switch is reachable while the API refuses", async () => {
    stub.setBehavior({ mode: "refuse" });
    await postJson(BEHAVIOR_PATH, { mode: "normal" });
    expect((await getLookup("avoid")).senses).toHaveLength(3);
  });

  test("the HTTP switch rejects an unknown mode", async () => {
    expect((await postJson(BEHAVIOR_PATH, { mode: "slow" })).status).toBe(400);
  });
});
