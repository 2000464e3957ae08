import { z } from 'zod';

const httpsUrl = z.string().regex(/^https:\/\/\S+$/, 'Expected an https:// URL');
const googleClientId = z.string().endsWith('.apps.googleusercontent.com');

const buildConfigSchema = z.object({
  API_URL: httpsUrl,
  PRIVACY_URL: httpsUrl,
  TERMS_URL: httpsUrl,
  BUILD_NUMBER: z.string().regex(/^[1-9]\d*$/, 'Expected a positive integer'),
  GOOGLE_WEB_CLIENT_ID: googleClientId,
  GOOGLE_IOS_CLIENT_ID: googleClientId,
  GOOGLE_IOS_URL_SCHEME: z.string().startsWith('com.googleusercontent.apps.'),
  APPLE_SERVICES_ID: z.string().min(1),
  APPLE_REDIRECT_URL: httpsUrl,
});

/** The values of `apps/mobile/.env` that a release build requires. */
export type BuildConfig = z.infer<typeof buildConfigSchema>;

/** Throws an error that names each missing or invalid key of `values`. */
export function parseBuildConfig(values: unknown): BuildConfig {
  const result = buildConfigSchema.safeParse(values);
  if (!result.success) {
    throw new Error(`Invalid build configuration:\n${z.prettifyError(result.error)}`);
  }
  return result.data;
}
