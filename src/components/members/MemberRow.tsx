import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Membership } from '../../domain/entities';
import { radii, sizes } from '../../styles/theme';
import { getMemberLabel } from '../../utils/describeMember';
import { Pill, Pressable } from '../common';
import { MemberAvatar } from './MemberAvatar';
import { PersonRow } from './PersonRow';

interface MemberRowProps {
  member: Membership;
  isUser: boolean;
  /** True while a change to this member is in progress. */
  isBusy: boolean;
  /** Turns the role into a button. */
  onManage?: () => void;
}

export function MemberRow({ member, isUser, isBusy, onManage }: MemberRowProps): ReactElement {
  const { t } = useTranslation(['members', 'common']);
  const role = t(`role.${member.role}`);
  const name = getMemberLabel(member);
  return (
    <PersonRow
      avatar={<MemberAvatar member={member} />}
      title={isUser ? t('common:you') : name}
      subtitle={member.email}
      status={
        onManage ? (
          <Pressable
            aria-label={t('changeRole', { name, role })}
            disabled={isBusy}
            onPress={onManage}
            style={styles.roleButton}
          >
            <Pill label={role} trailingIcon="chevron-down" />
          </Pressable>
        ) : (
          <Pill label={role} tone={member.role === 'owner' ? 'primary' : 'neutral'} />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  roleButton: { minHeight: sizes.touchTarget, justifyContent: 'center', borderRadius: radii.card },
});
