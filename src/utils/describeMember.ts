import type { Membership } from '../domain/entities';
import { getFirstName, getPersonLabel } from '../domain/names';
import { i18n } from '../locales';

/** The first name of `member`, who is undefined or nameless after deleting their account. */
export function describeMember(member: Pick<Membership, 'displayName'> | undefined): string {
  return getFirstName(member?.displayName ?? '') || i18n.t('chat:formerMember');
}

/** The full name of `member`, or their address until they have one. */
export function getMemberLabel({ displayName, email }: Membership): string {
  return getPersonLabel({ name: displayName, email });
}
