import { useRef, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, type LayoutChangeEvent } from 'react-native';

import { spacing } from '../../styles/theme';

interface DiscussionScrollViewProps {
  commentCount: number;
  children: ReactNode;
}

/** Scrolls to the end when it opens, when a comment is added and when the keyboard shortens it. */
export function DiscussionScrollView({
  commentCount,
  children,
}: DiscussionScrollViewProps): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const previousCountRef = useRef(0);
  const previousHeightRef = useRef(0);

  function handleContentSizeChange(): void {
    if (commentCount > previousCountRef.current) {
      scrollViewRef.current?.scrollToEnd({ animated: previousCountRef.current > 0 });
    }
    previousCountRef.current = commentCount;
  }

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (layout.height < previousHeightRef.current)
      scrollViewRef.current?.scrollToEnd({ animated: false });
    previousHeightRef.current = layout.height;
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      onContentSizeChange={handleContentSizeChange}
      onLayout={handleLayout}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, padding: spacing.gutter, paddingTop: spacing.xs },
});
