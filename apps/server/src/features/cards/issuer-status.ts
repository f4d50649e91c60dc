import type { IssuerStatus } from '@corporate-card/core/schemas/cards';
import type { ServerContext } from '../../context.ts';
import { callIssuer } from './call-issuer.ts';

export async function getIssuerStatus({ cardIssuer }: ServerContext): Promise<IssuerStatus> {
  try {
    await callIssuer(cardIssuer.checkAvailability());
    return { isAvailable: true };
  } catch {
    return { isAvailable: false };
  }
}
