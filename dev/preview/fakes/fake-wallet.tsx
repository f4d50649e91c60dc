import type {
  WalletButtonProps,
  WalletEligibility,
  WalletService,
} from '@corporate-card/mobile/src/services/wallet';
import { Button } from '@corporate-card/mobile/src/ui/Button';

interface FakeWallet extends WalletService {
  hasSupport: boolean;
  status: WalletEligibility['status'];
  /** How the system's flow ends. */
  result: Parameters<WalletButtonProps['onComplete']>[0];
}

export function createFakeWallet(platform: 'ios' | 'android'): FakeWallet {
  function AddButton({ accessibilityLabel, onComplete }: WalletButtonProps) {
    return <Button label={accessibilityLabel} onPress={() => onComplete(wallet.result)} />;
  }

  const wallet: FakeWallet = {
    hasSupport: true,
    status: 'available',
    result: 'added',
    provisioningRequest: { wallet: platform === 'ios' ? 'apple_pay' : 'google_pay', sdkApiVersion: 'fake' },
    isSupported: () => Promise.resolve(wallet.hasSupport),
    getEligibility: () => Promise.resolve({ status: wallet.status }),
    AddButton,
  };
  return wallet;
}
