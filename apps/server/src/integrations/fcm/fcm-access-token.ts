import { JWT } from 'google-auth-library';

const SCOPE = 'https://www.googleapis.com/auth/firebase.messaging';

/** Takes explicit credentials, because default credential discovery contacts the cloud metadata service. */
export function createFcmAccessTokenProvider(serviceAccount: {
  clientEmail: string;
  privateKey: string;
}): () => Promise<string> {
  const client = new JWT({
    email: serviceAccount.clientEmail,
    key: serviceAccount.privateKey,
    scopes: SCOPE,
  });
  return async () => {
    const { token } = await client.getAccessToken();
    if (!token) throw new Error(`Google returned no access token for ${serviceAccount.clientEmail}`);
    return token;
  };
}
