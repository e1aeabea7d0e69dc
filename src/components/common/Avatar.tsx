import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { avatarColors, radii, sizes } from '../../styles/theme';
import { Text } from './Text';

interface AvatarProps {
  name: string;
  /** Selects the background colour: the user id, or an email address where there is none. */
  colorKey: string;
  imageUrl?: string | null;
  size?: number;
}

function getInitials(name: string): string {
  const words = name.trim().split(/\s+/);
  const outerWords = words.length > 1 ? [words[0], words[words.length - 1]] : words;
  return outerWords
    .map((word = '') => [...word][0] ?? '')
    .join('')
    .toUpperCase();
}

function getAvatarColor(colorKey: string): string | undefined {
  const hash = [...colorKey].reduce(
    (sum, character) => (sum * 31 + character.charCodeAt(0)) % 65521,
    0,
  );
  return avatarColors[hash % avatarColors.length];
}

export function Avatar({
  name,
  colorKey,
  imageUrl,
  size = sizes.avatar,
}: AvatarProps): ReactElement {
  const dimensions = { width: size, height: size };
  if (imageUrl) {
    return <Image aria-hidden source={{ uri: imageUrl }} style={[styles.avatar, dimensions]} />;
  }
  return (
    <View
      aria-hidden
      style={[styles.avatar, dimensions, { backgroundColor: getAvatarColor(colorKey) }]}
    >
      <Text
        weight="bold"
        color="onAvatar"
        allowFontScaling={false}
        style={{ fontSize: size * 0.37, lineHeight: size * 0.5 }}
      >
        {getInitials(name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.round },
});
