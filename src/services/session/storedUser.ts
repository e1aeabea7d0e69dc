import { userSchema, type User } from '../../domain/api';
import type { LocalStorage } from '../dependencies';

// Start-up renders from this copy, because Auth can block for 30 s on a stalled connection.
const USER_KEY = 'sheaf:user';

export async function loadStoredUser(storage: LocalStorage): Promise<User | null> {
  const text = await storage.getItem(USER_KEY);
  return text === null ? null : userSchema.parse(JSON.parse(text));
}

export function saveStoredUser(storage: LocalStorage, user: User): Promise<void> {
  return storage.setItem(USER_KEY, JSON.stringify(user));
}

export function removeStoredUser(storage: LocalStorage): Promise<void> {
  return storage.removeItem(USER_KEY);
}
