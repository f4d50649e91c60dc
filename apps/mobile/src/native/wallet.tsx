import type { Locale } from '@corporate-card/core/locales';
import {
  AddToWalletButton,
  canAddCardToWallet,
  CanAddCardToWalletStatus,
  Constants as StripeConstants,
  GooglePayCardTokenStatus,
  type GooglePayCardToken,
} from '@stripe/stripe-react-native';
import ExpoConstants from 'expo-constants';
import { Platform } from 'react-native';
import { useLocale } from '../i18n/use-locale';
import type { WalletButtonProps, WalletCard, WalletEligibility, WalletService } from '../services/wallet';
import { BUTTON_HEIGHT, useTheme } from '../ui/theme';

/** Written by app.config.ts and plugins/google-wallet.js. */
interface WalletBuildSettings {
  hasAppleWalletEntitlement?: boolean;
  googleWalletButtons?: Record<Locale, { resourceName: string; aspectRatio: number }>;
}

const buildSettings: WalletBuildSettings = ExpoConstants.expoConfig?.extra ?? {};
// iOS reports the first code, and Android the second.
const CANCELLATION_CODES: string[] = ['Canceled', 'USER_CANCELED'];

async function isSupported(): Promise<boolean> {
  if (Platform.OS === 'android') return buildSettings.googleWalletButtons !== undefined;
  if (!buildSettings.hasAppleWalletEntitlement) return false;
  // iOS checks the device before it reads the card's fields.
  const { details } = await canAddCardToWallet({
    primaryAccountIdentifier: null,
    cardBrand: '',
    cardLastFour: '',
  });
  return details?.status !== CanAddCardToWalletStatus.UNSUPPORTED_DEVICE;
}

async function getEligibility({ card, provisioning }: WalletCard): Promise<WalletEligibility> {
  const { canAddCard, details, error } = await canAddCardToWallet({
    primaryAccountIdentifier: provisioning.primaryAccountIdentifier,
    cardBrand: provisioning.cardBrand,
    cardLastFour: card.last4,
  });
  if (error) throw new Error(`canAddCardToWallet failed: ${error.message}`);
  const { status, token } = details ?? {};
  if (status === CanAddCardToWalletStatus.MISSING_CONFIGURATION) return { status: 'app_not_approved' };
  // After isSupported, only an Android phone whose NFC is absent or turned off reports this status.
  if (status === CanAddCardToWalletStatus.UNSUPPORTED_DEVICE) return { status: 'nfc_unavailable' };
  if (!canAddCard) return { status: 'already_added' };

  const needsVerification =
    token?.status === GooglePayCardTokenStatus.TOKEN_STATE_NEEDS_IDENTITY_VERIFICATION;
  return { status: 'available', pendingToken: needsVerification ? token : undefined };
}

function AddButton({
  card,
  provisioning,
  pendingToken,
  description,
  accessibilityLabel,
  onComplete,
}: WalletButtonProps) {
  const { scheme } = useTheme();
  const locale = useLocale();
  const googleButton = buildSettings.googleWalletButtons?.[locale];
  const googleButtonStyle = { alignSelf: 'center', aspectRatio: googleButton?.aspectRatio } as const;
  return (
    <AddToWalletButton
      accessibilityLabel={accessibilityLabel}
      style={[{ height: BUTTON_HEIGHT }, Platform.OS === 'android' && googleButtonStyle]}
      iOSButtonStyle={scheme === 'dark' ? 'onDarkBackground' : 'onLightBackground'}
      androidAssetSource={{ uri: googleButton?.resourceName }}
      cardDetails={{
        primaryAccountIdentifier: provisioning.primaryAccountIdentifier,
        name: card.nameOnCard,
        lastFour: card.last4,
        description,
      }}
      token={pendingToken as GooglePayCardToken | undefined}
      ephemeralKey={provisioning.credentials}
      onComplete={({ error }) => {
        if (!error) onComplete('added');
        else onComplete(CANCELLATION_CODES.includes(error.code) ? 'cancelled' : 'failed');
      }}
    />
  );
}

export const wallet: WalletService = {
  provisioningRequest: {
    wallet: Platform.OS === 'ios' ? 'apple_pay' : 'google_pay',
    sdkApiVersion: StripeConstants.API_VERSIONS.ISSUING,
  },
  isSupported,
  getEligibility,
  AddButton,
};
