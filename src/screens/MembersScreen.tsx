import { StackActions, useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Banner,
  Header,
  Row,
  RowGroup,
  Screen,
  ScreenScrollView,
  Skeleton,
  Text,
} from '../components/common';
import { InvitationList } from '../components/members/InvitationList';
import { hasPermission } from '../domain/permissions';
import { useInvitations } from '../hooks/members/useInvitations';
import { useMemberActions } from '../hooks/members/useMemberActions';
import { useIsOnline, useMembers, useThread } from '../hooks/sync';
import type { RootScreenProps } from '../navigation/routes';
import { spacing } from '../styles/theme';
import type { InboxItem } from '../sync/types';
import { AddMemberForm } from './members/AddMemberForm';
import { MemberList } from './members/MemberList';
import { ThreadActionDialog } from './thread/ThreadActionDialog';
import { ThreadUnavailable } from './thread/ThreadUnavailable';

export function MembersScreen({ route }: RootScreenProps<'Members'>): ReactElement {
  const { threadId } = route.params;
  const item = useThread(threadId);
  return item ? <ThreadMembers item={item} /> : <ThreadUnavailable threadId={threadId} />;
}

function ThreadMembers({ item: { thread, membership } }: { item: InboxItem }): ReactElement {
  const { t } = useTranslation('members');
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const canManage = hasPermission(membership, 'manage');
  const members = useMembers(thread.id);
  const invitations = useInvitations(thread.id, canManage);
  const actions = useMemberActions(thread.id);
  const [isLeaving, setIsLeaving] = useState(false);
  const threadNoun = t(`threadNoun.${thread.type}`);
  const title = t(canManage && thread.type !== 'chat' ? 'share' : 'members');

  return (
    <Screen header={<Header title={title} subtitle={thread.title} />}>
      {!isOnline && <Banner icon="cloud-off-outline" message={t('offline')} />}
      <ScreenScrollView contentStyle={!canManage && styles.listOnly}>
        {canManage && (
          <AddMemberForm
            threadType={thread.type}
            excludedEmails={[...members, ...invitations].map(({ email }) => email)}
            actions={actions}
          />
        )}
        {members.length === 0 ? (
          <Skeleton count={3} />
        ) : (
          <MemberList
            members={members}
            userId={membership.userId}
            canManage={canManage}
            threadType={thread.type}
            actions={actions}
          />
        )}
        {!canManage && (
          <Text variant="secondary" color="onSurfaceVariant" style={styles.hint}>
            {t('onlyOwner')}
          </Text>
        )}
        {invitations.length > 0 && (
          <InvitationList invitations={invitations} onWithdraw={actions.withdrawInvitation} />
        )}
        <View style={styles.leave}>
          <RowGroup>
            <Row
              isDestructive
              icon="exit-to-app"
              title={t('leave', { threadNoun })}
              onPress={() => setIsLeaving(true)}
            />
          </RowGroup>
        </View>
      </ScreenScrollView>
      {isLeaving && (
        <ThreadActionDialog
          threadId={thread.id}
          action="leave"
          onClose={() => setIsLeaving(false)}
          onRemoved={() => navigation.dispatch(StackActions.popToTop())}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  listOnly: { paddingTop: 0 },
  hint: { marginTop: spacing.sm },
  leave: { marginTop: 20 },
});
