import { Linking } from 'react-native';

import type { LinkSource } from './LinkSource';

export function createSystemLinkSource(): LinkSource {
  return {
    getInitialUrl: () => Linking.getInitialURL(),
    addUrlListener(listener) {
      const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
      return () => subscription.remove();
    },
  };
}
