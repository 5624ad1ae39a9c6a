import { OWN_SERVER_META } from '@/lib/sync/protocol';

/** Empty unless the build sets a server, or the page came from one. */
export const suggestedServer = (): string =>
  process.env.EXPO_PUBLIC_SYNC_SERVER ??
  (document.querySelector(`meta[name="${OWN_SERVER_META}"]`) ? window.location.origin : '');
