import { getCalendarDate } from '@corporate-card/core/periods';
import { useEffect, useState, type PropsWithChildren } from 'react';
import type { DeviceService } from '../services/device';
import { useServices } from '../services/ServicesContext';
import { DeviceCalendarContext, type DeviceCalendar } from './use-device-calendar';

const CHECK_INTERVAL_MS = 60_000;

function readCalendar(device: DeviceService): DeviceCalendar {
  const timeZone = device.getTimeZone();
  return { timeZone, today: getCalendarDate(new Date(), timeZone) };
}

/** Keeps "Today" and local times right when midnight passes or the user travels while the app runs. */
export function DeviceCalendarProvider({ children }: PropsWithChildren) {
  const { device, appLifecycle } = useServices();
  const [calendar, setCalendar] = useState(() => readCalendar(device));

  useEffect(() => {
    function updateCalendar() {
      const current = readCalendar(device);
      if (current.timeZone !== calendar.timeZone || current.today !== calendar.today) setCalendar(current);
    }
    const interval = setInterval(updateCalendar, CHECK_INTERVAL_MS);
    const unsubscribe = appLifecycle.subscribe(updateCalendar);
    return () => {
      clearInterval(interval);
      unsubscribe();
    };
  }, [device, appLifecycle, calendar]);

  return <DeviceCalendarContext value={calendar}>{children}</DeviceCalendarContext>;
}
