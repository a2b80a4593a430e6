import { isIP } from 'node:net';
import { homedir } from 'node:os';
import { join, resolve } from 'node:path';
import * as z from 'zod';

const isAddressOrRange = (text) => {
  const [, address, bits] = /^([^/]+)(?:\/([1-9]\d*))?$/.exec(text) ?? [];
  const version = isIP(address ?? '');
  return version !== 0 && Number(bits ?? 1) <= (version === 4 ? 32 : 128);
};

const PORT = 'must be a whole number from 0 to 65535';

const environment = z.object({
  PORT: z
    .string()
    .regex(/^\d+$/, PORT)
    .transform(Number)
    .pipe(z.number().max(65535, PORT))
    .default(3000),
  HOST: z.string().default('127.0.0.1'),
  DATA_DIR: z.string().optional(),
  XDG_DATA_HOME: z.string().default(() => join(homedir(), '.local', 'share')),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must start with postgres://, or be unset for SQLite')
    .optional(),
  PUBLIC_URL: z
    .url({ protocol: /^https?$/, error: 'must be an address such as https://clean.example.com' })
    .transform((url) => url.replace(/\/+$/, ''))
    .optional(),
  // Unset, X-Forwarded-For is ignored: otherwise anyone could pick their own address.
  TRUST_PROXY: z
    .string()
    .transform((list) => list.split(',').map((entry) => entry.trim()))
    .refine(
      (list) => list.every(isAddressOrRange),
      "must list your proxy's addresses or ranges, such as 127.0.0.1,10.0.0.0/8",
    )
    .optional(),
  SIGN_UP: z.enum(['open', 'invited'], 'must be open or invited').default('open'),
  SENTRY_DSN: z
    .url({ protocol: /^https?$/, error: "must be your Sentry project's DSN" })
    .optional(),
  LOG_LEVEL: z
    .enum(['silent', 'error', 'warn', 'info'], 'must be silent, error, warn or info')
    .default('warn'),
});

export const readSettings = (env) => {
  const given = Object.entries(env).filter(([, value]) => value);
  const { data, error } = environment.safeParse(Object.fromEntries(given));
  if (error) throw new Error(`${error.issues[0].path[0]} ${error.issues[0].message}.`);
  return {
    port: data.PORT,
    host: data.HOST,
    dataDir: resolve(data.DATA_DIR ?? join(data.XDG_DATA_HOME, 'rental-checklist')),
    databaseUrl: data.DATABASE_URL,
    publicUrl: data.PUBLIC_URL,
    trustProxy: data.TRUST_PROXY,
    signUp: data.SIGN_UP,
    sentryDsn: data.SENTRY_DSN,
    logLevel: data.LOG_LEVEL,
  };
};
