import { NavigationContext, NavigationRouteContext } from '@react-navigation/native';
import {
  use,
  useEffect,
  useEffectEvent,
  useLayoutEffect,
  type ReactElement,
  type ReactNode,
} from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView, KeyboardController } from 'react-native-keyboard-controller';
import { Portal } from 'react-native-paper';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAndroidBack } from '../../hooks/useAndroidBack';
import { spacing, useAppTheme } from '../../styles/theme';
import { FocusScope } from './FocusScope';
import { useRegisterOverlay } from './OverlayHost';

interface OverlayProps {
  /** The accessible name of the dialog. */
  label: string;
  alignment: 'bottom' | 'center';
  /** The backdrop's opacity, from 0 to 1. */
  progress: SharedValue<number>;
  /** Called for a press on the backdrop, Android's back button, or a change of screen. */
  onDismiss: () => void;
  children: ReactNode;
}

/** The modal layer under sheets and dialogs. It keeps `children` above the keyboard. */
export function Overlay({
  label,
  alignment,
  progress,
  onDismiss,
  children,
}: OverlayProps): ReactElement {
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  const navigation = use(NavigationContext);
  const route = use(NavigationRouteContext);
  const backdropStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  const dismissOverlay = useEffectEvent(onDismiss);

  // Runs before the portal mounts its children, so an input with autoFocus keeps the keyboard.
  useLayoutEffect(() => void KeyboardController.dismiss(), []);
  useEffect(() => navigation?.addListener('blur', () => dismissOverlay()), [navigation]);
  useAndroidBack(onDismiss);
  useRegisterOverlay();

  return (
    <Portal>
      {/* A portal renders outside its screen, so the screen's navigation is provided again. */}
      <NavigationContext value={navigation}>
        <NavigationRouteContext value={route}>
          <View
            role="dialog"
            aria-modal
            aria-label={label}
            onAccessibilityEscape={onDismiss}
            style={styles.fill}
          >
            <Animated.View
              style={[StyleSheet.absoluteFill, { backgroundColor: colors.backdrop }, backdropStyle]}
            />
            <FocusScope onEscape={onDismiss}>
              <KeyboardAvoidingView
                behavior="padding"
                // Only a sheet at the bottom has an inset of its own to slide under the keyboard.
                keyboardVerticalOffset={alignment === 'bottom' ? -insets.bottom : 0}
                style={styles.fill}
              >
                <View
                  style={[
                    styles.content,
                    styles[alignment],
                    { paddingTop: insets.top + spacing.md },
                    alignment === 'center' && {
                      paddingBottom: Math.max(insets.bottom, spacing.lg),
                    },
                  ]}
                >
                  <Pressable
                    testID="backdrop"
                    aria-hidden
                    tabIndex={-1}
                    onPress={onDismiss}
                    style={StyleSheet.absoluteFill}
                  />
                  {children}
                </View>
              </KeyboardAvoidingView>
            </FocusScope>
          </View>
        </NavigationRouteContext>
      </NavigationContext>
    </Portal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flex: 1, alignItems: 'center', overflow: 'hidden' },
  bottom: { justifyContent: 'flex-end' },
  center: { justifyContent: 'center', paddingHorizontal: spacing.lg },
});
