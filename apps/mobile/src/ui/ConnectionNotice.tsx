import { getCalendarDate } from '@corporate-card/core/periods';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';
import { useConnectionStatus, useLastUpdatedAt } from '../connectivity/use-connectivity';
import { useDeviceCalendar } from '../i18n/use-device-calendar';
import { useFormatters } from '../i18n/use-formatters';
import { Notice } from './Notice';
import { useAnnouncement } from './use-announcement';

function DisconnectedNotice({ statusText }: { statusText: string }) {
  const { t } = useTranslation('ui');
  const { formatDate, formatInstant } = useFormatters();
  const { timeZone, today } = useDeviceCalendar();
  const lastUpdatedAt = useLastUpdatedAt();
  useAnnouncement(statusText);
  if (lastUpdatedAt === null) return <Notice icon={CloudOff} message={statusText} />;

  const updatedAt = new Date(lastUpdatedAt);
  const isToday = getCalendarDate(updatedAt, timeZone) === today;
  const time = isToday ? formatDate(updatedAt.toISOString(), 'time') : formatInstant(updatedAt.toISOString());
  return <Notice icon={CloudOff} message={t('connection.lastUpdated', { status: statusText, time })} />;
}

/** Says how old the cached data is while the server cannot be reached. Renders nothing otherwise. */
export function ConnectionNotice() {
  const { t } = useTranslation('ui');
  const status = useConnectionStatus();
  return status === 'online' ? null : <DisconnectedNotice statusText={t(`connection.${status}`)} />;
}
