import { z } from 'zod';
import { StartupError } from '../errors.ts';
import { parseEnvironment } from '../parse-environment.ts';

const MIN_SECRET_LENGTH = 32;

const portSchema = z.coerce.number().int().min(0).max(65_535);
const secretSchema = z.string().min(MIN_SECRET_LENGTH);
// Secret stores often keep a PEM key on one line.
const pemSchema = z.string().overwrite((text) => text.replaceAll('\\n', '\n'));
const privateKeySchema = pemSchema.includes('PRIVATE KEY-----', 'Expected a PEM private key');

export function isLoopbackUrl(url: string): boolean {
  return ['localhost', '127.0.0.1', '[::1]'].includes(new URL(url).hostname);
}

const secureUrlSchema = z
  .url({ protocol: /^https?$/, abort: true })
  .refine((url) => url.startsWith('https:') || isLoopbackUrl(url), 'Expected an https URL');

const proxyListSchema = z
  .string()
  .transform((text) => (text === 'none' ? [] : text.split(',').map((address) => address.trim())))
  .pipe(
    z.array(
      z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], 'Expected none, or addresses and CIDR ranges'),
    ),
  );

const environmentSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }),
  JWT_SECRET: secretSchema,
  PUBLIC_URL: secureUrlSchema.transform((url) => new URL(url).origin),
  TRUSTED_PROXIES: proxyListSchema,
  HOST: z.string().default('127.0.0.1'),
  PORT: portSchema.default(4000),
  MONITORING_PORT: portSchema.optional(),
  SHUTDOWN_DELAY_SECONDS: z.coerce.number().min(0).max(15).default(5),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error']).default('info'),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  EMAIL_FROM: z.string().includes('@'),
  STORAGE_DIRECTORY: z.string().optional(),
  WEB_DIRECTORY: z.string().optional(),
  STRIPE_SECRET_KEY: z.string().regex(/^[sr]k_/, 'Expected a secret or restricted key'),
  STRIPE_AUTHORIZATION_WEBHOOK_SECRET: z.string().startsWith('whsec_'),
  STRIPE_EVENT_WEBHOOK_SECRET: z.string().startsWith('whsec_'),
  STRIPE_API_URL: secureUrlSchema.default('https://api.stripe.com'),
  STRIPE_PIN_KEY_URL: secureUrlSchema.default('https://issuing-key.stripe.com/v1/keys'),
});

const s3Schema = z.object({
  S3_ENDPOINT: z.url(),
  S3_REGION: z.string(),
  S3_BUCKET: z.string(),
  S3_ACCESS_KEY_ID: z.string(),
  S3_SECRET_ACCESS_KEY: z.string(),
  S3_FORCE_PATH_STYLE: z.stringbool().default(false),
});

const apnsSchema = z.object({
  APNS_BUNDLE_ID: z.string(),
  APNS_TEAM_ID: z.string(),
  APNS_KEY_ID: z.string(),
  APNS_PRIVATE_KEY: privateKeySchema,
});

const fcmSchema = z.object({
  FCM_PROJECT_ID: z.string(),
  FCM_CLIENT_EMAIL: z.email(),
  FCM_PRIVATE_KEY: privateKeySchema,
});

const xeroSchema = z.object({
  XERO_CLIENT_ID: z.string(),
  XERO_CLIENT_SECRET: z.string(),
  XERO_TOKEN_ENCRYPTION_SECRET: secretSchema,
});

const inboundEmailSchema = z.object({
  INBOUND_EMAIL_DOMAIN: z.hostname().toLowerCase(),
  INBOUND_EMAIL_PORT: portSchema.default(2525),
  INBOUND_EMAIL_CERTIFICATE: pemSchema.includes('CERTIFICATE-----', 'Expected a PEM certificate chain'),
  INBOUND_EMAIL_PRIVATE_KEY: privateKeySchema,
});

/** Returns null if no variable of the group is set. Setting one requires the others. */
function parseOptionalGroup<Shape extends z.ZodRawShape>(
  schema: z.ZodObject<Shape>,
  variables: NodeJS.ProcessEnv,
) {
  const isConfigured = Object.keys(schema.shape).some((name) => variables[name]);
  return isConfigured ? parseEnvironment(schema, variables) : null;
}

function parseStorage(directory: string | undefined, variables: NodeJS.ProcessEnv) {
  const s3 = parseOptionalGroup(s3Schema, variables);
  if (s3 && !directory) return { type: 's3', ...s3 } as const;
  if (directory && !s3) return { type: 'directory', directory } as const;
  throw new StartupError('Invalid configuration. Set either STORAGE_DIRECTORY or the S3_* variables.');
}

export function readConfiguration(variables = process.env) {
  const environment = parseEnvironment(environmentSchema, variables);
  return {
    ...environment,
    storage: parseStorage(environment.STORAGE_DIRECTORY, variables),
    apns: parseOptionalGroup(apnsSchema, variables),
    fcm: parseOptionalGroup(fcmSchema, variables),
    xero: parseOptionalGroup(xeroSchema, variables),
    inboundEmail: parseOptionalGroup(inboundEmailSchema, variables),
  };
}

export type Configuration = ReturnType<typeof readConfiguration>;
