import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import {
  Pressable as NativePressable,
  StyleSheet,
  View,
  type GestureResponderEvent,
  type PressableProps as NativePressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useAppTheme } from '../../styles/theme';
import { playHaptic } from '../../utils/haptics';

const PRESSED_OPACITY = 0.1;
const HOVERED_OPACITY = 0.05;
const DISABLED_OPACITY = 0.45;

export interface PressableProps extends Omit<NativePressableProps, 'style' | 'children'> {
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** Adds haptic feedback to a long press, and treats a right click in a browser as one. */
function useLongPress(onLongPress: PressableProps['onLongPress']): NativePressableProps {
  const wasLongPressed = useRef(false);
  if (!onLongPress) return {};

  const handlers = {
    onLongPress: (event: GestureResponderEvent) => {
      wasLongPressed.current = true;
      playHaptic('impact');
      onLongPress(event);
    },
    onTouchEnd: (event: GestureResponderEvent) => {
      // A browser would turn the release into a click on the sheet that the long press opened.
      if (wasLongPressed.current) event.preventDefault();
      wasLongPressed.current = false;
    },
    onContextMenu: (event: GestureResponderEvent) => {
      event.preventDefault();
      onLongPress(event);
    },
  };
  return handlers;
}

/** A button with press, hover and focus states. */
export function Pressable({
  style,
  children,
  onLongPress,
  ...pressableProps
}: PressableProps): ReactElement {
  const { colors } = useAppTheme();
  const [isHovered, setIsHovered] = useState(false);
  const longPressProps = useLongPress(onLongPress);
  const borderRadius = StyleSheet.flatten(style)?.borderRadius;

  return (
    <NativePressable
      role="button"
      delayLongPress={400}
      {...pressableProps}
      onHoverIn={() => setIsHovered(true)}
      onHoverOut={() => setIsHovered(false)}
      {...longPressProps}
      // A browser draws its keyboard focus ring with the outline properties.
      style={[
        { outlineColor: colors.primary },
        style,
        pressableProps.disabled && { opacity: DISABLED_OPACITY },
      ]}
    >
      {({ pressed }) => (
        <>
          {children}
          {(pressed || isHovered) && !pressableProps.disabled && (
            <View
              style={[
                styles.stateLayer,
                {
                  borderRadius,
                  backgroundColor: colors.onSurface,
                  opacity: pressed ? PRESSED_OPACITY : HOVERED_OPACITY,
                },
              ]}
            />
          )}
        </>
      )}
    </NativePressable>
  );
}

const styles = StyleSheet.create({
  stateLayer: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
