import type { JWT } from '@fastify/jwt';
import { DomainError } from '../../errors.ts';
import type { Actor } from './actor.ts';

interface AccessTokenClaims {
  sub: string;
  role: string;
  sid: string;
  exp: number;
}

export function signAccessToken(
  jwt: JWT,
  { userId, role, sessionId }: Pick<Actor, 'userId' | 'role' | 'sessionId'>,
  expiresAt: Date,
): string {
  const exp = Math.floor(expiresAt.getTime() / 1000);
  return jwt.sign({ sub: userId, role, sid: sessionId, exp } satisfies AccessTokenClaims);
}

/** Returns the session id. The role claim is for clients; the server reads the role from the database. */
export function verifyAccessToken(jwt: JWT, accessToken: string, now: Date): string {
  let claims: AccessTokenClaims;
  try {
    claims = jwt.verify<AccessTokenClaims>(accessToken);
  } catch (cause) {
    throw new DomainError('unauthenticated', 'The access token is invalid', { cause });
  }
  if (claims.exp * 1000 <= now.getTime())
    throw new DomainError('unauthenticated', 'The access token has expired');
  return claims.sid;
}
