import type { MemberProfile } from '../../../src/domain/createEntities';
import type { EntityKey, EntityRecord, ThreadType } from '../../../src/domain/entities';
import type { RefusalReason } from '../../../src/domain/operations/result';
import type { OpenGroup } from './changeLog';

/** Identifies one idempotency record. */
export type BatchScope = { threadId: string; userId: string; deviceId: string };

/** What the server remembers of one device's batches in one thread. It holds no text. */
export type IdempotencyRecord = BatchScope & {
  /** The latest batches, oldest first. A delayed duplicate of one is not applied again. */
  batchIds: string[];
  /**
   * The latest operations, oldest first. A device whose storage was too full to record a batch id
   * resends its operations under another one.
   */
  outcomes: { id: string; refusal: RefusalReason | null }[];
  lastAppliedAt: number;
  openGroup: OpenGroup | null;
};

export type StoredState = {
  profile: MemberProfile;
  /** Read outside the transaction. Absent if the thread does not exist. */
  threadType?: ThreadType;
  idempotency?: IdempotencyRecord;
  /** Entities that do not exist are left out. */
  records: EntityRecord[];
};

export type BatchTransaction = {
  /** Rejects if the user's account has been deleted. */
  read(keys: EntityKey[]): Promise<StoredState>;
  write(idempotency: IdempotencyRecord, records: EntityRecord[]): void;
};

/** The database as `applyBatch` needs it: Firestore in production, memory in the simulation. */
export type TransactionStore = {
  getTime(): number;
  createEntryId(): string;
  /** Runs `task` again if the transaction is contended. */
  runTransaction<Result>(
    scope: BatchScope,
    task: (transaction: BatchTransaction) => Promise<Result>,
  ): Promise<Result>;
  /** Reads outside any transaction; null if the thread does not exist. */
  readThreadUpdatedAt(threadId: string): Promise<number | null>;
  /** Sets the thread's `updatedAt` and `lastActivityAt`, and increments its version. */
  recordActivity(threadId: string, now: number): Promise<void>;
};
