import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ActionGroup, ActionName } from '../../domain/spreadsheet/editor/actions';
import { defineStyles, radii, spacing, useStyles } from '../../styles/theme';
import { BottomSheet, Text } from '../common';
import { ActionButton } from './ActionButton';

const COLUMN_COUNT = 4;

type CellActionsSheetProps = {
  title: string;
  groups: readonly ActionGroup[];
  onAction(name: ActionName): void;
  onClose(): void;
};

export function CellActionsSheet({
  title,
  groups,
  onAction,
  onClose,
}: CellActionsSheetProps): ReactElement {
  const { t } = useTranslation('spreadsheet');
  const styles = useStyles(createStyles);
  return (
    <BottomSheet title={title} onClose={onClose}>
      {groups.map(({ name, actions }) => (
        <View key={name} style={styles.group}>
          <Text role="heading" variant="sectionLabel" color="onSurfaceVariant">
            {t(`groups.${name}`)}
          </Text>
          <View style={styles.card}>
            {actions.map((action) => (
              <ActionButton
                key={action}
                name={action}
                style={[styles.button, actions.length % COLUMN_COUNT === 0 && styles.gridButton]}
                onPress={() => {
                  onClose();
                  onAction(action);
                }}
              />
            ))}
          </View>
        </View>
      ))}
    </BottomSheet>
  );
}

const createStyles = defineStyles(({ colors }) => ({
  group: { gap: 6 },
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: spacing.xs,
    borderRadius: radii.card,
    backgroundColor: colors.surfaceVariant,
  },
  button: { minHeight: 56 },
  gridButton: { minWidth: `${100 / COLUMN_COUNT}%` },
}));
