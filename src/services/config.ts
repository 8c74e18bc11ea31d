import { z } from 'zod';

const requiredTextSchema = z.string().trim().min(1);
const baseUrlSchema = z.url({ protocol: /^https$/ }).transform((url) => url.replace(/\/+$/, ''));
const googleClientIdSchema = z.string().endsWith('.apps.googleusercontent.com');

const configSchema = z.object({
  EXPO_PUBLIC_FIREBASE_API_KEY: requiredTextSchema,
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: requiredTextSchema,
  EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID: googleClientIdSchema,
  EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID: googleClientIdSchema,
  EXPO_PUBLIC_FUNCTIONS_BASE_URL: baseUrlSchema,
  EXPO_PUBLIC_CATALOGUE_BASE_URL: baseUrlSchema,
  EXPO_PUBLIC_AI_PROVIDER_NAME: requiredTextSchema,
});

export type Config = z.infer<typeof configSchema>;

/** Throws an error that names every missing or invalid variable. */
export function parseConfig(variables: Record<keyof Config, string | undefined>): Config {
  const result = configSchema.safeParse(variables);
  if (result.success) return result.data;
  throw new Error(`Invalid configuration; see .env.example.\n${z.prettifyError(result.error)}`);
}

/** Expo inlines a variable only where the source spells out `process.env.NAME`. */
export function readConfig(): Config {
  return parseConfig({
    EXPO_PUBLIC_FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID: process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
    EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID: process.env.EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID,
    EXPO_PUBLIC_FUNCTIONS_BASE_URL: process.env.EXPO_PUBLIC_FUNCTIONS_BASE_URL,
    EXPO_PUBLIC_CATALOGUE_BASE_URL: process.env.EXPO_PUBLIC_CATALOGUE_BASE_URL,
    EXPO_PUBLIC_AI_PROVIDER_NAME: process.env.EXPO_PUBLIC_AI_PROVIDER_NAME,
  });
}
