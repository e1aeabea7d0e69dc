import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppTheme } from '../../styles/theme';

interface ScreenProps {
  /** A `Header` or `TabHeader`. */
  header?: ReactNode;
  background?: 'background' | 'surface';
  children: ReactNode;
}

/**
 * The container of every screen. It applies the top and side insets and shrinks above the
 * keyboard. `ScreenScrollView` and `BottomBar` apply the bottom inset.
 */
export function Screen({ header, background = 'background', children }: ScreenProps): ReactElement {
  const { colors } = useAppTheme();
  const { top, left, right, bottom } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the bottom inset, so the content's own inset slides under it.
      keyboardVerticalOffset={-bottom}
      style={[styles.fill, { backgroundColor: colors.surface }]}
    >
      <View style={[styles.fill, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
        {header}
        <View style={[styles.fill, { backgroundColor: colors[background] }]}>{children}</View>
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
