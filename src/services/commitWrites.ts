import { type Firestore, runTransaction, type Transaction } from 'firebase/firestore';

/**
 * Writes in a transaction, which rejects when the server is unreachable. A plain write would wait
 * in memory, look saved, and be lost when the app closes.
 */
export function commitWrites(
  firestore: Firestore,
  write: (transaction: Transaction) => void,
): Promise<void> {
  return runTransaction(firestore, async (transaction) => write(transaction), { maxAttempts: 2 });
}
