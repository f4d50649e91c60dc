import { Linking } from 'react-native';
import type { DeepLinkService } from '../services/deep-links';

export const deepLinks: DeepLinkService = {
  subscribeToUrls(listener) {
    void Linking.getInitialURL().then((launchUrl) => {
      if (launchUrl) listener(launchUrl);
    });
    const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
    return () => subscription.remove();
  },
};
