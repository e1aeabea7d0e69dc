import type { ReactElement } from 'react';
import { View } from 'react-native';
import { defineStyles, radii, tones, useAppTheme, useStyles } from '../../styles/theme';
import { Icon } from '../common';

const FIGURES = [
  { tone: tones.document, size: 60, zIndex: 0 },
  { tone: tones.primary, size: 80, zIndex: 1 },
  { tone: tones.chat, size: 60, zIndex: 0 },
];

/** Three overlapping portraits. */
export function ContactsIllustration(): ReactElement {
  const { colors } = useAppTheme();
  const styles = useStyles(createStyles);
  return (
    <View aria-hidden style={styles.row}>
      {FIGURES.map(({ tone, size, zIndex }) => (
        <View
          key={tone.foreground}
          style={[
            styles.figure,
            { width: size, height: size, zIndex, backgroundColor: colors[tone.background] },
          ]}
        >
          <Icon name="account-outline" size={size / 2} color={tone.foreground} />
        </View>
      ))}
    </View>
  );
}

const createStyles = defineStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
  figure: {
    alignItems: 'center',
    justifyContent: 'center',
    marginHorizontal: -7,
    borderWidth: 3,
    borderColor: colors.background,
    borderRadius: radii.round,
  },
}));
