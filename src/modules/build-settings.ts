import Constants from 'expo-constants';
import { z } from 'zod';

const buildSettingsSchema = z.object({
  apiBaseUrl: z
    .url({ protocol: /^https$/, error: 'API_BASE_URL must be an https URL' })
    .transform((url) => url.replace(/\/+$/, '')),
  release: z.string(),
  sentryDsn: z.string().optional(),
  googleWebClientId: z.string().optional(),
  googleIosClientId: z.string().optional(),
});

export type BuildSettings = z.infer<typeof buildSettingsSchema>;

/** Reads the values that app.config.ts embedded at build time. Throws when one is invalid. */
export function readBuildSettings(): BuildSettings {
  const result = buildSettingsSchema.safeParse(Constants.expoConfig?.extra);
  if (!result.success) {
    throw new Error(`Invalid build settings:\n${z.prettifyError(result.error)}`);
  }
  return result.data;
}
