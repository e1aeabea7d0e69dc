import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { listParameterLabels } from '../../../domain/spreadsheet/editor/functionSearch';
import type { FunctionInfo } from '../../../formula';
import { defineStyles, fontScaleLimits, sizes, spacing, useStyles } from '../../../styles/theme';
import { playHaptic } from '../../../utils/haptics';
import { Pressable, Text } from '../../common';

// The list shares the height of a keyboard.
const SCALE_LIMIT = { maxFontSizeMultiplier: fontScaleLimits.chrome };

type FunctionListProps = {
  functions: readonly FunctionInfo[];
  onSelect(functionInfo: FunctionInfo): void;
};

export function FunctionList({ functions, onSelect }: FunctionListProps): ReactElement {
  const { t } = useTranslation('spreadsheet');
  const styles = useStyles(createStyles);
  return (
    <FlashList
      data={functions}
      keyExtractor={({ name }) => name}
      keyboardShouldPersistTaps="always"
      maintainVisibleContentPosition={{ disabled: true }}
      ListEmptyComponent={
        <Text variant="secondary" color="onSurfaceVariant" isCentered style={styles.emptyText}>
          {t('functions.noMatches')}
        </Text>
      }
      renderItem={({ item }) => (
        <Pressable
          aria-label={item.name}
          accessibilityHint={item.description}
          onPress={() => {
            playHaptic('selection');
            onSelect(item);
          }}
          style={styles.row}
        >
          <Text
            {...SCALE_LIMIT}
            color="onSurfaceVariant"
            numberOfLines={1}
            style={styles.signature}
          >
            <Text {...SCALE_LIMIT} weight="bold" style={styles.signature}>
              {item.name}
            </Text>
            ({listParameterLabels(item).join(', ')})
          </Text>
          <Text {...SCALE_LIMIT} variant="caption" color="onSurfaceVariant" numberOfLines={2}>
            {item.description}
          </Text>
        </Pressable>
      )}
    />
  );
}

const createStyles = defineStyles(({ colors }) => ({
  row: {
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderBottomWidth: 1,
    borderBottomColor: colors.outlineVariant,
  },
  signature: { fontSize: 14, lineHeight: 19 },
  emptyText: { padding: spacing.lg },
}));
