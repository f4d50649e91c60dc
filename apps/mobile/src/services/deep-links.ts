export interface DeepLinkService {
  /** Delivers the URL that launched the app, if any, and each URL that the system opens it with later. */
  subscribeToUrls: (listener: (url: string) => void) => () => void;
}
