import { useNavigation } from '@react-navigation/native';
import LogOut from 'lucide-react-native/icons/log-out';
import { useTranslation } from 'react-i18next';
import { useSignOut } from '../../session/use-sign-out';
import { Row } from '../../ui/Row';
import { useConfirmation } from '../../ui/use-prompt';
import { useUploadStore } from '../upload-queue/use-upload-queue';

export function SignOutRow() {
  const { t } = useTranslation('settings');
  const confirm = useConfirmation();
  const signOut = useSignOut();
  const navigation = useNavigation();
  const itemCount = useUploadStore(({ items }) => items.length);

  async function confirmSignOut() {
    if (itemCount > 0) {
      navigation.navigate('SignOutWithUploads', { itemCount });
      return;
    }
    const isConfirmed = await confirm({
      title: t('signOut.title'),
      message: t('signOut.message'),
      confirmLabel: t('signOut.action'),
      isDestructive: true,
    });
    if (isConfirmed) signOut();
  }

  return (
    <Row
      icon={LogOut}
      title={t('signOut.action')}
      isDestructive
      hasChevron={false}
      onPress={() => void confirmSignOut()}
    />
  );
}
