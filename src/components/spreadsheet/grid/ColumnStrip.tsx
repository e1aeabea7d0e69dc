import { useMemo, useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useScrollOffset } from 'react-native-reanimated';

import type { Point } from '../../../domain/spreadsheet/gridGeometry';
import type { GridViewport } from '../../../hooks/spreadsheet/useGridViewport';
import { useStableCallback } from '../../../hooks/spreadsheet/useStableCallback';
import { createDragGesture } from './dragGesture';

/** How long a flick keeps its speed. */
const FLING_SECONDS = 0.2;

type ColumnStripProps = { viewport: GridViewport; headers: ReactNode; children: ReactNode };

/** The column headers and the frozen row. It follows the body's horizontal scroll on the UI thread. */
export function ColumnStrip({ viewport, headers, children }: ColumnStripProps): ReactElement {
  const { horizontalScrollRef, getScroll } = viewport;
  const scrollX = useScrollOffset(horizontalScrollRef);
  const followStyle = useAnimatedStyle(() => ({ transform: [{ translateX: -scrollX.get() }] }));

  const startX = useRef(0);
  const scrollTo = (x: number, animated: boolean): void =>
    horizontalScrollRef.current?.scrollTo({ x: Math.max(0, x), animated });
  const onStart = useStableCallback(() => void (startX.current = getScroll().x));
  const onMove = useStableCallback(({ x }: Point) => scrollTo(startX.current - x, false));
  const onEnd = useStableCallback(({ x }: Point) =>
    scrollTo(getScroll().x - x * FLING_SECONDS, true),
  );
  const gesture = useMemo(
    () => createDragGesture({ onStart, onMove, onEnd }).minDistance(12),
    [onStart, onMove, onEnd],
  );

  return (
    <View style={styles.strip}>
      <Animated.View style={[styles.content, followStyle]}>
        <GestureDetector gesture={gesture}>
          <View collapsable={false}>{headers}</View>
        </GestureDetector>
        {children}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flex: 1, overflow: 'hidden' },
  content: { position: 'absolute' },
});
