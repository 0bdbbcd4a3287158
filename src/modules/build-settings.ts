import Constants from 'expo-constants';
import { z } from 'zod/v3';

const INVALID_URL_MESSAGE = 'API_BASE_URL must be an https URL';

const buildSettingsSchema = z.object({
  apiBaseUrl: z
    .string({ message: INVALID_URL_MESSAGE })
    .url(INVALID_URL_MESSAGE)
    .startsWith('https://', INVALID_URL_MESSAGE)
    .transform((url) => url.replace(/\/+$/, '')),
  release: z.string(),
  sentryDsn: z.string().optional(),
  googleWebClientId: z.string().optional(),
  googleIosClientId: z.string().optional(),
});

export type BuildSettings = z.infer<typeof buildSettingsSchema>;

/** Reads the values that app.config.ts embedded at build time. Throws when one is invalid. */
export function readBuildSettings(): BuildSettings {
  return buildSettingsSchema.parse(Constants.expoConfig?.extra);
}
