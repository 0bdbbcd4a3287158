import { z } from 'zod';
import type { MediaLocation } from './infrastructure/media-storage.js';

export const requiredString = z.string({ error: 'is required' });

export function splitList(list: string) {
  return list
    .split(',')
    .map((item) => item.trim())
    .filter(Boolean);
}

const proxySchema = z.union(
  [z.enum(['loopback', 'linklocal', 'uniquelocal']), z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
  'must be an IP address, a CIDR range or loopback',
);

export const databaseConfigSchema = z.object({
  DATABASE_URL: requiredString.refine(
    (url) => URL.canParse(url) && /^mysql:\/\/[^/]+\/[^/?]+/.test(url),
    'must have the form mysql://user:password@host:port/database',
  ),
});

const variablesSchema = databaseConfigSchema.extend({
  DATABASE_TIMEOUT_MS: z.coerce.number().int().min(100).max(600_000).default(5000),
  HOST: z.string().optional(),
  PORT: z.coerce.number().int().min(0).max(65535).default(4000),
  MEDIA_DIRECTORY: z.string().optional(),
  S3_BUCKET: z.string().optional(),
  S3_ENDPOINT: z.url({ protocol: /^https?$/, error: 'must be an http or https URL' }).optional(),
  S3_REGION: z.string().default('us-east-1'),
  S3_ACCESS_KEY_ID: z.string().optional(),
  S3_SECRET_ACCESS_KEY: z.string().optional(),
  TRUSTED_PROXIES: z.string().transform(splitList).pipe(z.array(proxySchema)).default([]),
  CONSOLE_COOKIE_SECURE: z.stringbool().default(true),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  OPERATOR_NAME: requiredString,
  OPERATOR_ADDRESS: requiredString,
  CONTACT_EMAIL: requiredString.pipe(z.email('must be an email address')),
});

type Variables = z.output<typeof variablesSchema>;

function getMediaLocation(variables: Variables, context: z.RefinementCtx): MediaLocation {
  function requireVariable(name: keyof Variables, condition: string) {
    const message = `is required ${condition}`;
    if (!variables[name]) context.addIssue({ code: 'custom', path: [name], message });
    return String(variables[name]);
  }

  const { S3_BUCKET: bucket, S3_ENDPOINT: endpoint, S3_REGION: region } = variables;
  if (!bucket) return { directory: requireVariable('MEDIA_DIRECTORY', 'unless S3_BUCKET is set') };
  const credentials = {
    accessKeyId: requireVariable('S3_ACCESS_KEY_ID', 'with S3_BUCKET'),
    secretAccessKey: requireVariable('S3_SECRET_ACCESS_KEY', 'with S3_BUCKET'),
  };
  return { bucket, endpoint, region, credentials };
}

export const configSchema = variablesSchema.transform((variables, context) => ({
  ...variables,
  mediaLocation: getMediaLocation(variables, context),
}));

export type Config = z.output<typeof configSchema>;

export class ConfigError extends Error {}

/** An empty variable counts as unset. The error names each invalid variable, never its value. */
export function parseConfig<Output>(schema: z.ZodType<Output>, environment: NodeJS.ProcessEnv) {
  const variables = Object.entries(environment).filter(([, value]) => value);
  const result = schema.safeParse(Object.fromEntries(variables));
  if (result.success) return result.data;

  const problems = result.error.issues.map(({ path, message }) => `${String(path[0])}: ${message}`);
  throw new ConfigError(`Invalid configuration. ${problems.join('; ')}`);
}
