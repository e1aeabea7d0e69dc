import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes, spacing, useAppTheme } from '../../styles/theme';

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

interface ScreenScrollViewProps {
  contentStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Scrolling content inside the gutter, centred at a readable width. */
export function ScreenScrollView({ contentStyle, children }: ScreenScrollViewProps): ReactElement {
  const { bottom } = useSafeAreaInsets();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[
        styles.scrollContent,
        { paddingBottom: bottom + spacing.xl },
        contentStyle,
      ]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  scrollContent: {
    flexGrow: 1,
    width: '100%',
    maxWidth: sizes.contentWidth,
    alignSelf: 'center',
    padding: spacing.gutter,
  },
});
