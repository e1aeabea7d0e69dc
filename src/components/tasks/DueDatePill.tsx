import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getDueGroup, type DueGroup } from '../../domain/tasks/dueDates';
import { useNow } from '../../hooks/useNow';
import type { Tone } from '../../styles/theme';
import { formatCalendarDate } from '../../utils/formatDate';
import { Pill } from '../common';

const DUE_GROUP_TONES: Partial<Record<DueGroup, Tone>> = { overdue: 'error', today: 'warning' };

export function DueDatePill({ dueDate }: { dueDate: string }): ReactElement {
  const { t } = useTranslation('tasks');
  const now = useNow();
  const group = getDueGroup(dueDate, now);
  const date = formatCalendarDate(dueDate, now);
  const isOverdue = group === 'overdue';
  return (
    <View aria-label={t(isOverdue ? 'overdue' : 'due', { date })} style={styles.frame}>
      <Pill
        label={date}
        tone={DUE_GROUP_TONES[group]}
        icon={isOverdue ? 'calendar-alert-outline' : 'calendar-blank-outline'}
      />
    </View>
  );
}

const styles = StyleSheet.create({ frame: { flexShrink: 1 } });
