import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Invitation } from '../../domain/api';
import { spacing } from '../../styles/theme';
import { CloseButton, IconAvatar, RowGroup } from '../common';
import { PERSON_AVATAR_SIZE, PersonRow } from './PersonRow';

interface InvitationListProps {
  invitations: readonly Invitation[];
  /** The address whose withdrawal is in progress. */
  busyEmail: string | null;
  onWithdraw: (email: string) => void;
}

export function InvitationList({
  invitations,
  busyEmail,
  onWithdraw,
}: InvitationListProps): ReactElement {
  const { t } = useTranslation('members');
  return (
    <RowGroup label={t('invited')} count={invitations.length} leadingWidth={PERSON_AVATAR_SIZE}>
      {invitations.map(({ id, email, role }) => (
        <PersonRow
          key={id}
          avatar={<IconAvatar icon="email-outline" />}
          title={email}
          subtitle={t(`joinsAs.${role}`)}
          trailing={
            <CloseButton
              isDisabled={email === busyEmail}
              label={t('withdraw', { email })}
              onPress={() => onWithdraw(email)}
              style={styles.button}
            />
          }
        />
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({ button: { marginHorizontal: -spacing.sm } });
