import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Comment, Membership } from '../../domain/entities';
import { spacing } from '../../styles/theme';
import { MentionText } from '../chat/MentionText';
import { CommentByline } from '../comments/CommentByline';
import { Card, Pill } from '../common';
import { QuotedText } from '../document/QuotedText';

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
  return (
    <Card onPress={onPress} style={styles.card}>
      <CommentByline {...bylineProps}>
        {location.type === 'cell' && (
          <Pill tone="primary" label={location.text} style={styles.pill} />
        )}
      </CommentByline>
      {location.type === 'block' && <QuotedText text={location.text} lineCount={1} />}
      <MentionText text={comment.body} mentionIds={comment.mentionIds} members={members} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, marginBottom: spacing.sm },
  // Shortens before the name and the time wrap.
  pill: { flexShrink: 1000, minWidth: 64 },
});
