import type { ReactElement } from 'react';

import type { Membership } from '../../domain/entities';
import { Avatar } from '../common';

interface MemberAvatarProps {
  /** undefined for a deleted account. */
  member: Pick<Membership, 'userId' | 'displayName' | 'avatarUrl'> | undefined;
  size?: number;
}

export function MemberAvatar({ member, size }: MemberAvatarProps): ReactElement {
  return (
    <Avatar
      name={member?.displayName || '?'}
      colorKey={member?.userId ?? ''}
      imageUrl={member?.avatarUrl}
      size={size}
    />
  );
}
