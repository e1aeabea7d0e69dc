import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import type { BlockStyle, EditorCommand, MarkName, SelectionState } from '../../editor/protocol';
import { defineStyles, sizes, spacing, useStyles } from '../../styles/theme';
import { BottomBar, SegmentedControl } from '../common';
import type { IconName } from '../common/Icon';
import { ToolbarButton } from './ToolbarButton';

const TEXT_STYLES = ['paragraph', 'heading1', 'heading2', 'heading3'] as const;

interface EditorToolbarProps {
  selection: SelectionState;
  onCommand: (command: EditorCommand) => void;
  onLink: () => void;
  onInsertSheet: () => void;
  onComment: () => void;
}

/** Sits on the keyboard. Its first button opens a panel with the less common formats. */
export function EditorToolbar({
  selection,
  onCommand,
  onLink,
  onInsertSheet,
  onComment,
}: EditorToolbarProps): ReactElement {
  const { t } = useTranslation('document', { keyPrefix: 'toolbar' });
  const styles = useStyles(createStyles);
  const [isPanelOpen, setIsPanelOpen] = useState(false);

  function renderMarkButton(mark: MarkName, icon: IconName): ReactElement {
    return (
      <ToolbarButton
        icon={icon}
        label={t(mark)}
        isActive={selection.marks.includes(mark)}
        onPress={() => onCommand({ name: 'toggleMark', mark })}
      />
    );
  }

  function renderStyleButton(style: BlockStyle, icon: IconName): ReactElement {
    return (
      <ToolbarButton
        icon={icon}
        label={t(style)}
        isActive={selection.style === style}
        onPress={() => onCommand({ name: 'toggleStyle', style })}
      />
    );
  }

  function renderCommandButton(
    name: 'indent' | 'outdent' | 'undo' | 'redo',
    icon: IconName,
    isEnabled: boolean,
  ): ReactElement {
    return (
      <ToolbarButton
        icon={icon}
        label={t(name)}
        isDisabled={!isEnabled}
        onPress={() => onCommand({ name })}
      />
    );
  }

  return (
    <View role="toolbar" aria-label={t('label')}>
      <BottomBar style={styles.bar}>
        {isPanelOpen && (
          <View style={styles.panel}>
            <View style={styles.styleControl}>
              <SegmentedControl<BlockStyle>
                label={t('textStyle')}
                options={TEXT_STYLES.map((value) => ({ value, label: t(value) }))}
                value={selection.style ?? 'paragraph'}
                onChange={(style) => onCommand({ name: 'toggleStyle', style })}
              />
            </View>
            <View style={styles.panelRow}>
              {renderMarkButton('underline', 'format-underline')}
              {renderMarkButton('strike', 'format-strikethrough-variant')}
              {renderMarkButton('code', 'code-tags')}
              {renderStyleButton('numberedList', 'format-list-numbered')}
              {renderCommandButton('outdent', 'format-indent-decrease', selection.canOutdent)}
              {renderCommandButton('indent', 'format-indent-increase', selection.canIndent)}
              {renderCommandButton('redo', 'redo', selection.canRedo)}
            </View>
          </View>
        )}
        <View style={styles.row}>
          <ScrollView
            horizontal
            keyboardShouldPersistTaps="always"
            showsHorizontalScrollIndicator={false}
            contentContainerStyle={styles.scrollingButtons}
          >
            <ToolbarButton
              icon="format-letter-case"
              label={t('textStyle')}
              isActive={isPanelOpen}
              onPress={() => setIsPanelOpen(!isPanelOpen)}
            />
            {renderMarkButton('bold', 'format-bold')}
            {renderMarkButton('italic', 'format-italic')}
            {renderStyleButton('bulletList', 'format-list-bulleted')}
            {renderStyleButton('checklist', 'format-list-checks')}
            <ToolbarButton icon="table-plus" label={t('insertSheet')} onPress={onInsertSheet} />
            <ToolbarButton icon="comment-plus-outline" label={t('comment')} onPress={onComment} />
            <ToolbarButton
              icon="link-variant"
              label={t('link')}
              isActive={selection.href !== null}
              onPress={onLink}
            />
          </ScrollView>
          <View style={styles.divider} />
          {renderCommandButton('undo', 'undo', selection.canUndo)}
          <ToolbarButton
            icon="keyboard-close-outline"
            label={t('done')}
            onPress={() => onCommand({ name: 'blur' })}
          />
        </View>
      </BottomBar>
    </View>
  );
}

const createStyles = defineStyles(({ colors }) => ({
  bar: {
    width: '100%',
    maxWidth: sizes.contentWidth,
    alignSelf: 'center',
    gap: 0,
    paddingHorizontal: 6,
    paddingVertical: spacing.xs,
  },
  panel: { gap: spacing.xs, paddingVertical: spacing.xs },
  styleControl: { paddingHorizontal: 2 },
  panelRow: { flexDirection: 'row', justifyContent: 'space-between' },
  row: { flexDirection: 'row', alignItems: 'center' },
  scrollingButtons: { flexGrow: 1, justifyContent: 'space-between' },
  divider: { width: 1, height: 24, backgroundColor: colors.outlineVariant },
}));
