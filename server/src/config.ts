import { z } from 'zod';

const DOMAIN_PATTERN = /^(localhost|([a-z\d-]+\.)+[a-z][a-z\d-]+)$/;
const IOS_APP_ID_PATTERN = /^[A-Z\d]{10}(\.[A-Za-z\d-]+)+$/;
const ANDROID_PACKAGE_PATTERN = /^[a-z]\w*(\.[a-z]\w*)+$/i;
const FINGERPRINT_PATTERN = /^[\dA-F]{2}(:[\dA-F]{2}){31}$/;

/** Loopback and private ranges: a reverse proxy connects from one, and no internet client can. */
const PRIVATE_NETWORKS = [
  '127.0.0.0/8',
  '10.0.0.0/8',
  '172.16.0.0/12',
  '192.168.0.0/16',
  '::1',
  'fc00::/7',
];

/** Returns a schema for a comma-separated list. message describes the whole list. */
function createListSchema(itemSchema: z.ZodType<string, string>, message: string) {
  return z
    .string(message)
    .transform((list) => list.split(',').map((item) => item.trim()))
    .refine((items) => items.every((item) => itemSchema.safeParse(item).success), message);
}

const positiveIntegerSchema = z.coerce.number('expected a positive integer').int().min(1);

const environmentSchema = z.object({
  DATABASE_URL: z.string('expected a postgres:// URL').regex(/^postgres(ql)?:\/\//),
  RP_ID: z.string('expected a lower-case domain with no scheme or port').regex(DOMAIN_PATTERN),
  IOS_APP_ID: z.string('expected <team id>.<bundle identifier>').regex(IOS_APP_ID_PATTERN),
  ANDROID_PACKAGE_NAME: z.string('expected an application id').regex(ANDROID_PACKAGE_PATTERN),
  ANDROID_CERTIFICATE_FINGERPRINTS: createListSchema(
    z.string().regex(FINGERPRINT_PATTERN),
    'expected comma-separated SHA-256 fingerprints, each 32 upper-case hex bytes joined by colons',
  ),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce
    .number('expected an integer from 0 to 65535')
    .int()
    .min(0)
    .max(65535)
    .default(3000),
  TRUSTED_PROXIES: createListSchema(
    z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]),
    'expected comma-separated IP addresses or CIDR ranges',
  ).default(PRIVATE_NETWORKS),
  RATE_LIMIT_PER_MINUTE: positiveIntegerSchema.default(120),
  REQUEST_TIMEOUT_MS: positiveIntegerSchema.default(15_000),
  // Short enough that the app receives a 503 before its own 15 s timeout.
  STATEMENT_TIMEOUT_MS: positiveIntegerSchema.default(4000),
  LOG_LEVEL: z
    .enum(['info', 'warn', 'error', 'silent'], 'expected info, warn, error or silent')
    .default('info'),
});

export type Config = z.infer<typeof environmentSchema>;

/**
 * Throws an error that names every missing or invalid variable. It quotes no value, because
 * DATABASE_URL can hold a password. An empty variable counts as unset.
 */
export function parseConfig(environment: Record<string, string | undefined>): Config {
  const variables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const result = environmentSchema.safeParse(variables);
  if (result.success) {
    return result.data;
  }
  const lines = result.error.issues.map(({ path, message }) => {
    const name = String(path[0]);
    return `  ${name} is ${name in variables ? 'invalid' : 'missing'}: ${message}`;
  });
  throw new Error(['Invalid environment (see server/.env.example):', ...lines].join('\n'));
}
