import {
  getForwardingAddress,
  replaceForwardingAddress,
} from '@corporate-card/core/client/forwarding-address';
import { useMutation, useQuery } from '@tanstack/react-query';
import Copy from 'lucide-react-native/icons/copy';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSession } from '../../session/SessionContext';
import { Group } from '../../ui/Group';
import { Notice } from '../../ui/Notice';
import { Row } from '../../ui/Row';
import { RowFrame } from '../../ui/RowFrame';
import { SectionHeader } from '../../ui/SectionHeader';
import { Skeleton, SkeletonDetailRows } from '../../ui/Skeleton';
import { Text } from '../../ui/Text';
import { showToast } from '../../ui/toast-store';
import { useErrorToast } from '../../ui/use-error-toast';
import { useConfirmation } from '../../ui/use-prompt';
import { INBOX_KEY } from './use-inbox';

const ADDRESS_KEY = [...INBOX_KEY, 'forwarding-address'];
// The local part has no line break opportunity.
const MAX_ADDRESS_FONT_SCALE = 1.5;

function AddressRows({ address }: { address: string }) {
  const { t } = useTranslation('inbox', { keyPrefix: 'forwarding' });
  const { api, queryClient, services } = useSession();
  const confirm = useConfirmation();
  const replacement = useMutation({
    mutationFn: () => replaceForwardingAddress(api),
    onSuccess(newAddress) {
      queryClient.setQueryData(ADDRESS_KEY, newAddress);
      showToast({ tone: 'success', message: t('replaced') });
    },
    onError: useErrorToast(),
  });

  async function copyAddress() {
    await services.clipboard.copyText(address);
    showToast({ tone: 'success', message: t('copied') });
  }

  async function confirmReplacement() {
    const texts = {
      title: t('replaceTitle'),
      message: t('replaceMessage'),
      confirmLabel: t('replaceConfirm'),
    };
    if (await confirm({ ...texts, isDestructive: true })) replacement.mutate();
  }

  const [localPart, domain] = address.split('@');
  return (
    <Group>
      <RowFrame>
        <View style={styles.texts}>
          <View accessible aria-label={address}>
            <Text weight={600} maxFontSizeMultiplier={MAX_ADDRESS_FONT_SCALE}>
              {localPart}
            </Text>
            <Text variant="secondary" maxFontSizeMultiplier={MAX_ADDRESS_FONT_SCALE}>{`@${domain}`}</Text>
          </View>
          <Text variant="secondary" color="secondary">
            {t('hint')}
          </Text>
        </View>
      </RowFrame>
      <Row icon={Copy} title={t('copy')} hasChevron={false} onPress={() => void copyAddress()} />
      <Row
        icon={RefreshCw}
        title={t('replace')}
        hasChevron={false}
        isLoading={replacement.isPending}
        onPress={() => void confirmReplacement()}
      />
    </Group>
  );
}

/** Renders nothing if the server receives no email. */
export function ForwardingAddressSection() {
  const { t } = useTranslation(['inbox', 'general']);
  const { api } = useSession();
  const { data, error, refetch } = useQuery({
    queryKey: ADDRESS_KEY,
    queryFn: () => getForwardingAddress(api),
  });
  if (data?.address === null) return null;

  function renderPlaceholder() {
    const action = { label: t('general:retry'), onPress: () => void refetch() };
    if (error) return <Notice message={t('forwarding.loadFailed')} action={action} />;
    return (
      <Skeleton>
        <SkeletonDetailRows rowCount={3} />
      </Skeleton>
    );
  }

  return (
    <>
      <SectionHeader title={t('forwarding.title')} />
      {data ? <AddressRows address={data.address} /> : renderPlaceholder()}
    </>
  );
}

const styles = StyleSheet.create({ texts: { flex: 1, gap: 6, paddingVertical: 4 } });
