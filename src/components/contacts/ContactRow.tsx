import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import type { Contact } from '../../domain/api';
import { getPersonLabel } from '../../domain/names';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { defineStyles, radii, spacing, useStyles } from '../../styles/theme';
import { Avatar, Pressable, Text } from '../common';

const AVATAR_SIZE = 40;

interface ContactRowProps {
  contact: Contact;
  /** The rows of a section form one card, whose corners the first and the last row draw. */
  isFirst: boolean;
  isLast: boolean;
  onSelect: (contact: Contact) => void;
}

export const ContactRow = memo(function ContactRow({
  contact,
  isFirst,
  isLast,
  onSelect,
}: ContactRowProps): ReactElement {
  const styles = useStyles(createStyles);
  const nameLineCount = useIsLargeText() && contact.name !== '' ? 2 : 1;
  const label = getPersonLabel(contact);
  return (
    <View style={[styles.frame, isFirst && styles.firstFrame, isLast && styles.lastFrame]}>
      {!isFirst && <View style={styles.divider} />}
      <Pressable
        aria-label={contact.name ? `${contact.name}, ${contact.email}` : contact.email}
        onPress={() => onSelect(contact)}
        style={styles.row}
      >
        <Avatar name={label} colorKey={contact.email} size={AVATAR_SIZE} />
        <View style={styles.text}>
          <Text variant="rowTitle" numberOfLines={nameLineCount}>
            {label}
          </Text>
          {contact.name !== '' && (
            <Text variant="secondary" color="onSurfaceVariant" numberOfLines={1}>
              {contact.email}
            </Text>
          )}
        </View>
      </Pressable>
    </View>
  );
});

const createStyles = defineStyles(({ colors }) => ({
  frame: {
    overflow: 'hidden',
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.surface,
  },
  firstFrame: {
    borderTopWidth: 1,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  lastFrame: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
  divider: {
    height: 1,
    marginLeft: AVATAR_SIZE + 2 * spacing.md,
    backgroundColor: colors.outlineVariant,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    outlineOffset: -2,
  },
  text: { flex: 1 },
}));
