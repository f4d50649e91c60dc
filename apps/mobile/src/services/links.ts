export interface LinkService {
  openUrl: (url: string) => void;
  /** Opens this app's page in the system settings. */
  openSystemSettings: () => void;
}
