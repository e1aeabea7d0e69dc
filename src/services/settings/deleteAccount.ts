import { callFunction, type Firebase } from '../firebase';

/** Ends the account's access everywhere. The server erases its data afterwards. */
export async function deleteAccount(firebase: Firebase, userId: string): Promise<void> {
  await callFunction(firebase, 'deleteAccount', { userId });
}
