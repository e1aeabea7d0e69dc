import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { FieldError } from './FieldError';
import { Icon, type IconName } from './Icon';
import { InputFrame } from './InputFrame';
import { Text } from './Text';
import type { TextInputProps } from './TextInput';

interface TextFieldProps extends TextInputProps {
  label: string;
  icon?: IconName;
  hint?: string;
  error?: string | null;
}

export function TextField({
  label,
  icon,
  hint,
  error,
  ...inputProps
}: TextFieldProps): ReactElement {
  return (
    <View style={styles.field}>
      <Text variant="secondary" weight="semibold">
        {label}
      </Text>
      <InputFrame
        aria-label={label}
        hasError={Boolean(error)}
        leading={icon && <Icon name={icon} size={20} color="onSurfaceVariant" />}
        {...inputProps}
      />
      {error ? <FieldError message={error} /> : null}
      {hint && !error ? (
        <Text variant="secondary" color="onSurfaceVariant">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: 6 } });
