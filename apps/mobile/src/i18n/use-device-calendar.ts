import { createRequiredContext } from '../app/required-context';

export interface DeviceCalendar {
  timeZone: string;
  /** YYYY-MM-DD in `timeZone`. */
  today: string;
}

export const [DeviceCalendarContext, useDeviceCalendar] =
  createRequiredContext<DeviceCalendar>('DeviceCalendarContext');
