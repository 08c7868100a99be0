import { z } from 'zod';

const API_URL_MESSAGE =
  "must be the sign-in server's HTTPS address, such as https://hanasa.example.com";
const RP_ID_MESSAGE = 'must be the passkey domain with no scheme, such as hanasa.example.com';

const environmentSchema = z.object({
  API_URL: z
    .url({ protocol: /^https$/, error: API_URL_MESSAGE })
    .transform((url) => url.replace(/\/+$/, '')),
  RP_ID: z.string(RP_ID_MESSAGE).regex(z.regexes.domain),
  SENTRY_DSN: z.url({ protocol: /^https$/, error: 'must be an HTTPS DSN, or empty' }).optional(),
  SENTRY_ORG: z.string().optional(),
  SENTRY_PROJECT: z.string().optional(),
});

type BuildSettings = z.infer<typeof environmentSchema>;

/** The settings that index.ts reads from `extra` in the app config. */
export interface RuntimeSettings {
  apiUrl: string;
  sentryDsn: string | undefined;
}

/** Validates the production settings. An empty variable counts as unset. */
export function parseBuildSettings(environment: Partial<Record<string, string>>): BuildSettings {
  const setVariables = Object.entries(environment).filter(([, value]) => value !== '');
  const result = environmentSchema.safeParse(Object.fromEntries(setVariables), {
    reportInput: true,
  });
  if (result.success) {
    return result.data;
  }
  const problems = result.error.issues.map(
    ({ path, message, input }) =>
      `  ${path.join('.')} ${message} (received ${JSON.stringify(input) ?? 'nothing'})`,
  );
  throw new Error(
    ['Invalid production settings. Copy .env.example to .env and edit it:', ...problems].join('\n'),
  );
}
