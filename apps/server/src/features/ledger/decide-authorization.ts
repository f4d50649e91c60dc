import type { Category } from '@corporate-card/core/categories';
import type { CardStatus } from '@corporate-card/core/schemas/cards';
import type { DeclineReason } from '@corporate-card/core/schemas/transactions';

export interface SpendingState {
  cardStatus: CardStatus;
  isHolderActive: boolean;
  /** The limit minus the spend of the authorization's month. Negative when the card is over its limit. */
  remainingLimitMinor: number;
  maxTransactionMinor: number | null;
  allowedCategories: Category[] | null;
  availableCreditMinor: number;
}

export interface RequestedSpend {
  amountMinor: number;
  /** For an increment, the amount that this authorization has already been granted. */
  authorizedMinor: number;
  category: Category;
}

/** Returns the decline reason, or null to approve. */
export function decideAuthorization(state: SpendingState, request: RequestedSpend): DeclineReason | null {
  if (state.cardStatus !== 'active' || !state.isHolderActive) return 'locked';

  const isCardCheck = request.amountMinor === 0;
  if (isCardCheck) return null;

  if (request.amountMinor > state.remainingLimitMinor) return 'limit';
  if (request.authorizedMinor + request.amountMinor > (state.maxTransactionMinor ?? Infinity)) {
    return 'transaction_limit';
  }
  if (state.allowedCategories && !state.allowedCategories.includes(request.category)) return 'category';
  if (request.amountMinor > state.availableCreditMinor) return 'credit';
  return null;
}
