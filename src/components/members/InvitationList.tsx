import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Invitation } from '../../domain/api';
import { spacing } from '../../styles/theme';
import { IconButton, RowGroup } from '../common';
import { AddressAvatar } from './AddressAvatar';
import { PERSON_AVATAR_SIZE, PersonRow } from './PersonRow';

interface InvitationListProps {
  invitations: readonly Invitation[];
  onWithdraw: (email: string) => void;
}

export function InvitationList({ invitations, onWithdraw }: InvitationListProps): ReactElement {
  const { t } = useTranslation('members');
  return (
    <RowGroup label={t('invited')} count={invitations.length} leadingWidth={PERSON_AVATAR_SIZE}>
      {invitations.map(({ id, email, role }) => (
        <PersonRow
          key={id}
          avatar={<AddressAvatar />}
          title={email}
          subtitle={t(`joinsAs.${role}`)}
          trailing={
            <IconButton
              icon="close"
              iconSize={20}
              color="onSurfaceVariant"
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
