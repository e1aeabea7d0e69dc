import { createContext, use } from 'react';

export interface ThreadChat {
  /** True when the chat is a column beside the thread, so that it has no sheet. */
  isChatDocked: boolean;
  openChat: () => void;
}

export const ThreadChatContext = createContext<ThreadChat | null>(null);

export function useThreadChat(): ThreadChat {
  const threadChat = use(ThreadChatContext);
  if (!threadChat) throw new Error('useThreadChat requires a ThreadLayout ancestor');
  return threadChat;
}
