import { NOTIFICATION_KINDS, type NotificationKind } from '@corporate-card/core/notifications';
import BellOff from 'lucide-react-native/icons/bell-off';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../services/ServicesContext';
import { useProfile } from '../../session/use-profile';
import { useProfileUpdate } from '../../session/use-profile-update';
import { ConnectionNotice } from '../../ui/ConnectionNotice';
import { Footnote } from '../../ui/Footnote';
import { Group } from '../../ui/Group';
import { Notice } from '../../ui/Notice';
import { ScrollContent } from '../../ui/ScrollContent';
import { SwitchRow } from '../../ui/SwitchRow';
import { useErrorToast } from '../../ui/use-error-toast';
import { usePushPermission } from './use-push-permission';

function PermissionNotice() {
  const { t } = useTranslation('push');
  const { links } = useServices();
  const { permission, requestPermission } = usePushPermission();
  if (permission === undefined || permission === 'granted') return null;

  const action =
    permission === 'denied'
      ? { label: t('permission.openSettings'), onPress: links.openSystemSettings }
      : { label: t('permission.allow'), onPress: requestPermission };
  return (
    <Notice
      tone="warning"
      icon={BellOff}
      title={t('permission.title')}
      message={t('permission.message')}
      action={action}
    />
  );
}

function NotificationSwitch({ kind }: { kind: NotificationKind }) {
  const { t } = useTranslation('push');
  const showErrorToast = useErrorToast();
  const savedValue = useProfile().notificationSettings[kind];
  const update = useProfileUpdate();
  const pendingValue = update.isPending ? update.variables.notificationSettings?.[kind] : undefined;

  function saveValue(value: boolean) {
    update.mutate({ notificationSettings: { [kind]: value } }, { onError: showErrorToast });
  }

  return (
    <SwitchRow
      title={t(`kinds.${kind}`)}
      subtitle={t(`descriptions.${kind}`)}
      value={pendingValue ?? savedValue}
      onValueChange={saveValue}
    />
  );
}

export function NotificationSettingsScreen() {
  const { t } = useTranslation('push');
  return (
    <ScrollContent>
      <ConnectionNotice />
      <PermissionNotice />
      <Group>
        {NOTIFICATION_KINDS.map((kind) => (
          <NotificationSwitch key={kind} kind={kind} />
        ))}
      </Group>
      <Footnote>{t('scope')}</Footnote>
    </ScrollContent>
  );
}
