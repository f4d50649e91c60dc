export interface DeviceService {
  /** The model name that the list of signed-in devices shows. */
  name: string;
  platform: 'ios' | 'android';
  appVersion: string;
  /** ISO 639 codes of the user's languages, most preferred first. */
  getLanguageCodes: () => string[];
  /** An IANA name, such as Europe/Berlin. */
  getTimeZone: () => string;
  createUuid: () => string;
}
