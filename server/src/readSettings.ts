import { z } from 'zod';

const MAKE_A_SECRET = 'Make one with `openssl rand -base64 32`.';
const LOOPBACK = ['localhost', '127.0.0.1', '[::1]'];

const url = (protocol: RegExp, example: string): z.ZodType<string> =>
  z
    .string(`is missing. Example: ${example}`)
    .refine((value) => protocol.test(URL.parse(value)?.protocol ?? ''), `must be like ${example}`);

/** The address alone, from `Name <address>` too. */
const addressIn = (sender: string): string => /<(.+)>\s*$/.exec(sender)?.[1] ?? sender;

const sender = z
  .string('is missing. Example: forum@example.com')
  .refine((value) => /^[^\s@]+@[^\s@]+$/.test(addressIn(value)), 'must be an email address');

const count = (max: number): z.ZodType<number> => {
  const error = `must be a whole number up to ${max}`;
  return z.coerce.number(error).int(error).min(0, error).max(max, error);
};

const settingsSchema = z
  .object({
    PORT: count(65_535).default(3000),
    HOST: z.string().optional(),
    PUBLIC_URL: url(/^https?:$/, 'https://checkride.example.com'),
    DATABASE_URL: z
      .string('is missing. Example: postgres://user:password@host:5432/checkride')
      .regex(/^postgres(ql)?:\/\//, 'must start with postgres://'),
    AUTH_SECRET: z
      .string(`is missing. ${MAKE_A_SECRET}`)
      .refine(
        (secret) => secret.length >= 32 && new Set(secret).size >= 10,
        `is weak: it needs 32 or more random characters. ${MAKE_A_SECRET}`,
      ),
    SMTP_URL: url(/^smtps?:$/, 'smtps://user:password@smtp.example.com:465'),
    MAIL_FROM: sender,
    CONTACT_EMAIL: sender.optional(),
    WEATHER_SOURCE_URL: url(/^https?:$/, 'https://aviationweather.gov/data/cache/').optional(),
    TRUST_PROXY: z.string().optional(),
    SIGN_INS_PER_IP: count(1_000_000).default(100),
    LOG_LEVEL: z.enum(['error', 'warn', 'info'], 'must be error, warn or info').default('info'),
  })
  .transform((env) => ({
    port: env.PORT,
    host:
      env.HOST ?? (LOOPBACK.includes(new URL(env.PUBLIC_URL).hostname) ? '127.0.0.1' : '0.0.0.0'),
    publicUrl: env.PUBLIC_URL,
    databaseUrl: env.DATABASE_URL,
    authSecret: env.AUTH_SECRET,
    smtpUrl: env.SMTP_URL,
    mailFrom: env.MAIL_FROM,
    contactEmail: addressIn(env.CONTACT_EMAIL ?? env.MAIL_FROM),
    weatherSourceUrl: env.WEATHER_SOURCE_URL,
    trustProxy: env.TRUST_PROXY,
    signInsPerIp: env.SIGN_INS_PER_IP,
    log: { level: env.LOG_LEVEL },
  }));

export type Settings = z.infer<typeof settingsSchema>;

/** Throws one error that names every missing or bad setting, and quotes none of their values. */
export function readSettings(env: Record<string, string | undefined>): Settings {
  const given = Object.fromEntries(Object.entries(env).filter(([, value]) => value !== ''));
  const { data, error } = settingsSchema.safeParse(given);
  if (data) return data;
  throw new Error(error.issues.map(({ path, message }) => `${path.join()} ${message}`).join('\n'));
}
