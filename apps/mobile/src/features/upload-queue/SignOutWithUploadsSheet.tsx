import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { RootScreenProps } from '../../navigation/routes';
import { useSignOut } from '../../session/use-sign-out';
import { Button } from '../../ui/Button';
import { SheetContent } from '../../ui/SheetContent';
import { useUploadQueue } from './use-upload-queue';

/** Replaces the sign-out confirmation while the upload queue is not empty. */
export function SignOutWithUploadsSheet({ navigation, route }: RootScreenProps<'SignOutWithUploads'>) {
  const { t } = useTranslation(['uploads', 'general']);
  const queue = useUploadQueue();
  const signOut = useSignOut();

  function discardAndSignOut() {
    signOut();
    void queue.discardAll();
  }

  return (
    <SheetContent
      title={t('signOut.title', { count: route.params.itemCount })}
      message={t('signOut.message')}
    >
      <View>
        <Button label={t('signOut.keep')} onPress={signOut} />
        <Button label={t('signOut.discard')} variant="plainDanger" onPress={discardAndSignOut} />
        <Button label={t('general:cancel')} variant="plain" onPress={() => navigation.goBack()} />
      </View>
    </SheetContent>
  );
}
