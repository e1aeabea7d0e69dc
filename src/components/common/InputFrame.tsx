import { useState, type ReactElement, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { defineStyles, radii, sizes, spacing, useStyles } from '../../styles/theme';
import { TextInput, type TextInputProps } from './TextInput';

interface InputFrameProps extends TextInputProps {
  leading?: ReactNode;
  trailing?: ReactNode;
  hasError?: boolean;
  frameStyle?: StyleProp<ViewStyle>;
}

/** A text input in a filled frame whose border shows focus and errors. */
export function InputFrame({
  leading,
  trailing,
  hasError,
  frameStyle,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: InputFrameProps): ReactElement {
  const styles = useStyles(createStyles);
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View
      style={[styles.frame, isFocused && styles.focused, hasError && styles.invalid, frameStyle]}
    >
      {leading}
      <TextInput
        {...inputProps}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, style]}
      />
      {trailing}
    </View>
  );
}

const createStyles = defineStyles(({ colors }) => ({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.field,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.surfaceVariant,
    borderRadius: radii.card,
    backgroundColor: colors.surfaceVariant,
  },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.error, backgroundColor: colors.errorContainer },
  input: { flex: 1, alignSelf: 'stretch', paddingVertical: 10 },
}));
