import { type ReactElement, useRef, useState } from 'react';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';
import { spacing } from '../../styles/theme';
import { playHaptic } from '../../utils/haptics';
import { Text } from '../common';

export const SECTION_INDEX_WIDTH = 28;
const LABEL_HEIGHT = 16;

interface SectionIndexProps {
  titles: readonly string[];
  onSelect: (title: string) => void;
}

/** The initials along the edge of a long list. A screen reader has the search field instead. */
export function SectionIndex({ titles, onSelect }: SectionIndexProps): ReactElement {
  const [availableHeight, setAvailableHeight] = useState(Infinity);
  const drag = useRef({ top: 0, titleIndex: -1 });
  // Titles that get no label are still reached by dragging.
  const step = Math.max(1, Math.ceil((titles.length * LABEL_HEIGHT) / availableHeight));
  const labels = titles.filter((_, index) => index % step === 0);

  function selectTitle({ nativeEvent: { pageY } }: GestureResponderEvent): void {
    const index = Math.floor(((pageY - drag.current.top) / LABEL_HEIGHT) * step);
    const titleIndex = Math.min(Math.max(index, 0), titles.length - 1);
    if (titleIndex === drag.current.titleIndex) return;
    drag.current.titleIndex = titleIndex;
    playHaptic('selection');
    onSelect(titles[titleIndex] ?? '');
  }

  function startDrag(event: GestureResponderEvent): void {
    const { pageY, locationY } = event.nativeEvent;
    drag.current = { top: pageY - locationY, titleIndex: -1 };
    selectTitle(event);
  }

  return (
    <View
      aria-hidden
      style={styles.frame}
      onLayout={({ nativeEvent }) =>
        setAvailableHeight(Math.max(nativeEvent.layout.height, LABEL_HEIGHT))
      }
    >
      <View
        testID="section-index"
        style={styles.track}
        onStartShouldSetResponder={() => true}
        onResponderTerminationRequest={() => false}
        onResponderGrant={startDrag}
        onResponderMove={selectTitle}
      >
        {labels.map((label) => (
          <Text
            key={label}
            variant="caption"
            weight="semibold"
            color="primary"
            isCentered
            allowFontScaling={false}
            style={styles.label}
          >
            {label}
          </Text>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    position: 'absolute',
    top: spacing.sm,
    right: 0,
    bottom: spacing.sm,
    width: SECTION_INDEX_WIDTH,
    justifyContent: 'center',
  },
  // With the track as the only target, `locationY` is measured from its top.
  track: { pointerEvents: 'box-only', userSelect: 'none' },
  label: { height: LABEL_HEIGHT, lineHeight: LABEL_HEIGHT },
});
