import type { ReactElement } from 'react';
import { View } from 'react-native';
import { sizes, tones, useAppTheme, type Tone } from '../../styles/theme';
import { Icon, type IconName } from './Icon';

export interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconTile({
  icon,
  tone = 'primary',
  size = sizes.iconTile,
}: IconTileProps): ReactElement {
  const { colors } = useAppTheme();
  const { foreground, background } = tones[tone];
  return (
    <View
      style={{
        width: size,
        height: size,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: size * 0.27,
        backgroundColor: colors[background],
      }}
    >
      <Icon name={icon} size={Math.round(size * 0.54)} color={foreground} />
    </View>
  );
}
