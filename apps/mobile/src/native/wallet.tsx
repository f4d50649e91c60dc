import {
  AddToWalletButton,
  canAddCardToWallet,
  CanAddCardToWalletStatus,
  CardActionError,
  Constants,
  type GooglePayCardToken,
} from '@stripe/stripe-react-native';
import { Image, Platform, StyleSheet, type ImageSourcePropType } from 'react-native';
import type { WalletButtonProps, WalletCard, WalletEligibility, WalletService } from '../services/wallet';
import { useTheme } from '../ui/theme';

// eslint-disable-next-line @typescript-eslint/no-require-imports -- Metro bundles an image through require.
const GOOGLE_WALLET_BUTTON_IMAGE = require('../../assets/google-wallet-button.png') as ImageSourcePropType;

// The version is empty in an Android build without Stripe's push provisioning library.
const HAS_PROVISIONING_LIBRARY = Constants.API_VERSIONS.ISSUING !== '';

const INELIGIBLE_STATUSES: Record<CanAddCardToWalletStatus, WalletEligibility['status']> = {
  [CanAddCardToWalletStatus.MISSING_CONFIGURATION]: 'app_not_approved',
  [CanAddCardToWalletStatus.UNSUPPORTED_DEVICE]: 'device_unsupported',
  [CanAddCardToWalletStatus.CARD_ALREADY_EXISTS]: 'already_added',
  [CanAddCardToWalletStatus.CARD_EXISTS_ON_CURRENT_DEVICE]: 'already_added',
  [CanAddCardToWalletStatus.CARD_EXISTS_ON_PAIRED_DEVICE]: 'already_added',
};

async function getEligibility({ card, provisioning }: WalletCard): Promise<WalletEligibility> {
  if (!HAS_PROVISIONING_LIBRARY) return { status: 'app_not_approved' };
  const { canAddCard, details, error } = await canAddCardToWallet({
    primaryAccountIdentifier: provisioning.primaryAccountIdentifier,
    cardBrand: provisioning.cardBrand,
    cardLastFour: card.last4,
  });
  if (error) throw new Error(`canAddCardToWallet failed: ${error.message}`);
  if (canAddCard) return { status: 'available', pendingToken: details?.token };
  return { status: details?.status ? INELIGIBLE_STATUSES[details.status] : 'device_unsupported' };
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
  return (
    <AddToWalletButton
      accessibilityLabel={accessibilityLabel}
      style={styles.button}
      iOSButtonStyle={scheme === 'dark' ? 'onDarkBackground' : 'onLightBackground'}
      // The native view reads `uri`, so it needs the resolved source and not the asset's number.
      androidAssetSource={Image.resolveAssetSource(GOOGLE_WALLET_BUTTON_IMAGE) ?? {}}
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
        else onComplete(error.code === CardActionError.Canceled ? 'cancelled' : 'failed');
      }}
    />
  );
}

const styles = StyleSheet.create({ button: { alignSelf: 'center', width: 270, height: 54 } });

export const wallet: WalletService = {
  provisioningRequest: {
    wallet: Platform.OS === 'ios' ? 'apple_pay' : 'google_pay',
    sdkApiVersion: HAS_PROVISIONING_LIBRARY ? Constants.API_VERSIONS.ISSUING : Constants.API_VERSIONS.CORE,
  },
  getEligibility,
  AddButton,
};
