import { systemClock } from '../clock.ts';
import { createContext, type ServerContext, type ServerSettings } from '../context.ts';
import { connectOrFail } from '../database/check-connection.ts';
import { migrateDatabase } from '../database/migrate.ts';
import { FEATURES } from '../feature-list.ts';
import type { Feature } from '../feature.ts';
import { createSmtpMailer } from '../integrations/smtp/smtp-mailer.ts';
import { createStripeFeature } from '../integrations/stripe/feature.ts';
import { createStripeClient, type StripeSettings } from '../integrations/stripe/settings.ts';
import { createStripeCardIssuer } from '../integrations/stripe/stripe-card-issuer.ts';
import { createLogger } from '../logger.ts';
import { createFileStorage, createPushSender, getSmtpUrl } from './adapters.ts';
import type { Configuration } from './configuration.ts';

function toServerSettings({ xero, ...configuration }: Configuration): ServerSettings {
  return {
    databaseUrl: configuration.DATABASE_URL,
    jwtSecret: configuration.JWT_SECRET,
    webUrl: configuration.PUBLIC_URL,
    corsOrigins: [],
    trustedProxies: configuration.TRUSTED_PROXIES,
    inboundEmailDomain: configuration.inboundEmail?.INBOUND_EMAIL_DOMAIN,
    ...(xero && {
      xero: {
        clientId: xero.XERO_CLIENT_ID,
        clientSecret: xero.XERO_CLIENT_SECRET,
        tokenEncryptionSecret: xero.XERO_TOKEN_ENCRYPTION_SECRET,
      },
    }),
  };
}

function toStripeSettings(configuration: Configuration): StripeSettings {
  return {
    secretKey: configuration.STRIPE_SECRET_KEY,
    authorizationWebhookSecret: configuration.STRIPE_AUTHORIZATION_WEBHOOK_SECRET,
    eventWebhookSecret: configuration.STRIPE_EVENT_WEBHOOK_SECRET,
    apiUrl: configuration.STRIPE_API_URL,
    pinKeyUrl: configuration.STRIPE_PIN_KEY_URL,
  };
}

/** Creates the real adapters and migrates the database. The API and the worker share it. */
export async function createRuntime(
  configuration: Configuration,
): Promise<{ context: ServerContext; features: Feature[] }> {
  await (await connectOrFail(configuration.DATABASE_URL)).end();

  const logger = createLogger(configuration.LOG_LEVEL);
  const stripeSettings = toStripeSettings(configuration);
  const stripe = createStripeClient(stripeSettings);
  const context = createContext({
    settings: toServerSettings(configuration),
    logger,
    clock: systemClock,
    cardIssuer: createStripeCardIssuer(stripe, stripeSettings),
    mailer: createSmtpMailer(getSmtpUrl(configuration), configuration.EMAIL_FROM),
    pushSender: await createPushSender(configuration, logger),
    fileStorage: await createFileStorage(configuration),
  });
  await migrateDatabase(context.database);
  return { context, features: [...FEATURES, createStripeFeature(stripe, stripeSettings)] };
}
