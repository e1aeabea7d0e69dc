import type { ReactElement } from 'react';

import { defineStyles, sizes, useStyles } from '../../styles/theme';
import { Icon, type IconName } from '../common/Icon';
import { Pressable } from '../common/Pressable';

interface ToolbarButtonProps {
  icon: IconName;
  label: string;
  /** Makes the button a toggle. */
  isActive?: boolean;
  isDisabled?: boolean;
  onPress: () => void;
}

export function ToolbarButton({
  icon,
  label,
  isActive,
  isDisabled,
  onPress,
}: ToolbarButtonProps): ReactElement {
  const styles = useStyles(createStyles);
  return (
    <Pressable
      role={isActive === undefined ? 'button' : 'switch'}
      aria-label={label}
      aria-checked={isActive}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.button, isActive && styles.activeButton]}
    >
      <Icon name={icon} size={23} color={isActive ? 'primary' : 'onSurface'} />
    </Pressable>
  );
}

const createStyles = defineStyles(({ colors }) => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 10,
  },
  activeButton: { backgroundColor: colors.primaryContainer },
}));
