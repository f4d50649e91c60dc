import type { DeepLinkService } from '@corporate-card/mobile/src/services/deep-links';

interface FakeDeepLinks extends DeepLinkService {
  /** Simulates a tap on a link. If the app is not running, `url` becomes the URL of its next launch. */
  emitUrl: (url: string) => void;
}

export function createFakeDeepLinks(initialUrl: string | null = null): FakeDeepLinks {
  let listener: ((url: string) => void) | null = null;
  let launchUrl = initialUrl;

  return {
    subscribeToUrls(nextListener) {
      listener = nextListener;
      if (launchUrl) listener(launchUrl);
      launchUrl = null;
      return () => {
        listener = null;
      };
    },
    emitUrl(url) {
      if (listener) listener(url);
      else launchUrl = url;
    },
  };
}
