import { fileURLToPath } from 'node:url';
import dotenv from 'dotenv';
import { z } from 'zod';

const ENV_FILE_PATH = fileURLToPath(new URL('../../.env', import.meta.url));

const commaSeparatedList = z.string().transform((text) =>
  text
    .split(',')
    .map((entry) => entry.trim())
    .filter(Boolean),
);
const httpUrl = z.url({ protocol: /^https?$/ });
const port = z.coerce.number().int().min(0).max(65535);
const shortCode = z.string().regex(/^\*[\d*]+(\{pin\})?#$/, 'must be a short code such as *124#');

const databaseEnvSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }),
  DATABASE_POOL_SIZE: z.coerce.number().int().min(2).default(10),
  API_STATEMENT_TIMEOUT_MS: z.coerce.number().int().min(1).default(10_000),
  JOB_STATEMENT_TIMEOUT_MS: z.coerce.number().int().min(1).default(1_800_000),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
});

const serverEnvSchema = databaseEnvSchema.extend({
  HOST: z.string().default('127.0.0.1'),
  PORT: port.default(3000),
  METRICS_HOST: z.string().default('127.0.0.1'),
  METRICS_PORT: port.optional(),
  SECRET_KEY: z.string().min(32),
  ON_NET_PREFIXES: commaSeparatedList.pipe(
    z.array(z.string().regex(/^09\d+$/, 'must be a national prefix such as 0965')).min(1),
  ),
  SMS_GATEWAY_URL: httpUrl,
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string().min(1),
  RECHARGE_GATEWAY_URL: httpUrl,
  MEDIA_DIRECTORY: z.string().min(1),
  TRUSTED_PROXIES: commaSeparatedList.default([]),
  OTP_REQUESTS_PER_IP_PER_HOUR: z.coerce.number().int().min(1).default(2000),
  SHORT_CODE_BALANCE: shortCode.default('*124#'),
  SHORT_CODE_TOPUP: shortCode.default('*123*{pin}#'),
  SHORT_CODE_LOAN: shortCode.default('*500#'),
});

export class ConfigError extends Error {}

function parseEnv(schema, env) {
  const result = schema.safeParse(env);
  if (result.success) return result.data;
  const lines = result.error.issues.map(({ path: [name], message }) =>
    env[name] === undefined ? `${name} is not set` : `${name}: ${message}`,
  );
  throw new ConfigError(`Invalid configuration:\n  ${lines.join('\n  ')}`);
}

/** Returns the process environment, completed by server/.env where that file exists. */
export function readEnv() {
  dotenv.config({ path: ENV_FILE_PATH, quiet: true });
  return process.env;
}

export const parseServerConfig = (env) => parseEnv(serverEnvSchema, env);

/** Parses only the variables that database commands need. */
export const parseDatabaseConfig = (env) => parseEnv(databaseEnvSchema, env);
