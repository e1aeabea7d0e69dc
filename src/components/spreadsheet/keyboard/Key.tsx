import { useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useStableCallback } from '../../../hooks/spreadsheet/useStableCallback';
import { useAppTheme, type ColorName } from '../../../styles/theme';
import { playHaptic } from '../../../utils/haptics';
import { Gradient, Icon, Pressable, Text, type IconName } from '../../common';

const REPEAT_INTERVAL_MS = 70;
const KEY_RADIUS = 9;
export const KEY_GAP = 6;

type KeyTone = 'plain' | 'accent' | 'primary';

const TONES: Record<KeyTone, { foreground: ColorName; background: ColorName }> = {
  plain: { foreground: 'onSurface', background: 'surface' },
  accent: { foreground: 'primary', background: 'primaryContainer' },
  primary: { foreground: 'onPrimary', background: 'primary' },
};

export type KeyProps = {
  /** The accessible name. */
  label: string;
  /** A character on the key. Without it, the key shows `icon` and `caption`. */
  symbol?: string;
  icon?: IconName;
  caption?: string;
  tone?: KeyTone;
  /** Set for a key that toggles. */
  isSelected?: boolean;
  isRepeating?: boolean;
  onPress(): void;
};

function Key({
  label,
  symbol,
  icon,
  caption,
  tone = 'plain',
  isSelected,
  isRepeating,
  onPress,
}: KeyProps): ReactElement {
  const { colors } = useAppTheme();
  const { foreground, background } = TONES[isSelected ? 'primary' : tone];
  const repeatTimer = useRef<ReturnType<typeof setInterval>>(undefined);

  const pressKey = useStableCallback(() => {
    playHaptic('selection');
    onPress();
  });
  const stopRepeating = useStableCallback(() => clearInterval(repeatTimer.current));
  useEffect(() => stopRepeating, [stopRepeating]);

  function startRepeating(): void {
    stopRepeating();
    onPress();
    repeatTimer.current = setInterval(pressKey, REPEAT_INTERVAL_MS);
  }

  // The target includes the gap around the key, so that no touch falls between two keys.
  return (
    <Pressable
      aria-label={label}
      aria-selected={isSelected}
      onPress={pressKey}
      onLongPress={isRepeating ? startRepeating : undefined}
      onPressOut={stopRepeating}
      style={styles.target}
    >
      <View style={[styles.key, { backgroundColor: colors[background] }]}>
        {tone === 'primary' && <Gradient borderRadius={KEY_RADIUS} />}
        {icon && <Icon name={icon} size={caption ? 19 : 23} color={foreground} />}
        {symbol !== undefined && (
          <Text
            weight="medium"
            color={foreground}
            maxFontSizeMultiplier={1.3}
            style={styles.symbol}
          >
            {symbol}
          </Text>
        )}
        {caption !== undefined && (
          <Text
            variant="secondary"
            weight="semibold"
            color={foreground}
            numberOfLines={1}
            maxFontSizeMultiplier={1.2}
            style={styles.caption}
          >
            {caption}
          </Text>
        )}
      </View>
    </Pressable>
  );
}

/** Rows of equally wide keys that fill their parent. */
export function KeyRows({ rows }: { rows: readonly (readonly KeyProps[])[] }): ReactElement {
  return (
    <View style={styles.rows}>
      {rows.map((keys, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {keys.map((key, keyIndex) => (
            <Key key={keyIndex} {...key} />
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { flex: 1, marginHorizontal: -KEY_GAP / 2, marginTop: KEY_GAP / 2 },
  row: { flex: 1, flexDirection: 'row' },
  target: { flex: 1, padding: KEY_GAP / 2, borderRadius: KEY_RADIUS + KEY_GAP / 2 },
  key: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 5,
    borderRadius: KEY_RADIUS,
  },
  symbol: { fontSize: 21, lineHeight: 26 },
  caption: { flexShrink: 1 },
});
