import type { AccessTokenProvider } from '@corporate-card/core/client/access-tokens';
import { createApiClient, type ApiClient } from '@corporate-card/core/client/api-client';
import type { Services } from '../services/services';

/** Without `accessTokens`, the client can call only the routes that need no session. */
export function createAppApiClient(services: Services, accessTokens?: AccessTokenProvider): ApiClient {
  return createApiClient({
    baseUrl: services.configuration.apiUrl,
    transport: services.network.httpTransport,
    accessTokens,
  });
}
