import { queryTextSchema, senseIdSchema } from "@akin/contract";
import { InvalidArgumentError } from "commander";
import { z } from "zod";

function createArgumentParser<Value>(schema: z.ZodType<Value>): (argument: string) => Value {
  return (argument) => {
    const result = schema.safeParse(argument);
    if (!result.success) {
      throw new InvalidArgumentError(`It ${result.error.issues[0].message}.`);
    }
    return result.data;
  };
}

export const parseTerm = createArgumentParser(queryTextSchema);

export const parseSenseId = createArgumentParser(senseIdSchema);

export const parseScore = createArgumentParser(
  z
    .string()
    .regex(/^(0?\.\d+|0|1(\.0+)?)$/, "must be a number from 0 to 1")
    .transform(Number)
);

export const parseCorrectionId = createArgumentParser(
  z
    .string()
    .regex(/^\d{1,9}$/, "must be an id from the list of corrections")
    .transform(Number)
);
