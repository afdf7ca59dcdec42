import { appVersion } from '@sikka/contract/appVersion';
import { SECOND } from '@sikka/contract/time';
import { join, resolve } from 'node:path';
import { z } from 'zod';

const required = z.string('is required');

/** npm runs a workspace's scripts inside it, but people mean paths from where they typed. */
export const fromShellFolder = (path: string) => resolve(process.env.INIT_CWD ?? '', path);

const folder = required.transform(fromShellFolder);

const storage = z.object({ DATA_DIR: folder, MODELS_DIR: folder.optional() }).transform(env => ({
  dataDir: env.DATA_DIR,
  modelsDir: env.MODELS_DIR ?? join(env.DATA_DIR, 'models'),
}));

// Express would read a hop count such as "1" as the address 0.0.0.1, and trust no proxy.
const proxyAddress = z.union(
  [z.enum(['loopback', 'linklocal', 'uniquelocal']), z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
  'must be an IP address, a CIDR range, loopback, linklocal or uniquelocal',
);
const commaSeparated = z.string().transform(list => list.split(',').map(entry => entry.trim()));
const proxyList = commaSeparated.pipe(z.array(proxyAddress));

const certFingerprint = z
  .string()
  .toUpperCase()
  .regex(/^[\dA-F]{2}(:[\dA-F]{2}){31}$/, 'must be 32 hexadecimal bytes separated by colons');
const appleTeamId = z.string().regex(/^[\dA-Z]{10}$/, 'must be 10 capital letters or digits');

const storeUrl = z.url({ protocol: /^https$/, error: 'must be an https address' });

const serving = z
  .object({
    PORT: z.coerce.number().int().min(0).max(65535).default(8080),
    HOST: z.string().default('127.0.0.1'),
    PUBLIC_URL: z.url({ protocol: /^https?$/, error: 'must be an http or https address' }),
    SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be an smtp or smtps address' }),
    MAIL_FROM: required.includes('@', 'must hold an e-mail address'),
    CONTACT_EMAIL: z.email().optional(),
    APP_SECRET: required.min(32, 'must have at least 32 characters'),
    ORIGINAL_APP_SECRET: z.string().optional(),
    TRUST_PROXY: proxyList.default(['loopback']),
    USER_STORAGE_MB: z.coerce.number().positive().default(10_240),
    // The largest video is on disk three times while it is processed.
    MIN_FREE_DISK_MB: z.coerce.number().nonnegative().default(300),
    RATE_LIMIT_FACTOR: z.coerce.number().positive().default(1),
    IDLE_TIMEOUT_SECONDS: z.coerce.number().positive().max(3600).default(120),
    MIN_APP_VERSION: appVersion.default('0.0.0'),
    APP_STORE_URL: storeUrl.optional(),
    PLAY_STORE_URL: storeUrl.optional(),
    ANDROID_CERT_SHA256: commaSeparated.pipe(z.array(certFingerprint)).optional(),
    APPLE_TEAM_ID: appleTeamId.optional(),
    LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  })
  .transform(env => ({
    port: env.PORT,
    host: env.HOST,
    publicUrl: env.PUBLIC_URL.replace(/\/$/, ''),
    smtpUrl: env.SMTP_URL,
    mailFrom: env.MAIL_FROM,
    contactEmail: env.CONTACT_EMAIL ?? env.MAIL_FROM.replace(/^.*<|>$/g, ''),
    secret: env.APP_SECRET,
    originalSecret: env.ORIGINAL_APP_SECRET ?? env.APP_SECRET,
    trustProxy: env.TRUST_PROXY,
    userStorageMb: env.USER_STORAGE_MB,
    minFreeDiskMb: env.MIN_FREE_DISK_MB,
    rateLimitFactor: env.RATE_LIMIT_FACTOR,
    idleTimeoutMs: env.IDLE_TIMEOUT_SECONDS * SECOND,
    minAppVersion: env.MIN_APP_VERSION,
    appStoreUrl: env.APP_STORE_URL,
    playStoreUrl: env.PLAY_STORE_URL,
    androidCertFingerprints: env.ANDROID_CERT_SHA256,
    appleTeamId: env.APPLE_TEAM_ID,
    logLevel: env.LOG_LEVEL,
  }));

export type StorageSettings = z.output<typeof storage>;
export type Settings = StorageSettings & z.output<typeof serving>;

type Environment = Record<string, string | undefined>;

function read<S extends z.ZodType>(schema: S, env: Environment) {
  const given = Object.fromEntries(Object.entries(env).filter(([, value]) => value));
  const result = schema.safeParse(given);
  if (result.success) return result.data;
  const lines = result.error.issues.map(issue => `  ${issue.path.join('.')}: ${issue.message}`);
  throw new Error(['These settings need fixing:', ...lines].join('\n'));
}

export const readSettings = (env: Environment): Settings => read(storage.and(serving), env);

/** All that the operator's commands need. */
export const readStorageSettings = (env: Environment) => read(storage, env);
