import type { Membership } from '../entities';
import { getFirstName } from '../names';

export type NamedMember = Pick<Membership, 'userId' | 'displayName'>;

type MentionRange = { start: number; end: number; userIds: string[] };

/** An unfinished mention: `start` is the index of its "@" and `end` is the caret's. */
type MentionQuery = { start: number; end: number; prefix: string };

const WORD_CHARACTER = /[\p{L}\p{N}_]/u;
const TRAILING_MENTION = /(?:^|[^\p{L}\p{N}_])@([^\s@]*)$/u;

/** Each member's first name, or their full name where another member shares the first. */
export function getShortNames(members: readonly NamedMember[]): Map<string, string> {
  const counts = new Map<string, number>();
  for (const { displayName } of members) {
    const key = getFirstName(displayName).toLowerCase();
    counts.set(key, (counts.get(key) ?? 0) + 1);
  }
  return new Map(
    members.map(({ userId, displayName }) => {
      const firstName = getFirstName(displayName);
      return [userId, counts.get(firstName.toLowerCase()) === 1 ? firstName : displayName];
    }),
  );
}

function isNameAt(text: string, index: number, name: string): boolean {
  const end = index + name.length;
  return (
    name !== '' &&
    text.slice(index, end).toLowerCase() === name.toLowerCase() &&
    !WORD_CHARACTER.test(text.charAt(end))
  );
}

/** Finds each "@" that starts a word and precedes a full or short name. The longest name wins. */
export function findMentions(text: string, members: readonly NamedMember[]): MentionRange[] {
  const shortNames = getShortNames(members);
  const candidates = members
    .flatMap(({ userId, displayName }) =>
      [...new Set([displayName, shortNames.get(userId) ?? ''])].map((name) => ({ userId, name })),
    )
    .sort((left, right) => right.name.length - left.name.length);

  const mentions: MentionRange[] = [];
  for (const { index: start } of text.matchAll(/@/g)) {
    if (WORD_CHARACTER.test(text.charAt(start - 1))) continue;
    const matches = candidates.filter(({ name }) => isNameAt(text, start + 1, name));
    const nameLength = matches[0]?.name.length;
    if (nameLength === undefined) continue;
    const userIds = matches
      .filter(({ name }) => name.length === nameLength)
      .map(({ userId }) => userId);
    mentions.push({ start, end: start + 1 + nameLength, userIds });
  }
  return mentions;
}

export function listMentionIds(text: string, members: readonly NamedMember[]): string[] {
  return [...new Set(findMentions(text, members).flatMap((mention) => mention.userIds))];
}

export function findMentionQuery(text: string, caretIndex: number): MentionQuery | null {
  const prefix = TRAILING_MENTION.exec(text.slice(0, caretIndex))?.[1];
  if (prefix === undefined) return null;
  return { start: caretIndex - prefix.length - 1, end: caretIndex, prefix };
}

export function insertMention(text: string, query: MentionQuery, name: string): string {
  return `${text.slice(0, query.start)}@${name} ${text.slice(query.end).replace(/^ /, '')}`;
}
