import '../../functions/support/environment';

import { firestore } from '../../../functions/src/common/admin';

export async function countUserDocuments(
  collection: 'deviceTokens' | 'pushNotifications',
  userId: string,
) {
  return (await firestore.collection(collection).where('userId', '==', userId).get()).size;
}
