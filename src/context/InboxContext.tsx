import { createContext, use, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import type { ThreadType } from '../domain/entities';

export type InboxFilter = ThreadType | 'all';

interface InboxCriteria {
  query: string;
  filter: InboxFilter;
  setQuery: (query: string) => void;
  setFilter: (filter: InboxFilter) => void;
}

const InboxContext = createContext<InboxCriteria | null>(null);

/** Keeps the search and the filter while the Inbox moves between a tab and the sidebar. */
export function InboxProvider({ children }: { children: ReactNode }): ReactElement {
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState<InboxFilter>('all');
  const criteria = useMemo(() => ({ query, filter, setQuery, setFilter }), [query, filter]);
  return <InboxContext value={criteria}>{children}</InboxContext>;
}

export function useInboxCriteria(): InboxCriteria {
  const criteria = use(InboxContext);
  if (!criteria) throw new Error('useInboxCriteria requires an InboxProvider ancestor');
  return criteria;
}
