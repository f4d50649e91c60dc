import { RADII } from '@corporate-card/core/design-tokens';
import type { Card } from '@corporate-card/core/schemas/cards';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useErrorText } from '../../i18n/use-error-text';
import type { RootScreenProps } from '../../navigation/routes';
import { useServices } from '../../services/ServicesContext';
import type { WalletButtonProps } from '../../services/wallet';
import { useProfile } from '../../session/use-profile';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { SheetContent } from '../../ui/SheetContent';
import { Skeleton, SkeletonBlock, SkeletonText } from '../../ui/Skeleton';
import { BUTTON_HEIGHT } from '../../ui/theme';
import { showToast } from '../../ui/toast-store';
import { useCard } from '../cards/use-cards';
import { useWalletOffer } from './use-wallet-offer';

interface WalletOfferProps {
  card: Card;
  offerQuery: ReturnType<typeof useWalletOffer>;
  walletName: string;
  onAdded: () => void;
  onEditProfile: () => void;
}

function WalletOffer({ card, offerQuery, walletName, onAdded, onEditProfile }: WalletOfferProps) {
  const { t } = useTranslation(['wallet', 'general']);
  const { AddButton } = useServices().wallet;
  const { company } = useProfile();
  const getErrorText = useErrorText();
  const { data: offer, error, isFetching, refetch } = offerQuery;
  const [hasFailed, setHasFailed] = useState(false);

  const handleResult: WalletButtonProps['onComplete'] = (result) => {
    setHasFailed(result === 'failed');
    if (result === 'added') onAdded();
  };

  const retryButton = <Button label={t('general:retry')} onPress={() => void refetch()} />;

  if (isFetching) {
    return (
      <Skeleton>
        <SkeletonText width="70%" />
        <SkeletonBlock height={BUTTON_HEIGHT} borderRadius={RADII.pill} />
      </Skeleton>
    );
  }
  if (!offer) {
    return (
      <>
        <Notice tone="danger" message={getErrorText(error)} />
        {retryButton}
      </>
    );
  }
  if (offer.status === 'unavailable') {
    return (
      <>
        <Notice tone="warning" message={t(`reasons.${offer.reason}`)} />
        {offer.reason === 'contact_missing' && <Button label={t('addPhoneNumber')} onPress={onEditProfile} />}
        {offer.reason === 'nfc_unavailable' && retryButton}
      </>
    );
  }
  if (offer.status === 'already_added') {
    return <Notice tone="positive" message={t('alreadyAdded', { wallet: walletName })} />;
  }
  return (
    <>
      {hasFailed && <Notice tone="danger" message={t('failed')} />}
      <AddButton
        card={card}
        provisioning={offer.provisioning}
        pendingToken={offer.pendingToken}
        description={company.name}
        accessibilityLabel={t('add', { wallet: walletName })}
        onComplete={handleResult}
      />
    </>
  );
}

export function AddToWalletSheet({ route, navigation }: RootScreenProps<'AddToWallet'>) {
  const { t } = useTranslation(['wallet', 'general']);
  const { wallet } = useServices();
  const { card } = useCard(route.params.cardId);
  const offerQuery = useWalletOffer(card);
  const isOffered = offerQuery.data?.status === 'available';
  const walletName = t(`names.${wallet.provisioningRequest.wallet}`);

  function closeWithConfirmation() {
    navigation.goBack();
    showToast({ message: t('added', { wallet: walletName }), tone: 'success' });
  }

  return (
    <SheetContent title={walletName} message={isOffered ? t('message') : undefined}>
      <View>
        <View style={styles.offer}>
          {card && (
            <WalletOffer
              card={card}
              offerQuery={offerQuery}
              walletName={walletName}
              onAdded={closeWithConfirmation}
              onEditProfile={() => navigation.replace('EditProfile')}
            />
          )}
        </View>
        <Button label={t('general:close')} variant="plain" onPress={() => navigation.goBack()} />
      </View>
    </SheetContent>
  );
}

const styles = StyleSheet.create({ offer: { gap: 16 } });
