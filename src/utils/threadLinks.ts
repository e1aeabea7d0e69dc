import { createURL } from 'expo-linking';

export const THREAD_PATH = 'thread';

const THREAD_LINK = new RegExp(`/${THREAD_PATH}/([A-Za-z0-9]{1,64})(?:[/?#]|$)`);

/** `sheaf://thread/<id>` on a phone, and the page's own address in a browser. */
export function createThreadLink(threadId: string): string {
  return createURL(`${THREAD_PATH}/${threadId}`);
}

/** Returns the thread id in a link from any client, or null if `url` has none. */
export function parseThreadLink(url: string): string | null {
  return THREAD_LINK.exec(url)?.[1] ?? null;
}
