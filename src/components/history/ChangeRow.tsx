import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import type { Membership } from '../../domain/entities';
import { defineStyles, radii, spacing, useStyles } from '../../styles/theme';
import { formatTime } from '../../utils/formatDate';
import { Pressable, Text } from '../common';
import { MemberAvatar } from '../members/MemberAvatar';

const AVATAR_SIZE = 32;

interface ChangeRowProps {
  member: Membership | undefined;
  /** The part of `sentence` that is set in bold. */
  actor: string;
  sentence: string;
  time: number;
  isFirst: boolean;
  isLast: boolean;
  onPress?: () => void;
  /** Shown under the sentence. */
  children?: ReactNode;
}

/** One change. The rows of a day together draw one card. */
export function ChangeRow({
  member,
  actor,
  sentence,
  time,
  isFirst,
  isLast,
  onPress,
  children,
}: ChangeRowProps): ReactElement {
  const styles = useStyles(createStyles);
  const actorIndex = sentence.indexOf(actor);
  const summary = (
    <>
      <MemberAvatar member={member} size={AVATAR_SIZE} />
      <View style={styles.texts}>
        <Text style={styles.sentence}>
          {sentence.slice(0, actorIndex)}
          <Text weight="semibold" style={styles.sentence}>
            {actor}
          </Text>
          {sentence.slice(actorIndex + actor.length)}
        </Text>
        <Text variant="caption" color="onSurfaceVariant">
          {formatTime(time)}
        </Text>
      </View>
    </>
  );
  return (
    <View
      style={[
        styles.row,
        isFirst && styles.firstRow,
        isLast ? styles.lastRow : styles.continuedRow,
      ]}
    >
      {onPress ? (
        <Pressable onPress={onPress} style={styles.summary}>
          {summary}
        </Pressable>
      ) : (
        <View accessible style={styles.summary}>
          {summary}
        </View>
      )}
      {children ? <View style={styles.details}>{children}</View> : null}
    </View>
  );
}

const createStyles = defineStyles(({ colors }) => ({
  row: {
    paddingHorizontal: spacing.xs,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.surface,
  },
  firstRow: {
    paddingTop: spacing.xs,
    borderTopWidth: 1,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  // Overlaps the next row, since rows at fractional offsets would show a seam.
  continuedRow: { marginBottom: -1, paddingBottom: 1 },
  lastRow: {
    paddingBottom: spacing.xs,
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
  summary: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.sm,
    paddingVertical: 9,
    borderRadius: radii.small,
  },
  texts: { flex: 1, gap: 2 },
  sentence: { fontSize: 14, lineHeight: 20 },
  details: {
    marginLeft: spacing.sm + AVATAR_SIZE + spacing.md,
    marginRight: spacing.sm,
    marginBottom: spacing.sm,
  },
}));
