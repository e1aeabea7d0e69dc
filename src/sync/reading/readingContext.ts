import type { Connection } from '../connection';
import type { InboxReplica } from '../inbox/inboxReplica';
import type { Runtime, SyncTransport } from '../ports';
import type { ThreadCache } from '../replica/threadCache';

/** What every reader of the server needs. */
export type ReadingContext = {
  transport: SyncTransport;
  connection: Connection;
  runtime: Runtime;
  inbox: InboxReplica;
  cache: ThreadCache;
};
