import * as Linking from 'expo-linking';

import type { Unsubscribe } from '@/device/device';

/** Accepts `farelane://orders/1`, the same with iOS's bundle identifier as the scheme, and `exp://host/--/orders/1`. */
export function getLinkPath(url: string): string {
  return url.replace(/^(exps?:.*?\/--\/|[\w.]+:\/*)/, '');
}

export function subscribeToLinks(listener: (path: string) => void): Unsubscribe {
  function reportLink(url: string): void {
    // The module keeps the latest URL. Android would report it again when it recreates the activity.
    Linking.clearInitialURL();
    listener(getLinkPath(url));
  }
  const initialUrl = Linking.getLinkingURL();
  if (initialUrl) reportLink(initialUrl);
  const subscription = Linking.addEventListener('url', ({ url }) => reportLink(url));
  return () => subscription.remove();
}
