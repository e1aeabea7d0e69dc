import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LIMITS } from '../../domain/limits';
import { defineStyles, radii, spacing, useStyles } from '../../styles/theme';
import { Button, Icon, IconButton, PromptDialog, Text } from '../common';

type CellNoteProps = {
  note: string;
  /** Absent for a commenter. "" removes the note. */
  onChange?(note: string): void;
};

export function CellNote({ note, onChange }: CellNoteProps): ReactElement {
  const { t } = useTranslation('spreadsheet');
  const styles = useStyles(createStyles);
  const [isEditing, setIsEditing] = useState(false);
  return (
    <>
      {note !== '' && (
        <View style={styles.card}>
          <View style={styles.content}>
            <View style={styles.heading}>
              <Icon isInline name="note-text-outline" size={15} color="document" />
              <Text variant="sectionLabel" color="document">
                {t('note.label')}
              </Text>
            </View>
            <Text selectable>{note}</Text>
          </View>
          {onChange && (
            <>
              <IconButton
                icon="pencil-outline"
                iconSize={20}
                color="document"
                label={t('note.edit')}
                onPress={() => setIsEditing(true)}
              />
              <IconButton
                icon="trash-can-outline"
                iconSize={20}
                color="document"
                label={t('note.remove')}
                onPress={() => onChange('')}
              />
            </>
          )}
        </View>
      )}
      {note === '' && onChange && (
        <Button
          variant="secondary"
          isCompact
          icon="note-plus-outline"
          label={t('note.add')}
          onPress={() => setIsEditing(true)}
        />
      )}
      {isEditing && onChange && (
        <PromptDialog
          title={t(note === '' ? 'note.add' : 'note.edit')}
          message={t('note.explanation')}
          label={t('note.label')}
          initialValue={note}
          lengthLimit={LIMITS.cellNoteLength}
          inputProps={{
            multiline: true,
            selectTextOnFocus: false,
            returnKeyType: 'default',
            style: styles.input,
          }}
          onSubmit={onChange}
          onClose={() => setIsEditing(false)}
        />
      )}
    </>
  );
}

const createStyles = defineStyles(({ colors }) => ({
  card: {
    flexDirection: 'row',
    borderRadius: radii.card,
    backgroundColor: colors.documentContainer,
  },
  content: { flex: 1, gap: spacing.xs, padding: spacing.md },
  heading: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  input: { minHeight: 84, maxHeight: 140, textAlignVertical: 'top' },
}));
