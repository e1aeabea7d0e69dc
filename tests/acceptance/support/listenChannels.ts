import type { Page, Response } from '@playwright/test';
import { FIRESTORE_URL } from '../../../dev/settings';

// The Firestore emulator never drops the listeners of a page that was closed, reloaded or cut off,
// and each one slows every later write to its collection. Neither closing the channel nor clearing
// the database releases them. So this module follows the page's WebChannel requests, and sends the
// `removeTarget` messages that the page no longer can.

const CHANNEL_URL = `${FIRESTORE_URL}/google.firestore.v1.Firestore/Listen/channel`;

interface Channel {
  database: string;
  requestId: number;
  messageCount: number;
  targetIds: Set<number>;
}

type ListenMessage = { addTarget?: { targetId: number }; removeTarget?: number };

function recordRequest(channel: Channel, query: URLSearchParams, body: URLSearchParams) {
  const count = Number(body.get('count'));
  channel.requestId = Number(query.get('RID'));
  channel.messageCount = Number(body.get('ofs')) + count;
  for (let index = 0; index < count; index += 1) {
    const message: ListenMessage = JSON.parse(body.get(`req${index}___data__`) ?? '{}');
    if (message.addTarget) channel.targetIds.add(message.addTarget.targetId);
    if (message.removeTarget) channel.targetIds.delete(message.removeTarget);
  }
}

async function removeTargets(sessionId: string, channel: Channel) {
  const { database, requestId, messageCount, targetIds } = channel;
  if (targetIds.size === 0) return;
  const query = new URLSearchParams({ VER: '8', database, SID: sessionId, AID: '0' });
  query.set('RID', String(requestId + 1));
  const body = new URLSearchParams({ count: String(targetIds.size), ofs: String(messageCount) });
  [...targetIds].forEach((removeTarget, index) =>
    body.set(`req${index}___data__`, JSON.stringify({ database, removeTarget })),
  );
  // The emulator refuses this for a channel that has expired, whose listeners then stay.
  await (await fetch(`${CHANNEL_URL}?${query}`, { method: 'POST', body })).text();
}

/** Returns a function that releases the listeners of `page`. Call it once the page is closed. */
export function trackListenChannels(page: Page) {
  const channels = new Map<string, Channel>();
  let lastTask = Promise.resolve();

  async function releaseChannels() {
    for (const [sessionId, channel] of channels) await removeTargets(sessionId, channel);
    channels.clear();
  }

  async function recordResponse(response: Response) {
    const query = new URL(response.url()).searchParams;
    let sessionId = query.get('SID') ?? undefined;
    if (!sessionId) {
      // The body is gone if the page has navigated since.
      sessionId = /"c","([^"]+)"/.exec(await response.text().catch(() => ''))?.[1];
      if (!sessionId) return;
      // A page has one channel at a time, so a new one supersedes the others.
      await releaseChannels();
      const database = query.get('database') ?? '';
      channels.set(sessionId, { database, requestId: 0, messageCount: 0, targetIds: new Set() });
    }
    const channel = channels.get(sessionId);
    const body = new URLSearchParams(response.request().postData() ?? '');
    if (channel && body.has('ofs')) recordRequest(channel, query, body);
  }

  page.on('response', (response) => {
    if (response.url().startsWith(CHANNEL_URL) && response.request().method() === 'POST') {
      lastTask = lastTask.then(() => recordResponse(response));
    }
  });
  return () => lastTask.then(releaseChannels);
}
