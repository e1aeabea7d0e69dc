import { useLayoutEffect, useRef, type ReactElement, type ReactNode, type RefObject } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

interface FocusScopeProps {
  onEscape: () => void;
  children: ReactNode;
}

/** In a browser, moves the keyboard focus into `children`, keeps it there and handles Escape. */
export function FocusScope({ onEscape, children }: FocusScopeProps): ReactNode {
  const startRef = useRef<View>(null);
  const endRef = useRef<View>(null);
  if (Platform.OS !== 'web') return children;

  // The capture phase, because a text input stops its key events from bubbling.
  const keyHandlers = {
    onKeyDownCapture: (event: { key: string }) => {
      if (event.key === 'Escape') onEscape();
    },
  };

  return (
    <View style={styles.scope} {...keyHandlers}>
      <View tabIndex={0} onFocus={() => endRef.current?.focus()} />
      <InitialFocusTarget targetRef={startRef} />
      {children}
      <View ref={endRef} tabIndex={-1} style={styles.target} />
      <View tabIndex={0} onFocus={() => startRef.current?.focus()} />
    </View>
  );
}

/** Its effect runs before those of later siblings, so an input with `autoFocus` takes over. */
function InitialFocusTarget({ targetRef }: { targetRef: RefObject<View | null> }): ReactElement {
  useLayoutEffect(() => targetRef.current?.focus(), [targetRef]);
  return <View ref={targetRef} tabIndex={-1} style={styles.target} />;
}

const styles = StyleSheet.create({
  scope: { flex: 1 },
  target: { outlineStyle: 'solid', outlineWidth: 0 },
});
