import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ActionName } from '../../domain/spreadsheet/editor/actions';
import { centeredColumn, spacing } from '../../styles/theme';
import { ActionButton } from './ActionButton';

type CellToolbarProps = {
  actions: readonly ActionName[];
  onAction(name: ActionName): void;
  /** Absent when `actions` are all there is. */
  onMore?(): void;
};

export function CellToolbar({ actions, onAction, onMore }: CellToolbarProps): ReactElement {
  const { t } = useTranslation('spreadsheet');
  return (
    <View role="toolbar" aria-label={t('toolbar')} style={styles.toolbar}>
      {actions.map((name) => (
        <ActionButton key={name} name={name} onPress={() => onAction(name)} />
      ))}
      {onMore && <ActionButton name="more" onPress={onMore} />}
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    ...centeredColumn,
    paddingHorizontal: spacing.xs,
    paddingBottom: spacing.xs,
  },
});
