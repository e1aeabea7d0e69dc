import { StackActions, useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Header,
  OfflineBanner,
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
import { useLoadState, useMembers } from '../hooks/sync';
import { useIsOfflineSustained } from '../hooks/useIsOfflineSustained';
import type { RootScreenProps } from '../navigation/routes';
import { spacing } from '../styles/theme';
import type { InboxItem } from '../sync/types';
import { AddMemberForm } from './members/AddMemberForm';
import { MemberList } from './members/MemberList';
import { ThreadActionDialog } from './thread/ThreadActionDialog';
import { ThreadGuard } from './thread/ThreadGuard';
import { getMembersLink } from './thread/threadScreenLinks';

export function MembersScreen({ route }: RootScreenProps<'Members'>): ReactElement {
  return (
    <ThreadGuard threadId={route.params.threadId}>
      {(item) => <ThreadMembers item={item} />}
    </ThreadGuard>
  );
}

function ThreadMembers({ item }: { item: InboxItem }): ReactElement {
  const { thread, membership } = item;
  const { t } = useTranslation('members');
  const navigation = useNavigation();
  const isOffline = useIsOfflineSustained();
  const canManage = hasPermission(membership, 'manage');
  const members = useMembers(thread.id);
  const loadState = useLoadState(thread.id);
  const invitations = useInvitations(thread.id, canManage);
  const actions = useMemberActions(thread.id);
  const [isLeaving, setIsLeaving] = useState(false);
  const threadNoun = t(`threadNoun.${thread.type}`);
  const title = t(getMembersLink(item).name);

  return (
    <Screen header={<Header title={title} subtitle={thread.title} />}>
      {isOffline && <OfflineBanner message={t('offline')} />}
      <ScreenScrollView contentStyle={!canManage && styles.listOnly}>
        {canManage && (
          <AddMemberForm
            threadType={thread.type}
            excludedEmails={[...members, ...invitations].map(({ email }) => email)}
            actions={actions}
          />
        )}
        {loadState === 'loading' && <Skeleton count={3} style={styles.skeleton} />}
        {loadState === 'unavailable' && (
          <RowGroup label={t('members')} count={thread.memberIds.length}>
            <Row
              icon="cloud-off-outline"
              tone="warning"
              title={t('unavailable.title')}
              subtitle={t('unavailable.message')}
            />
          </RowGroup>
        )}
        {loadState === 'ready' && (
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
          <InvitationList
            invitations={invitations}
            busyEmail={actions.busyEmail}
            onWithdraw={actions.withdrawInvitation}
          />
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
  skeleton: { paddingHorizontal: 0, paddingBottom: 0 },
  hint: { marginTop: spacing.sm },
  leave: { marginTop: 20 },
});
