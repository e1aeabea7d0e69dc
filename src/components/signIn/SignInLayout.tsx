import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { fontScaleLimits, sizes, spacing } from '../../styles/theme';
import { Screen, ScreenScrollView, Text } from '../common';
import { AppMark } from '../common/AppMark';

// Lets an address wrap before its "@", and not inside a word.
const ZERO_WIDTH_SPACE = '\u200B';

interface SignInLayoutProps {
  title: string;
  message: string;
  /** Shown in bold under `message`. */
  email?: string;
  children: ReactNode;
}

export function SignInLayout({ title, message, email, children }: SignInLayoutProps): ReactElement {
  // The mark is hidden with the keyboard or large text, so that the button stays visible.
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  const isLargeText = useIsLargeText();
  return (
    <Screen background="surface">
      <ScreenScrollView contentStyle={styles.content}>
        <View style={styles.upperSpace} />
        <View style={styles.introduction}>
          {!isKeyboardVisible && !isLargeText && <AppMark />}
          <View style={styles.text}>
            <Text role="heading" variant="screenTitle" isCentered style={styles.title}>
              {title}
            </Text>
            <Text color="onSurfaceVariant" isCentered>
              {message}
            </Text>
            {email !== undefined && (
              <Text variant="rowTitle" isCentered maxFontSizeMultiplier={fontScaleLimits.chrome}>
                {isLargeText ? email.replace('@', `${ZERO_WIDTH_SPACE}@`) : email}
              </Text>
            )}
          </View>
        </View>
        <View style={styles.form}>{children}</View>
        <View style={styles.lowerSpace} />
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { maxWidth: sizes.formWidth, paddingHorizontal: spacing.lg },
  upperSpace: { flexGrow: 1 },
  lowerSpace: { flexGrow: 2 },
  introduction: { alignItems: 'center', gap: spacing.lg },
  text: { alignSelf: 'stretch' },
  title: { marginBottom: 6 },
  form: { gap: spacing.gutter, marginTop: 28 },
});
