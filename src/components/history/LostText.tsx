import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { defineStyles, sizes, spacing, useStyles } from '../../styles/theme';
import { Pressable, Text } from '../common';

const COLLAPSED_LENGTH = 240;
const COLLAPSED_LINE_COUNT = 5;
// Copy and Restore use the whole text, which can be a whole document.
const MAX_LENGTH = 5_000;

interface LostTextProps {
  /** "" for a deleted spreadsheet, row or column, which can only be restored. */
  text: string;
  onCopy: () => void;
  onRestore?: () => void;
}

/** Text that lost a conflict or was deleted. */
export function LostText({ text, onCopy, onRestore }: LostTextProps): ReactElement {
  const { t } = useTranslation(['history', 'common']);
  const styles = useStyles(createStyles);
  const [isExpanded, setIsExpanded] = useState(false);
  const isLong = text.length > COLLAPSED_LENGTH || text.split('\n').length > COLLAPSED_LINE_COUNT;

  function renderAction(label: string, onPress: () => void): ReactElement {
    return (
      <Pressable onPress={onPress} style={styles.action}>
        <Text variant="secondary" weight="bold" color="warning">
          {label}
        </Text>
      </Pressable>
    );
  }

  return (
    <View style={[styles.box, text === '' && styles.compactBox]}>
      {text !== '' && (
        <Text
          numberOfLines={isLong && !isExpanded ? COLLAPSED_LINE_COUNT : undefined}
          style={styles.text}
        >
          {text.length > MAX_LENGTH ? `${text.slice(0, MAX_LENGTH)}…` : text}
        </Text>
      )}
      <View style={styles.actions}>
        {onRestore && renderAction(t('restore'), onRestore)}
        {text !== '' && renderAction(t('common:copy'), onCopy)}
        {isLong &&
          renderAction(t(isExpanded ? 'showLess' : 'showAll'), () => setIsExpanded(!isExpanded))}
      </View>
    </View>
  );
}

const createStyles = defineStyles(({ colors }) => ({
  box: { borderRadius: 10, backgroundColor: colors.warningContainer },
  compactBox: { alignSelf: 'flex-start' },
  text: { marginBottom: -spacing.xs, paddingHorizontal: spacing.md, paddingTop: 10, fontSize: 14 },
  actions: { flexDirection: 'row', flexWrap: 'wrap' },
  action: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: 10,
  },
}));
