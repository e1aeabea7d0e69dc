import { findLinks } from '../domain/chat/textSegments';
import type { Thread } from '../domain/entities';
import { parseThreadLink } from './threadLinks';

/** Takes each link to a thread that `getKnownThread` returns out of `text`. */
export function extractThreadLinks(
  text: string,
  getKnownThread: (threadId: string) => Thread | undefined,
): { remainingText: string; threads: Thread[] } {
  const threads = new Set<Thread>();
  let remainingText = '';
  let index = 0;
  for (const { start, end, url } of findLinks(text)) {
    const threadId = parseThreadLink(url);
    const thread = threadId === null ? undefined : getKnownThread(threadId);
    if (!thread) continue;
    threads.add(thread);
    remainingText += text.slice(index, start).replace(/ $/, '');
    index = end;
  }
  return { remainingText: (remainingText + text.slice(index)).trim(), threads: [...threads] };
}
