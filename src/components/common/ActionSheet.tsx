import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../styles/theme';
import { BottomSheet } from './BottomSheet';
import { Row, type RowProps } from './Row';

export interface SheetAction extends Omit<RowProps, 'title' | 'trailing'> {
  label: string;
  onPress: () => void;
}

interface ActionSheetProps {
  title: string;
  subtitle?: string;
  /** `false` entries are skipped, so that `canEdit && { … }` works. */
  actions: readonly (SheetAction | false)[];
  onClose: () => void;
}

/** A menu. Choosing an action calls `onClose`, then the action's `onPress`. */
export function ActionSheet({ actions, ...sheetProps }: ActionSheetProps): ReactElement {
  return (
    <BottomSheet {...sheetProps}>
      <View style={styles.rows}>
        {actions
          .filter((action) => action !== false)
          .map(({ label, onPress, ...rowProps }, actionIndex) => (
            <Row
              key={actionIndex}
              tone="neutral"
              {...rowProps}
              title={label}
              trailing={null}
              onPress={() => {
                sheetProps.onClose();
                onPress();
              }}
            />
          ))}
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({ rows: { marginHorizontal: -spacing.md } });
