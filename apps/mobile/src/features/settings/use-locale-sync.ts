import { useEffect } from 'react';
import { useConnectionStatus } from '../../connectivity/use-connectivity';
import { useLocale } from '../../i18n/use-locale';
import { useSession } from '../../session/SessionContext';
import { useProfile } from '../../session/use-profile';
import { useProfileUpdate } from '../../session/use-profile-update';

const SYNCED_LOCALE_KEY = 'synced-locale';

/**
 * Makes notifications and emails follow the app's language. Each change is sent once: two phones with
 * different languages would otherwise overwrite each other without end.
 */
export function useLocaleSync(): void {
  const { cacheStorage } = useSession();
  const locale = useLocale();
  const accountLocale = useProfile().user.locale;
  const isOnline = useConnectionStatus() === 'online';
  const { mutate: updateProfile } = useProfileUpdate();

  useEffect(() => {
    if (!isOnline || cacheStorage.getItem(SYNCED_LOCALE_KEY) === locale) return;
    if (accountLocale === locale) cacheStorage.setItem(SYNCED_LOCALE_KEY, locale);
    else updateProfile({ locale });
  }, [cacheStorage, locale, accountLocale, isOnline, updateProfile]);
}
