import { useMemo, type ReactElement } from 'react';
import { StyleSheet, type StyleProp, type TextStyle } from 'react-native';

import type { NamedMember } from '../../domain/chat/mentions';
import { splitIntoSegments } from '../../domain/chat/textSegments';
import { useOpenLink } from '../../hooks/useOpenLink';
import { Text } from '../common';

interface MentionTextProps {
  text: string;
  mentionIds: readonly string[];
  members: readonly NamedMember[];
  /** True on a background of the primary colour. */
  isOnPrimary?: boolean;
  /** A link handles its own touches, so it needs the handler of the surrounding pressable. */
  onLongPress?: () => void;
  style?: StyleProp<TextStyle>;
}

/** A user's text, with its mentions highlighted and its links pressable. */
export function MentionText({
  text,
  mentionIds,
  members,
  isOnPrimary = false,
  onLongPress,
  style,
}: MentionTextProps): ReactElement {
  const openLink = useOpenLink();
  const segments = useMemo(() => {
    const mentionedMembers = members.filter((member) => mentionIds.includes(member.userId));
    return splitIntoSegments(text, mentionedMembers);
  }, [members, mentionIds, text]);
  const accentColor = isOnPrimary ? 'onPrimary' : 'primary';

  return (
    <Text color={isOnPrimary ? 'onPrimary' : 'onSurface'} style={style}>
      {segments.map((segment, index) => {
        if (segment.type === 'link') {
          return (
            <Text
              key={index}
              role="link"
              color={accentColor}
              onPress={() => openLink(segment.url)}
              onLongPress={onLongPress}
              style={styles.link}
            >
              {segment.text}
            </Text>
          );
        }
        if (segment.type === 'text') return segment.text;
        return (
          <Text key={index} weight="bold" color={accentColor}>
            {segment.text}
          </Text>
        );
      })}
    </Text>
  );
}

const styles = StyleSheet.create({ link: { textDecorationLine: 'underline' } });
