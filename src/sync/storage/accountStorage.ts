import { getOrCreate } from '../../domain/maps';
import type { KeyValueStorage } from '../ports';

// A key is `sheaf:<userId>:<group>:<name>`.
const SEPARATOR = ':';
// Android reads a multiGet's result through one cursor, so large requests are split.
const READ_KEY_COUNT = 200;
// What the server has no copy of. The last is the notification outbox's one key, which has no name.
const UNSENT_GROUPS = ['queue', 'drafts', 'notificationChanges'];

/** The prefix of every key that belongs to `userId`. `eraseAccountStorage` removes them all. */
export function getAccountKeyPrefix(userId: string): string {
  return `sheaf${SEPARATOR}${userId}${SEPARATOR}`;
}

function parseKey(key: string, prefix: string): { group: string; name: string } {
  const [group = '', ...nameParts] = key.slice(prefix.length).split(SEPARATOR);
  return { group, name: nameParts.join(SEPARATOR) };
}

/**
 * With `keepUnsent`, the `UNSENT_GROUPS` stay for the account's next sign-in. Resolves to whether
 * anything stayed.
 */
export async function eraseAccountStorage(
  storage: KeyValueStorage,
  userId: string,
  { keepUnsent }: { keepUnsent: boolean },
): Promise<boolean> {
  const prefix = getAccountKeyPrefix(userId);
  const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
  const listKeys = (...groups: string[]): string[] =>
    keys.filter((key) => groups.includes(parseKey(key, prefix).group));
  const hasUnsent = keepUnsent && listKeys(...UNSENT_GROUPS).length > 0;
  // The device id stays with the queue, since the server recognizes a resent batch by it.
  const keptKeys = new Set(hasUnsent ? listKeys(...UNSENT_GROUPS, 'device') : []);

  // If this is interrupted, no cursor may outlive its data, and no operation its device id.
  for (const erasedKeys of [listKeys('cursors', 'queue'), keys]) {
    const removedKeys = erasedKeys.filter((key) => !keptKeys.has(key));
    if (removedKeys.length > 0) await storage.multiRemove(removedKeys);
  }
  return hasUnsent;
}

/** One account's values, in groups that are read whole. */
export type AccountStorage = {
  hasGroup(group: string): boolean;
  listGroups(): string[];
  readGroup(group: string): Promise<Map<string, string>>;
  write(group: string, entries: readonly (readonly [name: string, value: string])[]): Promise<void>;
  remove(group: string, names: readonly string[]): Promise<void>;
  removeGroup(group: string): Promise<void>;
};

export async function openAccountStorage(
  storage: KeyValueStorage,
  userId: string,
): Promise<AccountStorage> {
  const prefix = getAccountKeyPrefix(userId);
  const namesByGroup = new Map<string, Set<string>>();
  const getNames = (group: string): Set<string> =>
    getOrCreate(namesByGroup, group, () => new Set());
  const formatKey = (group: string, name: string): string => prefix + group + SEPARATOR + name;

  for (const key of await storage.getAllKeys()) {
    if (!key.startsWith(prefix)) continue;
    const { group, name } = parseKey(key, prefix);
    getNames(group).add(name);
  }

  async function remove(group: string, names: readonly string[]): Promise<void> {
    const storedNames = names.filter((name) => getNames(group).has(name));
    if (storedNames.length === 0) return;
    await storage.multiRemove(storedNames.map((name) => formatKey(group, name)));
    for (const name of storedNames) getNames(group).delete(name);
  }

  return {
    hasGroup: (group) => getNames(group).size > 0,
    listGroups: () => [...namesByGroup.keys()],
    async readGroup(group) {
      const keys = [...getNames(group)].map((name) => formatKey(group, name));
      const nameOffset = formatKey(group, '').length;
      const values = new Map<string, string>();
      for (let start = 0; start < keys.length; start += READ_KEY_COUNT) {
        for (const [key, value] of await storage.multiGet(
          keys.slice(start, start + READ_KEY_COUNT),
        )) {
          if (value !== null) values.set(key.slice(nameOffset), value);
        }
      }
      return values;
    },
    async write(group, entries) {
      if (entries.length === 0) return;
      // Recorded first, because a write that fails may still have stored some of the entries.
      for (const [name] of entries) getNames(group).add(name);
      await storage.multiSet(entries.map(([name, value]) => [formatKey(group, name), value]));
    },
    remove,
    removeGroup: (group) => remove(group, [...getNames(group)]),
  };
}
