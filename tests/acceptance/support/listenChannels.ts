import type { BrowserContext } from '@playwright/test';
import { FIRESTORE_URL } from '../../../dev/settings';

const LISTEN_CHANNEL_URL = `${FIRESTORE_URL}/google.firestore.v1.Firestore/Listen/channel`;

/**
 * The Firestore emulator keeps serving the listeners of a page that was reloaded or closed, and
 * each one slows every later write. Returns a function that ends the context's channels with the
 * request that the SDK sends when it closes one.
 */
export function trackListenChannels(context: BrowserContext) {
  const sessionIds = new Set<string>();
  context.on('request', (request) => {
    if (!request.url().startsWith(LISTEN_CHANNEL_URL)) return;
    const sessionId = new URL(request.url()).searchParams.get('SID');
    if (sessionId) sessionIds.add(sessionId);
  });

  return async function terminateChannels() {
    for (const SID of sessionIds) {
      const query = new URLSearchParams({ VER: '8', SID, RID: '0', TYPE: 'terminate' });
      await (await fetch(`${LISTEN_CHANNEL_URL}?${query}`)).text();
    }
  };
}
