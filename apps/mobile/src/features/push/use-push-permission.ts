import { useMutation, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useLocale } from '../../i18n/use-locale';
import { useSession } from '../../session/SessionContext';

/** The permission is read again with each refetch, so a change in the system settings shows on return. */
export function usePushPermission() {
  const { t } = useTranslation('push');
  const { queryClient, services } = useSession();
  const queryKey = ['push-permission', useLocale()];

  const { data: permission } = useQuery({
    queryKey,
    async queryFn() {
      await services.push.configure({
        addReceiptLabel: t('addReceipt'),
        channelNames: t('kinds', { returnObjects: true }),
      });
      return services.push.getPermission();
    },
    meta: { persist: false },
  });

  const { mutate: requestPermission } = useMutation({
    mutationFn: () => services.push.requestPermission(),
    onSuccess: (result) => queryClient.setQueryData(queryKey, result),
  });

  return { permission, requestPermission };
}
