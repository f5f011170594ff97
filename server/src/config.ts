import { z } from "zod";

const commaSeparatedListSchema = z
  .string()
  .transform((list) => list.split(",").map((item) => item.trim()))
  .default([]);

const databaseEnvironmentSchema = z.object({
  DATABASE_URL: z
    .string("must be set to the address of a PostgreSQL database")
    .regex(/^postgres(ql)?:\/\//, "must start with postgres:// or postgresql://"),
});

const serverEnvironmentSchema = databaseEnvironmentSchema.extend({
  HOST: z.string().default("127.0.0.1"),
  PORT: z.coerce.number().int().min(0).max(65_535).default(4000),
  LOG_LEVEL: z.enum(["silent", "error", "warn", "info"]).default("info"),
  DATABASE_POOL_SIZE: z.coerce.number().int().min(1).default(10),
  // One lookup in the app can take 100 requests, and a carrier puts many phones behind one address.
  RATE_LIMIT_PER_MINUTE: z.coerce.number().int().min(1).default(6000),
  TRUSTED_PROXIES: commaSeparatedListSchema.pipe(
    z.array(z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], "must be an IP address or CIDR"))
  ),
  CORS_ORIGINS: commaSeparatedListSchema,
});

export type Environment = Record<string, string | undefined>;

export interface ServerConfig {
  databaseUrl: string;
  host: string;
  port: number;
  logLevel: string;
  databasePoolSize: number;
  rateLimitPerMinute: number;
  trustedProxies: string[];
  corsOrigins: string[];
}

/** Parses `environment` with `schema`. An empty variable counts as unset. */
function parseEnvironment<Variables>(
  schema: z.ZodType<Variables>,
  environment: Environment
): Variables {
  const setVariables = Object.entries(environment).filter(([, value]) => value !== "");
  const result = schema.safeParse(Object.fromEntries(setVariables));
  if (!result.success) {
    const problems = result.error.issues.map(
      ({ path, message }) => `${String(path[0])}: ${message}`
    );
    throw new Error(`Invalid environment. ${problems.join("; ")}`);
  }
  return result.data;
}

export function readDatabaseUrl(environment: Environment): string {
  return parseEnvironment(databaseEnvironmentSchema, environment).DATABASE_URL;
}

export function readServerConfig(environment: Environment): ServerConfig {
  const variables = parseEnvironment(serverEnvironmentSchema, environment);
  return {
    databaseUrl: variables.DATABASE_URL,
    host: variables.HOST,
    port: variables.PORT,
    logLevel: variables.LOG_LEVEL,
    databasePoolSize: variables.DATABASE_POOL_SIZE,
    rateLimitPerMinute: variables.RATE_LIMIT_PER_MINUTE,
    trustedProxies: variables.TRUSTED_PROXIES,
    corsOrigins: variables.CORS_ORIGINS,
  };
}
