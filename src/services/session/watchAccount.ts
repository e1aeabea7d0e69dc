import { onAuthStateChanged } from 'firebase/auth';
import { doc, onSnapshot } from 'firebase/firestore';

import { userSchema, type User } from '../../domain/api';
import { createRetryTimer } from '../../sync/retryTimer';
import { SYSTEM_RUNTIME } from '../../sync/runtime';
import type { Unsubscribe } from '../../sync/types';
import type { Dependencies } from '../dependencies';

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
  const retryTimer = createRetryTimer(SYSTEM_RUNTIME, listenToUser);
  let unsubscribeFromUser: Unsubscribe;

  function listenToUser(): void {
    unsubscribeFromUser = onSnapshot(
      doc(firestore, 'users', userId),
      { includeMetadataChanges: true },
      (snapshot) => {
        if (snapshot.exists()) observer.onUserChange(userSchema.parse(snapshot.data()));
        else if (!snapshot.metadata.fromCache) observer.onDeletion();
      },
      retryTimer.schedule,
    );
  }

  listenToUser();
  const unsubscribeFromAuth = onAuthStateChanged(auth, (authUser) => {
    if (authUser?.uid !== userId) observer.onCredentialLoss();
  });
  return () => {
    retryTimer.reset();
    unsubscribeFromUser();
    unsubscribeFromAuth();
  };
}
