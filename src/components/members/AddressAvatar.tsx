import type { ReactElement } from 'react';
import { View } from 'react-native';

import { defineStyles, radii, useStyles } from '../../styles/theme';
import { Icon } from '../common';
import { PERSON_AVATAR_SIZE } from './PersonRow';

/** The avatar of someone who is known only by an email address. */
export function AddressAvatar(): ReactElement {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.avatar}>
      <Icon name="email-outline" size={20} color="onSurfaceVariant" />
    </View>
  );
}

const createStyles = defineStyles(({ colors }) => ({
  avatar: {
    width: PERSON_AVATAR_SIZE,
    height: PERSON_AVATAR_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.surfaceVariant,
  },
}));
