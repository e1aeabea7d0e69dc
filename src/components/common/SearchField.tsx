import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { sizes } from '../../styles/theme';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { InputFrame } from './InputFrame';
import type { TextInputProps } from './TextInput';

interface SearchFieldProps extends TextInputProps {
  /** Also the accessible name. */
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField(inputProps: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const { placeholder, value, onChangeText } = inputProps;
  return (
    <InputFrame
      aria-label={placeholder}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      leading={<Icon name="magnify" color="onSurfaceVariant" />}
      trailing={
        value !== '' && (
          <IconButton
            icon="close-circle"
            iconSize={18}
            color="onSurfaceVariant"
            label={t('clear')}
            onPress={() => onChangeText('')}
          />
        )
      }
      frameStyle={styles.frame}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({ frame: { minHeight: sizes.touchTarget + 2, paddingRight: 0 } });
