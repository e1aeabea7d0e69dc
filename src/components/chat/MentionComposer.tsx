import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInput } from 'react-native';

import {
  findMentionQuery,
  getShortNames,
  insertMention,
  listMentionIds,
} from '../../domain/chat/mentions';
import type { Membership } from '../../domain/entities';
import { matchesPerson, toPerson } from '../../domain/members/people';
import { spacing } from '../../styles/theme';
import { CloseButton, Composer, Icon, Text } from '../common';
import { MentionSuggestions } from './MentionSuggestions';

interface MentionComposerProps {
  value: string;
  onChangeText: (text: string) => void;
  /** The members who can be mentioned. */
  members: readonly Membership[];
  placeholder: string;
  maximumLength: number;
  /** The caller clears `value`. */
  onSubmit: (text: string, mentionIds: string[]) => void;
  /** Set while `value` is an existing text that is being edited. */
  editingLabel?: string;
  onCancelEditing?: () => void;
}

/** The composer of messages and comments. Typing "@" lists the members. */
export function MentionComposer({
  value,
  onChangeText,
  members,
  placeholder,
  maximumLength,
  onSubmit,
  editingLabel,
  onCancelEditing,
}: MentionComposerProps): ReactElement {
  const { t } = useTranslation('chat');
  const inputRef = useRef<TextInput>(null);
  // null is the end of the text. A change and its selection event arrive in either order.
  const [caretIndex, setCaretIndex] = useState<number | null>(null);
  const isEditing = editingLabel !== undefined;
  const query = findMentionQuery(value, Math.min(caretIndex ?? Infinity, value.length));
  const suggestions = query
    ? members.filter((member) => matchesPerson(toPerson(member), query.prefix))
    : [];

  useEffect(() => {
    if (isEditing) inputRef.current?.focus();
  }, [isEditing]);

  function changeText(text: string): void {
    setCaretIndex((index) => (index !== null && index < value.length ? index : null));
    onChangeText(text);
  }

  function selectMember({ userId, displayName }: Membership): void {
    if (!query) return;
    onChangeText(insertMention(value, query, getShortNames(members).get(userId) ?? displayName));
    setCaretIndex(null);
    inputRef.current?.focus();
  }

  return (
    <Composer
      ref={inputRef}
      value={value}
      placeholder={placeholder}
      lengthLimit={maximumLength}
      submitLabel={t(isEditing ? 'saveEdit' : 'send')}
      submitIcon={isEditing ? 'check' : 'arrow-up'}
      onChangeText={changeText}
      onSelectionChange={(event) => setCaretIndex(event.nativeEvent.selection.end)}
      onSubmit={() => onSubmit(value.trim(), listMentionIds(value, members))}
      accessory={
        <>
          {isEditing && (
            <View style={styles.editingRow}>
              <Icon isInline name="pencil-outline" size={18} color="primary" />
              <Text variant="secondary" weight="semibold" color="primary" style={styles.label}>
                {editingLabel}
              </Text>
              <CloseButton label={t('cancelEdit')} onPress={() => onCancelEditing?.()} />
            </View>
          )}
          {suggestions.length > 0 && (
            <MentionSuggestions members={suggestions} onSelect={selectMember} />
          )}
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  editingRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginVertical: -spacing.sm,
    paddingLeft: spacing.xs,
  },
  label: { flex: 1 },
});
