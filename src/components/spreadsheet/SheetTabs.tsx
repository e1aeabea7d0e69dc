import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ScrollView } from 'react-native';

import type { SheetLayout } from '../../domain/spreadsheet';
import {
  defineStyles,
  fontScaleLimits,
  radii,
  sizes,
  spacing,
  useStyles,
} from '../../styles/theme';
import { Icon, IconButton, Pressable, Text } from '../common';
import { HorizontalScrollView } from './HorizontalScrollView';

type SheetTabsProps = {
  sheets: readonly SheetLayout[];
  activeSheetId: string;
  onSelect(sheetId: string): void;
  /** Absent when the sheets cannot be changed. */
  onOpenMenu?(sheetId: string): void;
  onAdd?(): void;
};

export function SheetTabs({
  sheets,
  activeSheetId,
  onSelect,
  onOpenMenu,
  onAdd,
}: SheetTabsProps): ReactElement {
  const { t } = useTranslation('spreadsheet');
  const styles = useStyles(createStyles);
  const scrollRef = useRef<ScrollView>(null);
  const [tabOffsets, setTabOffsets] = useState<Record<string, number>>({});
  const activeOffset = tabOffsets[activeSheetId];

  useEffect(() => {
    if (activeOffset === undefined) return;
    scrollRef.current?.scrollTo({ x: Math.max(0, activeOffset - 2 * sizes.touchTarget) });
  }, [activeOffset]);

  return (
    <View style={styles.bar}>
      <HorizontalScrollView ref={scrollRef} style={styles.scroller}>
        <View role="tablist" aria-label={t('tabs.label')} style={styles.tabs}>
          {sheets.map(({ id, name }) => {
            const isActive = id === activeSheetId;
            return (
              <Pressable
                key={id}
                role="tab"
                aria-label={name}
                aria-selected={isActive}
                onLayout={({ nativeEvent: { layout } }) =>
                  setTabOffsets((offsets) => ({ ...offsets, [id]: layout.x }))
                }
                onPress={() => (isActive ? onOpenMenu?.(id) : onSelect(id))}
                onLongPress={onOpenMenu && (() => onOpenMenu(id))}
                style={styles.target}
              >
                <View style={[styles.tab, isActive && styles.activeTab]}>
                  <Text
                    variant="secondary"
                    weight="semibold"
                    color={isActive ? 'primary' : 'onSurfaceVariant'}
                    numberOfLines={1}
                    maxFontSizeMultiplier={fontScaleLimits.chrome}
                    style={styles.name}
                  >
                    {name}
                  </Text>
                  {isActive && onOpenMenu && <Icon name="chevron-down" size={16} color="primary" />}
                </View>
              </Pressable>
            );
          })}
        </View>
      </HorizontalScrollView>
      {onAdd && <IconButton icon="plus" label={t('tabs.add')} color="primary" onPress={onAdd} />}
    </View>
  );
}

const createStyles = defineStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    paddingRight: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.outlineVariant,
  },
  scroller: { flexGrow: 1 },
  tabs: { flexDirection: 'row', paddingHorizontal: spacing.sm },
  target: { minHeight: sizes.touchTarget, justifyContent: 'center', borderRadius: radii.card },
  tab: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: spacing.md,
    paddingVertical: 7,
    borderRadius: radii.round,
  },
  activeTab: { backgroundColor: colors.primaryContainer },
  name: { maxWidth: 160 },
}));
