import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { SIGN_IN_CODE_LENGTH } from '../../domain/api';
import { defineStyles, radii, spacing, useStyles } from '../../styles/theme';
import { Text, TextInput } from '../common';

interface CodeInputProps {
  label: string;
  value: string;
  hasError: boolean;
  isDisabled: boolean;
  onChangeText: (text: string) => void;
  onSubmit: () => void;
}

/** One box for each digit, under a single invisible input, so that paste and autofill work. */
export function CodeInput({
  label,
  value,
  hasError,
  isDisabled,
  onChangeText,
  onSubmit,
}: CodeInputProps): ReactElement {
  const styles = useStyles(createStyles);
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = isFocused && !isDisabled ? value.length : -1;

  return (
    <View>
      <View aria-hidden style={styles.boxes}>
        {Array.from({ length: SIGN_IN_CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[
              styles.box,
              index === activeIndex && styles.activeBox,
              hasError && styles.invalidBox,
            ]}
          >
            {index === activeIndex ? (
              <View style={styles.caret} />
            ) : (
              <Text
                variant="screenTitle"
                weight="bold"
                color={isDisabled ? 'onSurfaceVariant' : 'onSurface'}
              >
                {value[index]}
              </Text>
            )}
          </View>
        ))}
      </View>
      <TextInput
        aria-label={label}
        autoFocus
        caretHidden
        autoComplete="one-time-code"
        inputMode="numeric"
        selectionColor="transparent"
        readOnly={isDisabled}
        value={value}
        onChangeText={onChangeText}
        onSubmitEditing={onSubmit}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={styles.input}
      />
    </View>
  );
}

const createStyles = defineStyles(({ colors }) => ({
  boxes: { flexDirection: 'row', gap: spacing.sm },
  box: {
    flex: 1,
    height: 58,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderColor: colors.outlineVariant,
    borderRadius: radii.card,
    backgroundColor: colors.surfaceVariant,
  },
  activeBox: { borderColor: colors.primary, backgroundColor: colors.surface },
  invalidBox: { borderColor: colors.error, backgroundColor: colors.errorContainer },
  caret: { width: 2, height: 26, borderRadius: 1, backgroundColor: colors.primary },
  // iOS sends no touches to a view whose opacity is 0.01 or less.
  input: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    color: 'transparent',
    opacity: 0.02,
  },
}));
