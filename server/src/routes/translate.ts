import {
  normalizeQuery,
  translateQuerystringSchema,
  TRANSLATION_LIMIT,
  TRANSLATION_SEPARATOR,
  translationSchema,
} from "@akin/contract";

import { ApiError } from "../http/api-error";
import { findTranslations } from "../search-index/index-repository";
import type { RoutePlugin } from "./route-dependencies";

const schema = { querystring: translateQuerystringSchema, response: { 200: translationSchema } };

export const translateRoute: RoutePlugin = async (app, { database }) => {
  app.get("/translate", { schema }, async (request) => {
    const { q: text, to: targetLang } = request.query;
    const record = await findTranslations(database, normalizeQuery(text), targetLang);
    if (record === undefined) {
      throw new ApiError(404, "not_found", `q: the term has no translation to "${targetLang}"`);
    }
    return {
      term: record.headword,
      targetLang,
      text: record.translations.slice(0, TRANSLATION_LIMIT).join(TRANSLATION_SEPARATOR),
    };
  });
};
