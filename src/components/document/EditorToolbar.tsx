import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Divider } from 'react-native-paper';

import type { BlockStyle, EditorCommand, MarkName, SelectionState } from '../../editor/protocol';
import { sizes, spacing } from '../../styles/theme';
import { BottomBar, SegmentedControl } from '../common';
import type { IconName } from '../common/Icon';
import { ToolbarButton } from './ToolbarButton';

const TEXT_STYLES = ['paragraph', 'heading1', 'heading2', 'heading3'] as const;
const BAR_PADDING = 6;
const FULL_ROW_WIDTH = 8 * sizes.touchTarget + 2 * BAR_PADDING;
const MAX_WIDTH = 480;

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
  const isNarrow = useWindowDimensions().width < FULL_ROW_WIDTH;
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

  // These change rows, so that both rows have 7 buttons on a narrow screen and otherwise 8.
  const italicButton = renderMarkButton('italic', 'format-italic');
  const indentButtons = (
    <>
      {renderCommandButton('outdent', 'format-indent-decrease', selection.canOutdent)}
      {renderCommandButton('indent', 'format-indent-increase', selection.canIndent)}
    </>
  );

  return (
    <View role="toolbar" aria-label={t('label')}>
      <BottomBar style={styles.bar}>
        {isPanelOpen && (
          <>
            <View style={[styles.row, styles.styleRow]}>
              <View style={styles.styleControl}>
                <SegmentedControl<BlockStyle>
                  label={t('textStyle')}
                  options={TEXT_STYLES.map((value) => ({ value, label: t(value) }))}
                  value={selection.style ?? 'paragraph'}
                  onChange={(style) => onCommand({ name: 'toggleStyle', style })}
                />
              </View>
              {isNarrow && indentButtons}
            </View>
            <View style={styles.row}>
              {isNarrow && italicButton}
              {renderMarkButton('underline', 'format-underline')}
              {renderMarkButton('strike', 'format-strikethrough-variant')}
              {renderMarkButton('code', 'code-tags')}
              <ToolbarButton
                icon="link-variant"
                label={t('link')}
                isActive={selection.href !== null}
                onPress={onLink}
              />
              {renderStyleButton('numberedList', 'format-list-numbered')}
              {!isNarrow && indentButtons}
              {renderCommandButton('redo', 'redo', selection.canRedo)}
            </View>
            <Divider />
          </>
        )}
        <View style={styles.row}>
          <ToolbarButton
            icon="format-letter-case"
            label={t('moreFormats')}
            isActive={isPanelOpen}
            onPress={() => setIsPanelOpen(!isPanelOpen)}
          />
          {renderMarkButton('bold', 'format-bold')}
          {!isNarrow && italicButton}
          {renderStyleButton('bulletList', 'format-list-bulleted')}
          {renderStyleButton('checklist', 'format-list-checks')}
          <ToolbarButton icon="table-plus" label={t('insertSheet')} onPress={onInsertSheet} />
          <ToolbarButton icon="comment-plus-outline" label={t('comment')} onPress={onComment} />
          {renderCommandButton('undo', 'undo', selection.canUndo)}
        </View>
      </BottomBar>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    width: '100%',
    maxWidth: MAX_WIDTH,
    alignSelf: 'center',
    gap: spacing.xs,
    paddingHorizontal: BAR_PADDING,
    paddingVertical: spacing.xs,
  },
  row: { flexDirection: 'row', justifyContent: 'space-between' },
  styleRow: { gap: spacing.xs, paddingTop: spacing.xs },
  styleControl: { flex: 1 },
});
