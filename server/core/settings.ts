import { WebUrl } from '@kayoeru/contract/input';
import { z } from 'zod';

const commaList = z
  .string()
  .default('')
  .transform((list) =>
    list
      .split(',')
      .map((item) => item.trim())
      .filter(Boolean),
  );

export const DatabaseSettings = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'must begin with postgres://'),
});

export const CrawlSettings = z.object({
  CRAWL: z.enum(['on', 'off']).default('on'),
  CRAWL_ALLOW_HOSTS: commaList,
});

const ProxyAddress = z.union(
  [z.enum(['loopback', 'linklocal', 'uniquelocal']), z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
  'must be an address, a range, "loopback" or "uniquelocal"',
);

/** What an assembled server reads. */
export const ServerSettings = CrawlSettings.extend({
  PUBLIC_URL: WebUrl.transform((url) => new URL(url))
    .refine((url) => /^\/+$/.test(url.href.slice(url.origin.length)), 'must have nothing after the host and port')
    .transform((url) => url.origin),
  GOOGLE_CLIENT_IDS: commaList,
  APPLE_TEAM_ID: z.string().optional(),
  ANDROID_CERT_FINGERPRINTS: commaList,
  REQUESTS_PER_MINUTE: z.coerce.number().int().positive().default(600),
  TRUST_PROXY: commaList.pipe(z.array(ProxyAddress)).prefault('loopback'),
});
export type ServerSettings = z.infer<typeof ServerSettings>;

export const ListenSettings = z.object({
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(4700),
});

export const PushSettings = z.object({ PUSH_GATEWAY: z.string().default('relay') });

export const ServeSettings = ServerSettings.extend({
  ...DatabaseSettings.shape,
  ...ListenSettings.shape,
  ...PushSettings.shape,
  SMTP_URL: z.string().pipe(z.url({ protocol: /^smtps?$/, error: 'must be like smtp://user:password@host:587' })),
  MAIL_FROM: z.string().includes('@', 'must hold an e-mail address'),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
});

/** Checks the environment, and names every setting that is wrong. An empty one counts as not set. */
export function readSettings<Schema extends z.ZodType>(
  schema: Schema,
  environment: Record<string, string | undefined> = process.env,
): z.infer<Schema> {
  const given = Object.fromEntries(Object.entries(environment).filter(([, value]) => value !== ''));
  const result = schema.safeParse(given, { error: (issue) => (issue.input === undefined ? 'is not set' : undefined) });
  if (result.success) return result.data;
  throw new Error(result.error.issues.map((issue) => `${issue.path.join('.')}: ${issue.message}`).join('\n'));
}
