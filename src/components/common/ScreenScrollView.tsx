import { useEffect, useRef, type ReactElement, type ReactNode, type RefObject } from 'react';
import {
  Platform,
  ScrollView,
  StyleSheet,
  TextInput,
  type LayoutChangeEvent,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { centeredColumn, spacing } from '../../styles/theme';

// Leaves the error or hint under a field visible too.
const FOCUSED_INPUT_MARGIN = 40;

interface ScreenScrollViewProps {
  /** Scrolls to this offset whenever it changes to a number. */
  targetOffset?: number;
  contentStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Scrolling content inside the gutter, centred at a readable width. */
export function ScreenScrollView({
  targetOffset,
  contentStyle,
  children,
}: ScreenScrollViewProps): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const scrollOffset = useRef(0);

  useEffect(() => {
    if (targetOffset !== undefined) scrollViewRef.current?.scrollTo({ y: targetOffset });
  }, [targetOffset]);

  // Android and browsers keep the focused input in view when the keyboard shrinks the screen.
  function revealFocusedInput({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (Platform.OS !== 'ios' || !contentRef.current) return;
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      contentRef.current,
      (_left, top, _width, height) => {
        const minimumOffset = top + height + FOCUSED_INPUT_MARGIN - layout.height;
        if (minimumOffset <= scrollOffset.current) return;
        scrollViewRef.current?.scrollTo({ y: minimumOffset, animated: false });
      },
    );
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      innerViewRef={contentRef as RefObject<View>}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => {
        scrollOffset.current = nativeEvent.contentOffset.y;
      }}
      onLayout={revealFocusedInput}
      contentContainerStyle={[styles.content, { paddingBottom: bottom + spacing.xl }, contentStyle]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    ...centeredColumn,
    padding: spacing.gutter,
  },
});
