import { z } from 'zod';

const list = z.string().transform((text) => text.split(',').map((item) => item.trim()));

const proxies = z.array(
  z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.enum(['loopback', 'uniquelocal'])], {
    error: 'must list addresses, CIDR ranges, "loopback" or "uniquelocal"',
  }),
);

const origins = z.array(
  z.string().regex(/^https?:\/\/[^/\s]+$/, 'must list origins such as https://app.example.com'),
);

const settingsSchema = z.object({
  PORT: z
    .string()
    .refine((text) => /^\d+$/.test(text) && Number(text) < 65536, 'must be from 0 to 65535')
    .transform(Number)
    .default(3000),
  HOST: z.string().default('127.0.0.1'),
  DATA_DIR: z.string().default('.data'),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must start with postgres://')
    .optional(),
  TOKEN_SECRET: z.string().min(16, 'must be at least 16 characters long').optional(),
  QUOTA_MB: z
    .string()
    .regex(/^[1-9]\d{0,6}$/, 'must be a whole number of megabytes')
    .transform(Number)
    .default(100),
  SMTP_URL: z
    .url({ protocol: /^smtps?$/, error: 'must start with smtp:// or smtps://' })
    .optional(),
  MAIL_FROM: z.string().optional(),
  SUPPORT_CONTACT: z.string().max(200, 'must be at most 200 characters long').optional(),
  RATE_LIMIT: z.stringbool({ error: 'must be 1 or 0' }).default(true),
  TRUST_PROXY: list.pipe(proxies).optional(),
  CORS_ORIGINS: list.pipe(origins).optional(),
  LOG_LEVEL: z
    .enum(['silent', 'error', 'warn', 'info'], 'must be silent, error, warn or info')
    .default('warn'),
});

export type Settings = z.infer<typeof settingsSchema>;
export type Environment = Record<string, string | undefined>;

/** An empty variable counts as unset. The error names each bad setting, never its value. */
export function readSettings(env: Environment): Settings {
  const given = Object.entries(env).filter(([, value]) => value);
  const { data, error } = settingsSchema.safeParse(Object.fromEntries(given));
  if (data) return data;
  throw new Error(
    error.issues.map(({ path, message }) => `${String(path[0])} ${message}.`).join('\n'),
  );
}
