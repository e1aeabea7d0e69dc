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
          <View style={styles.heading}>
            <Icon isInline name="note-text-outline" size={15} color="document" />
            <Text variant="sectionLabel" color="document" style={styles.label}>
              {t('note.label')}
            </Text>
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
          <Text selectable style={styles.text}>
            {note}
          </Text>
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
    borderRadius: radii.card,
    backgroundColor: colors.documentContainer,
  },
  heading: { flexDirection: 'row', alignItems: 'center', minHeight: 36, paddingLeft: spacing.md },
  label: { flex: 1, marginLeft: 6 },
  text: { paddingHorizontal: spacing.md, paddingBottom: spacing.md },
  input: { minHeight: 84, maxHeight: 140, textAlignVertical: 'top' },
}));
