import { listDevices, signOutDevice } from '@corporate-card/core/client/devices';
import type { Device } from '@corporate-card/core/schemas/devices';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import Monitor from 'lucide-react-native/icons/monitor';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/use-formatters';
import { useApi } from '../../session/SessionContext';
import { ConnectionNotice } from '../../ui/ConnectionNotice';
import { ErrorState } from '../../ui/ErrorState';
import { Footnote } from '../../ui/Footnote';
import { Group } from '../../ui/Group';
import { IconTile } from '../../ui/IconTile';
import { Row } from '../../ui/Row';
import { ScrollContent } from '../../ui/ScrollContent';
import { Skeleton, SkeletonRows } from '../../ui/Skeleton';
import { TextButton } from '../../ui/TextButton';
import { useIsLargeText, useIsNarrowScreen } from '../../ui/theme';
import { showToast } from '../../ui/toast-store';
import { useErrorToast } from '../../ui/use-error-toast';
import { useConfirmation } from '../../ui/use-prompt';

/** Starts with the live topic that a change of the user's sessions publishes. */
const DEVICES_QUERY_KEY = ['profile', 'devices'];

function useHasDeviceTile(): boolean {
  const isNarrowScreen = useIsNarrowScreen();
  const isLargeText = useIsLargeText();
  return !isNarrowScreen && !isLargeText;
}

function DeviceRow({ device }: { device: Device }) {
  const { t } = useTranslation('settings');
  const api = useApi();
  const queryClient = useQueryClient();
  const confirm = useConfirmation();
  const showErrorToast = useErrorToast();
  const { formatInstant } = useFormatters();
  const hasTile = useHasDeviceTile();
  const name =
    device.deviceName ?? t(device.platform ? `devices.platforms.${device.platform}` : 'devices.unknown');

  const signOut = useMutation({
    mutationFn: () => signOutDevice(api, device.id),
    onSuccess: () => showToast({ message: t('devices.signedOut', { name }), tone: 'success' }),
    onError: showErrorToast,
    onSettled: () => queryClient.invalidateQueries({ queryKey: DEVICES_QUERY_KEY }),
  });

  async function confirmSignOut() {
    const isConfirmed = await confirm({
      title: t('devices.confirmTitle', { name }),
      message: t('devices.confirmMessage'),
      confirmLabel: t('signOut.action'),
      isDestructive: true,
    });
    if (isConfirmed) signOut.mutate();
  }

  const tile = hasTile && (
    <IconTile
      icon={device.platform === 'web' ? Monitor : Smartphone}
      tint={device.isCurrent ? 'green' : 'slate'}
    />
  );
  if (device.isCurrent) return <Row leading={tile} title={name} subtitle={t('devices.current')} />;
  return (
    <Row
      leading={tile}
      title={name}
      subtitle={t('devices.lastActive', { time: formatInstant(device.lastActiveAt) })}
      isLoading={signOut.isPending}
      trailing={
        !signOut.isPending && (
          <TextButton
            label={t('signOut.action')}
            accessibilityLabel={t('devices.signOutLabel', { name })}
            color="danger"
            onPress={() => void confirmSignOut()}
          />
        )
      }
    />
  );
}

export function DevicesScreen() {
  const { t } = useTranslation('settings');
  const api = useApi();
  const hasTile = useHasDeviceTile();
  const query = useQuery({ queryKey: DEVICES_QUERY_KEY, queryFn: () => listDevices(api), staleTime: 0 });

  if (!query.data) {
    return (
      <ScrollContent>
        {query.isError ? (
          <ErrorState query={query} />
        ) : (
          <Skeleton>
            <SkeletonRows rowCount={2} leading={hasTile ? 'icon' : 'none'} hasTrailing={false} />
          </Skeleton>
        )}
      </ScrollContent>
    );
  }
  return (
    <ScrollContent onRefresh={query.refetch}>
      <ConnectionNotice />
      <Group>
        {query.data.map((device) => (
          <DeviceRow key={device.id} device={device} />
        ))}
      </Group>
      <Footnote>{t('devices.advice')}</Footnote>
    </ScrollContent>
  );
}
