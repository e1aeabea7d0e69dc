import type { Membership } from '../domain/entities';
import { getFirstName } from '../domain/names';
import { i18n } from '../locales';

/** The first name of `member`, who is undefined or nameless after deleting their account. */
export function describeMember(member: Pick<Membership, 'displayName'> | undefined): string {
  return getFirstName(member?.displayName ?? '') || i18n.t('chat:formerMember');
}
