import { onAuthStateChanged } from 'firebase/auth';
import { doc, onSnapshot } from 'firebase/firestore';

import { userSchema, type User } from '../../domain/api';
import type { Unsubscribe } from '../../sync/types';
import type { Dependencies } from '../dependencies';
import { listenWithRetry } from '../listenWithRetry';

export type AccountObserver = {
  onUserChange(user: User): void;
  /** The server has deleted the account. */
  onDeletion(): void;
  /** Auth no longer accepts this device's credentials. */
  onCredentialLoss(): void;
};

export function watchAccount(
  { firebase: { auth, firestore } }: Dependencies,
  userId: string,
  observer: AccountObserver,
): Unsubscribe {
  const unsubscribeFromUser = listenWithRetry((onError) =>
    onSnapshot(
      doc(firestore, 'users', userId),
      { includeMetadataChanges: true },
      (snapshot) => {
        if (snapshot.exists()) observer.onUserChange(userSchema.parse(snapshot.data()));
        else if (!snapshot.metadata.fromCache) observer.onDeletion();
      },
      onError,
    ),
  );
  const unsubscribeFromAuth = onAuthStateChanged(auth, (authUser) => {
    if (authUser?.uid !== userId) observer.onCredentialLoss();
  });
  return () => {
    unsubscribeFromUser();
    unsubscribeFromAuth();
  };
}
