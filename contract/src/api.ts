import { z } from "zod";

import { LANGUAGE_CODES } from "./languages";
import { cleanQueryText, getQueryError, MAX_QUERY_LENGTH, type QueryErrorCode } from "./query";

export const LOOKUP_SUGGESTION_LIMIT = 60;
export const MORE_SUGGESTION_LIMIT = 40;
export const COMPLETION_LIMIT = 8;
export const EXAMPLE_LIMIT = 5;
export const TRANSLATION_LIMIT = 4;
export const TRANSLATION_SEPARATOR = ", ";
export const MAX_COMMENT_LENGTH = 300;
export const DAILY_REPORT_LIMIT = 20;
export const INSTALL_ID_HEADER = "x-install-id";

export const PARTS_OF_SPEECH = ["verb", "noun", "adj", "adv", "phrase", "other"] as const;
export const RELATIONS = ["synonym", "analogy"] as const;
export const REGISTERS = ["literary", "neutral", "familiar", "slang"] as const;
const REPORT_REASONS = [
  "wrong_meaning",
  "offensive",
  "misspelled",
  "wrong_register",
  "other",
] as const;
const ERROR_CODES = [
  "invalid_request",
  "not_found",
  "daily_report_limit",
  "rate_limited",
  "service_unavailable",
  "internal_error",
] as const;

export type PartOfSpeech = (typeof PARTS_OF_SPEECH)[number];
export type Relation = (typeof RELATIONS)[number];
export type Register = (typeof REGISTERS)[number];
export type ReportReason = (typeof REPORT_REASONS)[number];
export type ErrorCode = (typeof ERROR_CODES)[number];

const QUERY_ERROR_MESSAGES: Record<QueryErrorCode, string> = {
  empty: "must contain at least 1 character",
  too_long: `must contain at most ${MAX_QUERY_LENGTH} characters`,
  invalid_characters: "must contain only letters, spaces, hyphens and apostrophes",
};

/** A word or expression as typed. Parsing cleans it and keeps its letter case. */
export const queryTextSchema = z
  .string()
  .overwrite(cleanQueryText)
  .superRefine((text, context) => {
    const errorCode = getQueryError(text);
    if (errorCode !== null) {
      context.addIssue({ code: "custom", message: QUERY_ERROR_MESSAGES[errorCode] });
    }
  });

export const senseIdSchema = z
  .string()
  .regex(/^[\w-]{1,40}$/, "must be 1 to 40 ASCII letters, digits, underscores or hyphens");

export const languageCodeSchema = z.enum(LANGUAGE_CODES);

export const termQuerystringSchema = z.object({ q: queryTextSchema });

export const translateQuerystringSchema = termQuerystringSchema.extend({ to: languageCodeSchema });

const integerParameterSchema = z
  .string()
  .regex(/^\d{1,9}$/, "must be an integer from 0 to 999999999")
  .transform(Number);

export const moreParamsSchema = z.object({ id: senseIdSchema });

export const moreQuerystringSchema = z.object({
  offset: integerParameterSchema,
  limit: integerParameterSchema
    .refine(
      (limit) => limit >= 1 && limit <= MORE_SUGGESTION_LIMIT,
      `must be from 1 to ${MORE_SUGGESTION_LIMIT}`
    )
    .default(MORE_SUGGESTION_LIMIT),
});

export const reportHeadersSchema = z.object({ [INSTALL_ID_HEADER]: z.uuid() });

export const suggestionSchema = z.object({
  term: z.string(),
  score: z.number().min(0).max(1),
  relation: z.enum(RELATIONS),
  register: z.enum(REGISTERS),
  senseId: z.string(),
});

export const senseSchema = z.object({
  id: z.string(),
  pos: z.enum(PARTS_OF_SPEECH),
  gloss: z.string(),
  /** Present when the sense belongs to another form of the query: "avoid" for "avoided". */
  headword: z.string().optional(),
  suggestions: z.array(suggestionSchema),
  total: z.int().min(0),
});

export const querySchema = z.object({
  text: z.string(),
  normalized: z.string(),
  lang: z.literal("en"),
});

export const lookupResponseSchema = z.object({ query: querySchema, senses: z.array(senseSchema) });

export const moreResponseSchema = z.array(suggestionSchema);

export const suggestResponseSchema = z.array(z.string()).max(COMPLETION_LIMIT);

export const translationSchema = z.object({
  term: z.string(),
  targetLang: languageCodeSchema,
  text: z.string(),
});

export const exampleSchema = z.object({
  term: z.string(),
  sentence: z.string(),
  senseId: z.string().nullable(),
  /** The UTF-16 range of the term in `sentence`; `end` is exclusive. */
  highlight: z.object({ start: z.int().min(0), end: z.int().min(0) }),
});

export const examplesResponseSchema = z.array(exampleSchema).max(EXAMPLE_LIMIT);

const reportCommentSchema = z
  .string()
  .max(MAX_COMMENT_LENGTH, `must contain at most ${MAX_COMMENT_LENGTH} characters`)
  .refine((comment) => !comment.includes("\0"), "must not contain NUL characters")
  .refine((comment) => !/\p{Cs}/u.test(comment), "must not contain lone surrogates");

export const reportRequestSchema = z.object({
  id: z.uuid(),
  query: queryTextSchema,
  senseId: senseIdSchema,
  suggestion: queryTextSchema,
  reason: z.enum(REPORT_REASONS),
  comment: reportCommentSchema.default(""),
  createdAt: z.iso.datetime({ offset: true }),
});

export const reportResponseSchema = z.object({ id: z.uuid() });

export const healthResponseSchema = z.object({ status: z.literal("ok"), indexVersion: z.string() });

export const errorResponseSchema = z.object({ code: z.enum(ERROR_CODES), message: z.string() });

export type Suggestion = z.infer<typeof suggestionSchema>;
export type Sense = z.infer<typeof senseSchema>;
export type LookupResponse = z.infer<typeof lookupResponseSchema>;
export type Translation = z.infer<typeof translationSchema>;
export type Example = z.infer<typeof exampleSchema>;
export type ReportRequest = z.infer<typeof reportRequestSchema>;
export type ErrorResponse = z.infer<typeof errorResponseSchema>;
