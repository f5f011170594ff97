import { queryTextSchema, REGISTERS, RELATIONS, senseIdSchema } from "@akin/contract";
import { z } from "zod";

// Any app can open a route with a deep link, so every route validates its parameters.

export const resultsParamsSchema = z.object({
  q: queryTextSchema,
  entryId: z.string().optional(),
});

export const termParamsSchema = z.object({
  term: queryTextSchema,
  tab: z.enum(["translations", "examples"]).optional(),
});

export const reportParamsSchema = z.object({
  query: queryTextSchema,
  senseId: senseIdSchema,
  suggestion: queryTextSchema,
});

export const actionsParamsSchema = reportParamsSchema.extend({
  register: z.enum(REGISTERS),
  relation: z.enum(RELATIONS),
});

export type TermParams = z.infer<typeof termParamsSchema>;
export type ReportParams = z.infer<typeof reportParamsSchema>;
export type ActionsParams = z.infer<typeof actionsParamsSchema>;
