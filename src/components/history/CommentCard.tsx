import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Comment, Membership } from '../../domain/entities';
import { spacing } from '../../styles/theme';
import { MentionText } from '../chat/MentionText';
import { CommentByline } from '../comments/CommentByline';
import { Card, Pill } from '../common';
import { QuotedText } from '../document/QuotedText';

// Estimates in points. A shortened pill would lose the cell's address, so it moves to its own line.
const FIXED_WIDTH = 120;
const BYLINE_TEXT_WIDTH = 130;
const PILL_CHARACTER_WIDTH = 7;

interface CommentCardProps {
  comment: Comment;
  members: readonly Membership[];
  userId: string;
  /** The address of the cell, or the text of the block, that the comment is on. */
  location: { type: 'cell' | 'block'; text: string };
  onPress?: () => void;
}

export function CommentCard({ location, onPress, ...bylineProps }: CommentCardProps): ReactElement {
  const { comment, members } = bylineProps;
  const { width, fontScale } = useWindowDimensions();
  const pill = location.type === 'cell' && <Pill tone="primary" label={location.text} />;
  const isPillInByline =
    FIXED_WIDTH + (BYLINE_TEXT_WIDTH + location.text.length * PILL_CHARACTER_WIDTH) * fontScale <=
    width;
  return (
    <Card onPress={onPress} style={styles.card}>
      <CommentByline {...bylineProps}>{isPillInByline && pill}</CommentByline>
      {pill && !isPillInByline && <View style={styles.pillRow}>{pill}</View>}
      {location.type === 'block' && <QuotedText text={location.text} lineCount={1} />}
      <MentionText text={comment.body} mentionIds={comment.mentionIds} members={members} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, marginBottom: spacing.sm },
  pillRow: { alignItems: 'flex-start' },
});
