import { hasPermission } from '../../domain/permissions';
import type { InboxItem } from '../../sync/types';

// How a thread's header and menu show the screens that they lead to.

export const HISTORY_LINK = { name: 'history', icon: 'history', route: 'History' } as const;
const SHARE_LINK = { name: 'share', icon: 'account-plus-outline', route: 'Members' } as const;
const MEMBERS_LINK = {
  name: 'members',
  icon: 'account-multiple-outline',
  route: 'Members',
} as const;

/** "Share" for the owner of anything but a chat, and otherwise "Members". */
export function getMembersLink({
  thread,
  membership,
}: InboxItem): typeof SHARE_LINK | typeof MEMBERS_LINK {
  return thread.type !== 'chat' && hasPermission(membership, 'manage') ? SHARE_LINK : MEMBERS_LINK;
}
