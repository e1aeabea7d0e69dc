import { useTranslation } from 'react-i18next';
import type { IconName } from '../../components/common';
import type { InboxItem } from '../../sync/types';
import { getFirstName } from '../../domain/names';
import { useInvitationCount } from '../members/useInvitationCount';
import { useMembers } from '../sync';

const MAX_LISTED_NAMES = 3;

/** The line under a thread's title: its sync state and who it is shared with. */
export function useThreadStatus({ thread, membership, pendingCount }: InboxItem): {
  text: string;
  icon?: IconName;
} {
  const { t } = useTranslation('thread');
  const otherNames = useMembers(thread.id)
    .filter((member) => member.userId !== membership.userId)
    .map((member) => getFirstName(member.displayName))
    .filter(Boolean);
  const invitationCount = useInvitationCount(thread);
  const audience =
    invitationCount > 0
      ? t('status.invited', { count: invitationCount })
      : t('status.members', { count: thread.memberIds.length });

  if (thread.type === 'chat') {
    const canListNames =
      otherNames.length > 0 &&
      otherNames.length <= MAX_LISTED_NAMES &&
      otherNames.length === thread.memberIds.length - 1;
    return {
      text: canListNames ? t('status.namesAndYou', { names: otherNames.join(', ') }) : audience,
    };
  }
  if (pendingCount > 0)
    return { icon: 'cloud-upload-outline', text: t('status.pending', { count: pendingCount }) };
  if (membership.role === 'commenter')
    return { icon: 'comment-outline', text: t('status.readOnly', { audience }) };
  return { icon: 'cloud-check-outline', text: t('status.saved', { audience }) };
}
