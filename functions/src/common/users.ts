import type { DocumentReference, Transaction } from 'firebase-admin/firestore';
import type { User } from '../../../src/domain/api';
import { firestore } from './admin';
import { queryByField } from './queries';

export function getUserReference(userId: string): DocumentReference {
  return firestore.collection('users').doc(userId);
}

export async function findUserByEmail(
  transaction: Transaction,
  email: string,
): Promise<User | undefined> {
  const query = queryByField('users', 'email', '==', email).limit(1);
  return (await transaction.get(query)).docs[0]?.data() as User | undefined;
}
