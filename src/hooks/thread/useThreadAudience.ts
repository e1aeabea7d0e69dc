import { useTranslation } from 'react-i18next';
import { getFirstName } from '../../domain/names';
import type { InboxItem } from '../../sync/types';
import { useInvitationCount } from '../members/useInvitationCount';
import { useMembers } from '../sync';

const MAX_LISTED_NAMES = 3;

/** Who a thread is shared with, such as "4 members". Returns null while that is unknown. */
export function useThreadAudience({ thread, membership }: InboxItem): string | null {
  const { t } = useTranslation('thread');
  const invitationCount = useInvitationCount(thread);
  const otherNames = useMembers(thread.id)
    .filter((member) => member.userId !== membership.userId)
    .map((member) => getFirstName(member.displayName))
    .filter(Boolean);
  const memberCount = thread.memberIds.length;

  if (memberCount === 1) {
    if (invitationCount === null) return null;
    return invitationCount === 0
      ? t('audience.onlyYou')
      : t('audience.invited', { count: invitationCount });
  }
  const canListNames =
    otherNames.length === memberCount - 1 && otherNames.length <= MAX_LISTED_NAMES;
  return thread.type === 'chat' && canListNames
    ? t('audience.namesAndYou', { names: otherNames.join(', ') })
    : t('audience.members', { count: memberCount });
}
