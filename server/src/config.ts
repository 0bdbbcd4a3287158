import { z } from 'zod';

export const requiredString = z.string({ error: 'is required' });

export function splitList(list: string) {
  return list.split(',').map((item) => item.trim());
}

export const databaseConfigSchema = z.object({
  DATABASE_URL: requiredString.refine(
    (url) => URL.canParse(url) && /^mysql:\/\/[^/]+\/[^/?]+/.test(url),
    'must have the form mysql://user:password@host:port/database',
  ),
});

export const configSchema = databaseConfigSchema.extend({
  PORT: z.coerce.number().int().min(0).max(65535).default(4000),
  MEDIA_DIRECTORY: requiredString,
  TRUSTED_PROXIES: z.string().transform(splitList).default([]),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  OPERATOR_NAME: requiredString,
  OPERATOR_ADDRESS: requiredString,
  CONTACT_EMAIL: requiredString.pipe(z.email('must be an email address')),
});

export type Config = z.output<typeof configSchema>;

export class ConfigError extends Error {}

/** An empty variable counts as unset. The error names each invalid variable, never its value. */
export function parseConfig<Output>(schema: z.ZodType<Output>, environment: NodeJS.ProcessEnv) {
  const variables = Object.entries(environment).filter(([, value]) => value);
  const result = schema.safeParse(Object.fromEntries(variables));
  if (result.success) return result.data;

  const problems = result.error.issues.map(({ path, message }) => `${path.join('.')}: ${message}`);
  throw new ConfigError(`Invalid configuration. ${problems.join('; ')}`);
}
