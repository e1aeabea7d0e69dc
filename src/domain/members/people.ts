import { emailSchema } from '../api';
import type { Membership, Role } from '../entities';
import { normalizeText, parseTerms } from '../search';

/** Someone who can be added to a thread: a collaborator, a contact or a typed address. */
export type Person = { email: string; name: string; userId?: string; avatarUrl?: string | null };

const MAX_SUGGESTION_COUNT = 8;
const ROLE_RANKS: Record<Role, number> = { owner: 0, editor: 1, commenter: 2 };

export function toPerson({ email, displayName, userId, avatarUrl }: Membership): Person {
  return { email, name: displayName, userId, avatarUrl };
}

/** The user first, then by role, then by the time of joining. */
export function sortMembers(members: readonly Membership[], userId: string): Membership[] {
  const getRank = (member: Membership): number =>
    member.userId === userId ? -1 : ROLE_RANKS[member.role];
  return [...members].sort(
    (left, right) => getRank(left) - getRank(right) || left.joinedAt - right.joinedAt,
  );
}

/** Keeps the first person with each address. */
function deduplicatePeople(people: readonly Person[]): Person[] {
  const peopleByEmail = new Map<string, Person>();
  for (const person of people) {
    if (!peopleByEmail.has(person.email)) peopleByEmail.set(person.email, person);
  }
  return [...peopleByEmail.values()];
}

/** True if each word of `query` is in the name or starts the address, ignoring case and accents. */
export function matchesPerson({ name, email }: Person, query: string): boolean {
  const normalizedName = normalizeText(name);
  return parseTerms(query).every((term) => normalizedName.includes(term) || email.startsWith(term));
}

/** The known people who match `query`. A complete address is offered first, known or not. */
export function suggestPeople(
  knownPeople: readonly Person[],
  query: string,
  excludedEmails: readonly string[],
): Person[] {
  const { data: email } = emailSchema.safeParse(query);
  const typedPeople =
    email === undefined
      ? []
      : [knownPeople.find((person) => person.email === email) ?? { email, name: '' }];
  const matches = knownPeople.filter(
    (person) => !excludedEmails.includes(person.email) && matchesPerson(person, query),
  );
  return deduplicatePeople([...typedPeople, ...matches]).slice(0, MAX_SUGGESTION_COUNT);
}
