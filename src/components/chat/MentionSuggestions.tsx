import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import type { Membership } from '../../domain/entities';
import { radii, sizes, spacing } from '../../styles/theme';
import { Pressable, Text } from '../common';
import { MemberAvatar } from '../members/MemberAvatar';

// Under this height, the keyboard and a full composer leave less space for the list.
const TALL_WINDOW_HEIGHT = 700;

interface MentionSuggestionsProps {
  members: readonly Membership[];
  onSelect: (member: Membership) => void;
}

export function MentionSuggestions({ members, onSelect }: MentionSuggestionsProps): ReactElement {
  const { t } = useTranslation('chat');
  // Half a row shows that the list scrolls.
  const visibleRowCount = useWindowDimensions().height < TALL_WINDOW_HEIGHT ? 2.5 : 3.5;
  return (
    <ScrollView
      aria-label={t('mentionSuggestions')}
      keyboardShouldPersistTaps="always"
      style={[styles.list, { maxHeight: sizes.touchTarget * visibleRowCount }]}
    >
      {members.map((member) => (
        <Pressable
          key={member.userId}
          aria-label={t('mention', { name: member.displayName })}
          onPress={() => onSelect(member)}
          style={styles.row}
        >
          <MemberAvatar member={member} size={28} />
          <Text weight="semibold" numberOfLines={1} style={styles.name}>
            {member.displayName}
          </Text>
          <Text variant="secondary" color="onSurfaceVariant" numberOfLines={1} style={styles.email}>
            {member.email}
          </Text>
        </Pressable>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.small,
  },
  name: { flexShrink: 1 },
  email: { flex: 1 },
});
