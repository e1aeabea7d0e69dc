import { parseISO } from 'date-fns';
import { getCalendars, Weekday } from 'expo-localization';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ThemeProvider } from 'react-native-paper';
import { DatePickerModal, en, registerTranslation } from 'react-native-paper-dates';

import { toCalendarDate } from '../../domain/tasks/dueDates';
import { useNow } from '../../hooks/useNow';
import { spacing, useAppTheme } from '../../styles/theme';
import { formatCalendarDate } from '../../utils/formatDate';
import { Chip } from '../common';

// The picker formats dates for this locale and looks its own labels up under the same name.
const PICKER_LOCALE = new Intl.DateTimeFormat().resolvedOptions().locale;
registerTranslation(PICKER_LOCALE, en);

interface DueDateFieldProps {
  value: string | null;
  onChange: (dueDate: string | null) => void;
}

export function DueDateField({ value, onChange }: DueDateFieldProps): ReactElement {
  const { t } = useTranslation(['tasks', 'common']);
  const now = useNow();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const theme = useAppTheme();
  // The picker draws the month in `onSurfaceVariant` at an opacity of 0.7, below a contrast of 4.5.
  const pickerTheme = {
    ...theme,
    colors: { ...theme.colors, onSurfaceVariant: theme.colors.onSurface },
  };
  const presets = [
    { label: t('sheet.noDate'), dueDate: null },
    { label: t('common:time.today'), dueDate: toCalendarDate(now) },
    { label: t('common:time.tomorrow'), dueDate: toCalendarDate(now, 1) },
    { label: t('sheet.nextWeek'), dueDate: toCalendarDate(now, 7) },
  ];
  const customDate = presets.some((preset) => preset.dueDate === value) ? null : value;

  return (
    <View style={styles.chips}>
      {presets.map(({ label, dueDate }) => (
        <Chip
          key={label}
          label={label}
          isSelected={dueDate === value}
          onPress={() => onChange(dueDate)}
        />
      ))}
      <Chip
        icon="calendar-blank-outline"
        label={customDate === null ? t('sheet.pickDate') : formatCalendarDate(customDate, now)}
        isSelected={customDate !== null}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <ThemeProvider theme={pickerTheme}>
          <DatePickerModal
            visible
            mode="single"
            locale={PICKER_LOCALE}
            startWeekOnMonday={getCalendars()[0].firstWeekday === Weekday.MONDAY}
            presentationStyle="pageSheet"
            label={t('sheet.dueDate')}
            saveLabel={t('common:save')}
            date={value === null ? undefined : parseISO(value)}
            onDismiss={() => setIsPickerOpen(false)}
            onConfirm={({ date }) => {
              setIsPickerOpen(false);
              if (date) onChange(toCalendarDate(date));
            }}
          />
        </ThemeProvider>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
