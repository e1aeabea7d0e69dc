import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet, ConfirmDialog, RowGroup, type SheetAction } from '../../components/common';
import { MemberRow } from '../../components/members/MemberRow';
import { PERSON_AVATAR_SIZE } from '../../components/members/PersonRow';
import { grantableRoleSchema } from '../../domain/api';
import type { Membership, ThreadType } from '../../domain/entities';
import { sortMembers } from '../../domain/members/people';
import type { MemberActions } from '../../hooks/members/useMemberActions';
import { getMemberLabel } from '../../utils/describeMember';

const ROLE_ICONS = { editor: 'pencil-outline', commenter: 'comment-outline' } as const;

interface MemberListProps {
  members: readonly Membership[];
  userId: string;
  canManage: boolean;
  threadType: ThreadType;
  actions: MemberActions;
}

export function MemberList({
  members,
  userId,
  canManage,
  threadType,
  actions,
}: MemberListProps): ReactElement {
  const { t } = useTranslation(['members', 'common']);
  const [menuMember, setMenuMember] = useState<Membership | null>(null);
  const [memberToRemove, setMemberToRemove] = useState<Membership | null>(null);
  const threadNoun = t(`threadNoun.${threadType}`);

  function listMenuActions(member: Membership): SheetAction[] {
    const roleActions = grantableRoleSchema.options.map((role) => ({
      label: t(`role.${role}`),
      subtitle: t(`roleHint.${role}`, { context: threadType, threadNoun }),
      icon: ROLE_ICONS[role],
      isSelected: member.role === role,
      onPress: () => {
        if (member.role !== role) void actions.changeRole(member, role);
      },
    }));
    return [
      ...roleActions,
      {
        label: t('remove', { threadNoun }),
        icon: 'account-remove-outline',
        isDestructive: true,
        onPress: () => setMemberToRemove(member),
      },
    ];
  }

  return (
    <>
      <RowGroup label={t('members')} count={members.length} leadingWidth={PERSON_AVATAR_SIZE}>
        {sortMembers(members, userId).map((member) => (
          <MemberRow
            key={member.userId}
            member={member}
            isUser={member.userId === userId}
            isBusy={member.email === actions.busyEmail}
            onManage={
              canManage && member.userId !== userId ? () => setMenuMember(member) : undefined
            }
          />
        ))}
      </RowGroup>
      {menuMember && (
        <ActionSheet
          title={getMemberLabel(menuMember)}
          subtitle={menuMember.email}
          actions={listMenuActions(menuMember)}
          onClose={() => setMenuMember(null)}
        />
      )}
      {memberToRemove && (
        <ConfirmDialog
          isDestructive
          title={t('removeDialog.title', { name: getMemberLabel(memberToRemove) })}
          message={t('removeDialog.message')}
          confirmLabel={t('common:remove')}
          onConfirm={() => {
            setMemberToRemove(null);
            void actions.removeMember(memberToRemove);
          }}
          onClose={() => setMemberToRemove(null)}
        />
      )}
    </>
  );
}
