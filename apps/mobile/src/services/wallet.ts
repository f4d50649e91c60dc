import type { Card, WalletProvisioning, WalletRequest } from '@corporate-card/core/schemas/cards';
import type { ComponentType } from 'react';

export interface WalletEligibility {
  status: 'available' | 'already_added' | 'nfc_unavailable' | 'app_not_approved';
  /** Google Wallet's token of a card that is added but not verified yet. The button resumes from it. */
  pendingToken?: object;
}

export interface WalletCard {
  card: Card;
  provisioning: Extract<WalletProvisioning, { status: 'available' }>;
}

export interface WalletButtonProps extends WalletCard {
  pendingToken: WalletEligibility['pendingToken'];
  /** The card's name in the wallet. */
  description: string;
  accessibilityLabel: string;
  onComplete: (result: 'added' | 'cancelled' | 'failed') => void;
}

export interface WalletService {
  /** The body of the provisioning request for this device's wallet. */
  provisioningRequest: WalletRequest;
  /** Whether this build and this phone can add any card. */
  isSupported: () => Promise<boolean>;
  getEligibility: (walletCard: WalletCard) => Promise<WalletEligibility>;
  /** The platform's own button. Pressing it opens the system's flow that adds the card. */
  AddButton: ComponentType<WalletButtonProps>;
}
