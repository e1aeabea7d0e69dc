import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { DoneSection } from '../../hooks/tasks/useTaskSections';
import { radii, sizes, spacing } from '../../styles/theme';
import { Icon, Pressable, Text } from '../common';

export interface DoneSectionHandlers {
  onToggle: () => void;
  onUncheckAll: () => void;
  onClearDone: () => void;
}

interface DoneSectionHeaderProps {
  section: DoneSection;
  canEdit: boolean;
  handlers: DoneSectionHandlers;
}

export function DoneSectionHeader({
  section,
  canEdit,
  handlers,
}: DoneSectionHeaderProps): ReactElement {
  const { t } = useTranslation('tasks');
  const bulkActions = [
    { label: t('uncheckAll'), onPress: handlers.onUncheckAll },
    { label: t('clearDone'), onPress: handlers.onClearDone },
  ];
  return (
    <View style={styles.row}>
      <Pressable
        aria-expanded={section.isExpanded}
        onPress={handlers.onToggle}
        style={[styles.button, styles.toggle]}
      >
        <Text variant="sectionLabel" color="onSurfaceVariant">
          {t('doneSection', { doneCount: section.count })}
        </Text>
        <Icon
          isInline
          name={section.isExpanded ? 'chevron-down' : 'chevron-right'}
          size={16}
          color="onSurfaceVariant"
        />
      </Pressable>
      {canEdit && (
        <View style={styles.bulkActions}>
          {bulkActions.map(({ label, onPress }) => (
            <Pressable key={label} onPress={onPress} style={styles.button}>
              <Text variant="secondary" weight="semibold" color="primary">
                {label}
              </Text>
            </Pressable>
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginHorizontal: -spacing.sm,
    marginVertical: -spacing.xs,
  },
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.small,
  },
  bulkActions: { flexDirection: 'row', flexWrap: 'wrap', maxWidth: '100%' },
  toggle: { flexGrow: 1 },
});
