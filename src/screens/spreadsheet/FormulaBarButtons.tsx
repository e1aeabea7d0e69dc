import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, IconButton } from '../../components/common';
import { getKeyboardMode } from '../../hooks/spreadsheet/useInputPanel';
import type { Spreadsheet } from '../../hooks/spreadsheet/useSpreadsheet';
import { spacing } from '../../styles/theme';

type FormulaBarButtonsProps = {
  spreadsheet: Spreadsheet;
  text: string;
  /** Puts Cancel above Confirm, beside a tall field. */
  isStacked: boolean;
};

export function FormulaBarButtons({
  spreadsheet,
  text,
  isStacked,
}: FormulaBarButtonsProps): ReactElement {
  const { t } = useTranslation('spreadsheet');
  const { editor, input, canEdit, runCommand, setOverlay } = spreadsheet;

  if (editor.state.session) {
    return (
      <View style={isStacked ? styles.stackedButtons : styles.buttons}>
        <IconButton
          icon="close"
          iconSize={20}
          color="onSurfaceVariant"
          label={t('bar.cancel')}
          onPress={() => runCommand({ type: 'cancel' })}
        />
        <IconButton
          icon="check"
          variant="primary"
          label={t('bar.commit')}
          onPress={() => runCommand({ type: 'commit' })}
        />
      </View>
    );
  }
  if (!canEdit) {
    return (
      <View accessible role="img" aria-label={t('bar.commentOnly')} style={styles.lock}>
        <Icon name="lock-outline" size={20} color="onSurfaceVariant" />
      </View>
    );
  }
  if (input.panel === 'toolbar') {
    return (
      <IconButton
        icon="keyboard-outline"
        variant="primary"
        label={t('bar.showKeyboard')}
        style={styles.loneButton}
        onPress={() => spreadsheet.showKeyboard(getKeyboardMode(text))}
      />
    );
  }
  return (
    <View style={styles.buttons}>
      <IconButton
        icon="dots-horizontal"
        color="onSurfaceVariant"
        label={t('actions.more')}
        onPress={() => setOverlay({ type: 'actions' })}
      />
      <IconButton
        icon={input.isKeyboardOpen ? 'keyboard-close' : 'chevron-down'}
        variant="filled"
        iconSize={21}
        label={t(input.isKeyboardOpen ? 'bar.hideKeyboard' : 'bar.hideFormat')}
        onPress={() => input.showPanel('toolbar')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stackedButtons: { marginLeft: spacing.xs },
  buttons: { flexDirection: 'row' },
  loneButton: { marginLeft: spacing.sm },
  lock: { paddingLeft: spacing.md, paddingRight: spacing.xs },
});
