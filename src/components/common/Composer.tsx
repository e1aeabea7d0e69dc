import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type TextInputKeyPressEvent } from 'react-native';
import { sizes, spacing } from '../../styles/theme';
import { BottomBar } from './BottomBar';
import type { IconName } from './Icon';
import { IconButton } from './IconButton';
import { InputFrame } from './InputFrame';
import { LengthStatus } from './LengthStatus';
import type { TextInputProps } from './TextInput';
import { useAutoGrow } from './useAutoGrow';

const MAX_INPUT_HEIGHT = 132;

interface ComposerProps extends TextInputProps {
  value: string;
  /** Also the accessible name of the input. */
  placeholder: string;
  submitLabel: string;
  submitIcon?: IconName;
  /** Longer text stays in the input, with an error, and cannot be submitted. */
  lengthLimit: number;
  onSubmit: () => void;
  /** Shown above the input, for example suggestions. */
  accessory?: ReactNode;
}

/** True for Enter on a browser's keyboard. Native key events carry no `shiftKey`. */
function isSubmitKey({ nativeEvent }: TextInputKeyPressEvent): boolean {
  const isUnshifted = 'shiftKey' in nativeEvent && !nativeEvent.shiftKey;
  const isComposing = 'isComposing' in nativeEvent && nativeEvent.isComposing;
  return nativeEvent.key === 'Enter' && isUnshifted && !isComposing;
}

/** A bottom bar with a multiline input that grows, and a submit button. */
export function Composer({
  submitLabel,
  submitIcon = 'arrow-up',
  lengthLimit,
  onSubmit,
  accessory,
  ...inputProps
}: ComposerProps): ReactElement {
  const { value, placeholder } = inputProps;
  const autoGrowProps = useAutoGrow(value, styles.input);
  const { length } = value.trim();
  const canSubmit = length > 0 && length <= lengthLimit;

  function submitText(): void {
    if (canSubmit) onSubmit();
  }

  function handleKeyPress(event: TextInputKeyPressEvent): void {
    if (!isSubmitKey(event)) return;
    event.preventDefault();
    submitText();
  }

  return (
    <BottomBar>
      {accessory}
      <LengthStatus length={length} limit={lengthLimit} />
      <View style={styles.row}>
        <InputFrame
          aria-label={placeholder}
          submitBehavior="newline"
          onKeyPress={handleKeyPress}
          hasError={length > lengthLimit}
          frameStyle={styles.frame}
          {...autoGrowProps}
          {...inputProps}
        />
        <IconButton
          variant="primary"
          icon={submitIcon}
          label={submitLabel}
          isDisabled={!canSubmit}
          onPress={submitText}
        />
      </View>
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  frame: {
    flex: 1,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.gutter,
    borderRadius: sizes.touchTarget / 2,
  },
  input: { maxHeight: MAX_INPUT_HEIGHT, paddingVertical: 11 },
});
