import type { ReactElement } from 'react';
import { View } from 'react-native';
import { defineStyles, radii, sizes, useStyles } from '../../styles/theme';
import { Icon, type IconName } from './Icon';

interface IconAvatarProps {
  icon: IconName;
  size?: number;
}

/** An avatar's placeholder, for a row without a person. */
export function IconAvatar({ icon, size = sizes.avatar }: IconAvatarProps): ReactElement {
  const styles = useStyles(createStyles);
  return (
    <View style={[styles.avatar, { width: size, height: size }]}>
      <Icon name={icon} size={size / 2} color="onSurfaceVariant" />
    </View>
  );
}

const createStyles = defineStyles(({ colors }) => ({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.surfaceVariant,
  },
}));
