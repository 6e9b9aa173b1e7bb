import { config as loadDotenv } from 'dotenv';
import { fileURLToPath } from 'node:url';
import { z } from 'zod';

import { formatIssues } from '../utils/formatIssues.js';

const ENV_FILE_PATH = fileURLToPath(new URL('../../.env', import.meta.url));

const requiredSettingSchema = z.string({
  error: 'must be set in the environment or in server/.env',
});
const wholeNumberSchema = z
  .string()
  .regex(/^\d+$/, { error: ({ input }) => `must be a whole number, received "${input}"` })
  .transform(Number);
const requestLimitSchema = wholeNumberSchema.pipe(z.number().positive());

const modelSettingsSchema = z.object({
  MODEL_BASE_URL: requiredSettingSchema.pipe(
    z.url({ protocol: /^https?$/, error: 'must be an http or https URL' }),
  ),
  MODEL_NAME: requiredSettingSchema,
  MODEL_API_KEY: requiredSettingSchema,
});

const serverSettingsSchema = z.object({
  HOST: z.string().optional(),
  PORT: wholeNumberSchema.pipe(z.number().max(65_535)).default(8787),
  TRUST_PROXY_HOPS: wholeNumberSchema.default(0),
  DAILY_LIMIT_PER_INSTALL: requestLimitSchema.default(200),
  DAILY_LIMIT_PER_ADDRESS: requestLimitSchema.default(2000),
  DAILY_LIMIT_TOTAL: requestLimitSchema.default(20_000),
});

function pickNonEmptyVariables(schema, environment) {
  const entries = Object.keys(schema.shape).map((name) => [name, environment[name]?.trim()]);
  return Object.fromEntries(entries.filter(([, value]) => value));
}

function parseVariables(schema, environment) {
  const { data, error } = schema.safeParse(pickNonEmptyVariables(schema, environment));
  if (error) throw new Error(formatIssues(error.issues));
  return data;
}

/** Adds the variables of server/.env, if it exists, to `process.env` and returns `process.env`. */
export function loadEnvironment() {
  loadDotenv({ path: ENV_FILE_PATH, quiet: true });
  return process.env;
}

/** Returns whether `environment` sets at least one of the model settings. */
export function hasAnyModelSetting(environment) {
  return Object.keys(pickNonEmptyVariables(modelSettingsSchema, environment)).length > 0;
}

/** Returns the model settings in `environment`, or throws an error naming each invalid one. */
export function parseModelSettings(environment) {
  const variables = parseVariables(modelSettingsSchema, environment);
  return {
    baseUrl: variables.MODEL_BASE_URL,
    modelName: variables.MODEL_NAME,
    apiKey: variables.MODEL_API_KEY,
  };
}

/** Returns the server settings in `environment`, or throws an error naming each invalid one. */
export function parseServerSettings(environment) {
  const variables = parseVariables(serverSettingsSchema, environment);
  return {
    host: variables.HOST,
    port: variables.PORT,
    trustProxyHops: variables.TRUST_PROXY_HOPS,
    dailyLimits: {
      perInstall: variables.DAILY_LIMIT_PER_INSTALL,
      perAddress: variables.DAILY_LIMIT_PER_ADDRESS,
      total: variables.DAILY_LIMIT_TOTAL,
    },
  };
}
