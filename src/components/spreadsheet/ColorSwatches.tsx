import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CELL_COLORS, type CellColor } from '../../domain/fields';
import { getCellPalette } from '../../styles/cellColors';
import { defineStyles, radii, sizes, spacing, useAppTheme, useStyles } from '../../styles/theme';
import { Icon, Pressable, Text } from '../common';
import { HorizontalScrollView } from './HorizontalScrollView';

const SWATCH_SIZE = 32;

type ColorSwatchesProps = {
  kind: 'text' | 'fill';
  value: CellColor | null;
  onChange(color: CellColor | null): void;
};

export function ColorSwatches({ kind, value, onChange }: ColorSwatchesProps): ReactElement {
  const { t } = useTranslation('spreadsheet');
  const styles = useStyles(createStyles);
  const { colors, dark } = useAppTheme();
  const palette = getCellPalette(dark);
  const title = t(`format.${kind}Color`);

  return (
    <View role="radiogroup" aria-label={title}>
      <Text
        variant="sectionLabel"
        color="onSurfaceVariant"
        maxFontSizeMultiplier={1.3}
        style={styles.title}
      >
        {title}
      </Text>
      <HorizontalScrollView style={styles.scroller} contentContainerStyle={styles.swatches}>
        {[null, ...CELL_COLORS].map((color) => (
          <Pressable
            key={color ?? 'none'}
            role="radio"
            aria-label={`${title}, ${t(`format.colors.${color ?? 'none'}`)}`}
            aria-checked={color === value}
            onPress={() => onChange(color)}
            style={styles.target}
          >
            <View
              style={[
                styles.swatch,
                kind === 'fill' &&
                  color && {
                    backgroundColor: palette[color].fill,
                    borderColor: `${palette[color].text}55`,
                  },
                color === value && styles.selectedSwatch,
              ]}
            >
              {kind === 'text' && (
                <Text
                  weight="bold"
                  allowFontScaling={false}
                  style={{ color: color ? palette[color].text : colors.onSurface }}
                >
                  {t('format.sampleLetter')}
                </Text>
              )}
              {kind === 'fill' && !color && (
                <Icon name="water-off-outline" size={17} color="onSurfaceVariant" />
              )}
            </View>
          </Pressable>
        ))}
      </HorizontalScrollView>
    </View>
  );
}

const createStyles = defineStyles(({ colors }) => ({
  title: { paddingHorizontal: spacing.xs },
  // The row spans the panel's padding, and scrolls on a phone too narrow for all its targets.
  scroller: { marginHorizontal: -spacing.sm },
  swatches: { flexGrow: 1 },
  target: {
    flexGrow: 1,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.card,
  },
  swatch: {
    width: SWATCH_SIZE,
    height: SWATCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.outlineVariant,
    borderRadius: radii.round,
    backgroundColor: colors.surface,
  },
  selectedSwatch: { borderWidth: 2, borderColor: colors.primary },
}));
