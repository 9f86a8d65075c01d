import { existsSync } from 'node:fs';
import { resolve } from 'node:path';
import { z } from 'zod';

export type StorageSettings =
  | { kind: 'disk'; directory: string }
  | {
      kind: 's3';
      bucket: string;
      region: string;
      endpoint?: string;
      accessKeyId: string;
      secretAccessKey: string;
    };

/** What the server itself needs. It is a class so that Nest can inject it. */
export abstract class Settings {
  abstract readonly databaseUrl: string;
  abstract readonly databasePoolSize: number;
  abstract readonly appSecret: string;
  abstract readonly storage: StorageSettings;
  abstract readonly contactEmail: string;
  /** The folder of the web build, when this server serves it. */
  abstract readonly webDirectory: string | null;
  /** Other origins whose pages may call the API. */
  abstract readonly webOrigins: (string | RegExp)[];
  /** The proxies whose `X-Forwarded-For` is believed. */
  abstract readonly trustedProxies: string[];
}

/** Adds what the entry point needs to listen and to build the real adapters. */
export interface ProductionSettings extends Settings {
  host: string;
  port: number;
  smtp: { url: string; from: string };
  smsGateway: { url: string; token: string } | null;
  sentryDsn?: string;
  expoAccessToken?: string;
}

export class SettingsError extends Error {}

type Environment = Record<string, string | undefined>;

const BUILT_WEB_DIRECTORY = resolve(import.meta.dirname, '../../../frontend/dist');
const ADDRESS_IN_HEADER = /[^\s<>"]+@[^\s<>"]+/;

function address(protocol: RegExp, example: string): z.ZodURL {
  return z.url({
    protocol,
    error: (issue) => (issue.input === undefined ? undefined : `must be an address such as ${example}`),
  });
}

function holdsWebBuild(directory: string): boolean {
  return existsSync(resolve(directory, 'index.html'));
}

export function isLoopback(url: string): boolean {
  return /^(localhost|127(\.\d+){3}|\[::1\])$/i.test(new URL(url).hostname);
}

const commaList = z.string().transform((list) => list.split(',').map((item) => item.trim()));

const databaseSchema = z.object({
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must be an address such as postgres://user:password@host/chageun'),
});

const serverSchema = databaseSchema.extend({
  DATABASE_POOL_SIZE: z.coerce.number().int().min(2).default(10),
  APP_SECRET: z.string().min(32, 'must be 32 characters or more'),
  SMTP_URL: address(/^smtps?$/, 'smtps://user:password@host'),
  MAIL_FROM: z.string().regex(ADDRESS_IN_HEADER, 'must hold an e-mail address'),
  CONTACT_EMAIL: z.email().optional(),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  SENTRY_DSN: z.url().optional(),
  EXPO_ACCESS_TOKEN: z.string().optional(),
  WEB_DIR: z.string().refine(holdsWebBuild, 'must be a folder that holds index.html').optional(),
  WEB_ORIGIN: commaList
    .pipe(z.array(address(/^https?$/, 'https://staff.example.com').transform((url) => new URL(url).origin)))
    .default([]),
  TRUST_PROXY: z
    .union(
      [
        // Trusting every hop would let callers choose their own address, so "true" means private networks.
        z.stringbool().transform((isBehindProxy) => (isBehindProxy ? ['loopback', 'uniquelocal'] : [])),
        commaList.pipe(z.array(z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.literal('loopback')]))),
      ],
      'must be true, or the addresses of your proxies',
    )
    .default([]),
});

const diskSchema = z
  .object({ STORAGE_DIR: z.string('is not set, and neither is the S3_* group') })
  .transform((set): StorageSettings => ({ kind: 'disk', directory: resolve(set.STORAGE_DIR) }));

const s3Schema = z
  .object({
    STORAGE_DIR: z.never('cannot be set together with the S3_* group').optional(),
    S3_BUCKET: z.string(),
    S3_REGION: z.string(),
    S3_ENDPOINT: z.url().optional(),
    S3_ACCESS_KEY_ID: z.string(),
    S3_SECRET_ACCESS_KEY: z.string(),
  })
  .transform((set): StorageSettings => ({
    kind: 's3',
    bucket: set.S3_BUCKET,
    region: set.S3_REGION,
    endpoint: set.S3_ENDPOINT,
    accessKeyId: set.S3_ACCESS_KEY_ID,
    secretAccessKey: set.S3_SECRET_ACCESS_KEY,
  }));

const smsGatewaySchema = z
  .object({
    SMS_GATEWAY_URL: address(/^https?$/, 'https://sms.example.com/send').pipe(
      z.string().refine((url) => url.startsWith('https:') || isLoopback(url), 'must use https'),
    ),
    SMS_GATEWAY_TOKEN: z.string(),
  })
  .transform((set) => ({ url: set.SMS_GATEWAY_URL, token: set.SMS_GATEWAY_TOKEN }));

/** An empty variable, as a compose file or a shell leaves it, counts as unset. */
function variablesSetIn(environment: Environment): Environment {
  return Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
}

function parseOrExplain<Parsed>(schema: z.ZodType<Parsed>, groups: Record<string, Environment>): Parsed {
  const result = schema.safeParse(groups, {
    error: (issue) => (issue.input === undefined ? 'is not set' : undefined),
  });
  if (result.success) return result.data;
  const lines = result.error.issues.map(({ path, message }) => `  ${String(path[1])}: ${message}`);
  throw new SettingsError(['Check these settings (see docs/operating.md):', ...lines].join('\n'));
}

/** For the operator's commands, which need nothing else. */
export function readDatabaseUrl(environment: Environment): string {
  const groups = { database: variablesSetIn(environment) };
  return parseOrExplain(z.object({ database: databaseSchema }), groups).database.DATABASE_URL;
}

/** Throws a `SettingsError` that names every missing or wrong variable at once. */
export function readSettings(environment: Environment): ProductionSettings {
  const set = variablesSetIn(environment);
  const { server, storage, smsGateway } = parseOrExplain(
    z.object({
      server: serverSchema,
      storage: set.S3_BUCKET ? s3Schema : diskSchema,
      smsGateway: smsGatewaySchema.optional(),
    }),
    { server: set, storage: set, ...((set.SMS_GATEWAY_URL ?? set.SMS_GATEWAY_TOKEN) && { smsGateway: set }) },
  );
  const webDirectory = resolve(server.WEB_DIR ?? BUILT_WEB_DIRECTORY);
  return {
    databaseUrl: server.DATABASE_URL,
    databasePoolSize: server.DATABASE_POOL_SIZE,
    appSecret: server.APP_SECRET,
    storage,
    contactEmail: server.CONTACT_EMAIL ?? String(ADDRESS_IN_HEADER.exec(server.MAIL_FROM)),
    webDirectory: holdsWebBuild(webDirectory) ? webDirectory : null,
    webOrigins: server.WEB_ORIGIN,
    trustedProxies: server.TRUST_PROXY,
    host: server.HOST,
    port: server.PORT,
    smtp: { url: server.SMTP_URL, from: server.MAIL_FROM },
    smsGateway: smsGateway ?? null,
    sentryDsn: server.SENTRY_DSN,
    expoAccessToken: server.EXPO_ACCESS_TOKEN,
  };
}
