import type { ReactElement } from 'react';
import { View } from 'react-native';

import { defineStyles, radii, sizes, useStyles } from '../../styles/theme';
import { Icon, Pressable } from '../common';

interface TaskCheckboxProps {
  label: string;
  isChecked: boolean;
  /** Without it, the checkbox only shows the state. */
  onChange?: (isChecked: boolean) => void;
}

export function TaskCheckbox({ label, isChecked, onChange }: TaskCheckboxProps): ReactElement {
  const styles = useStyles(createStyles);
  if (!onChange) {
    return (
      <View
        accessible
        role="checkbox"
        aria-label={label}
        aria-checked={isChecked}
        aria-disabled
        style={styles.target}
      >
        <Icon
          name={isChecked ? 'check' : 'circle-medium'}
          color={isChecked ? 'primary' : 'onSurfaceVariant'}
        />
      </View>
    );
  }
  return (
    <Pressable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      style={styles.target}
    >
      <View style={[styles.circle, isChecked && styles.checkedCircle]}>
        {isChecked && <Icon name="check" size={16} color="onPrimary" />}
      </View>
    </Pressable>
  );
}

const createStyles = defineStyles(({ colors }) => ({
  target: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
  circle: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.outline,
    borderRadius: radii.round,
  },
  checkedCircle: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
