import { differenceInCalendarDays, differenceInMinutes, isSameYear, parseISO } from 'date-fns';
import { getOrCreate } from '../domain/maps';
import { i18n } from '../locales';

const DAYS_PER_WEEK = 7;

function createFormatter(options: Intl.DateTimeFormatOptions): (time: number) => string {
  // Constructing a formatter is slow on Hermes. It keeps the time zone that it was constructed in,
  // so the cache is keyed by UTC offset.
  const formattersByOffset = new Map<number, Intl.DateTimeFormat>();
  return (time) =>
    getOrCreate(
      formattersByOffset,
      new Date(time).getTimezoneOffset(),
      () => new Intl.DateTimeFormat(undefined, options),
    ).format(time);
}

/** "9:38 AM" or "09:38", as the device's locale writes it. */
export const formatTime = createFormatter({ hour: 'numeric', minute: '2-digit' });

const formatWeekday = createFormatter({ weekday: 'short' });
const formatDayAndMonth = createFormatter({ day: 'numeric', month: 'short' });
const formatWeekdayAndDate = createFormatter({ weekday: 'short', day: 'numeric', month: 'short' });
const formatFullDate = createFormatter({ day: 'numeric', month: 'short', year: 'numeric' });

/** "Today", "Yesterday", "Tomorrow", "Fri 15 Jan" or "15 Jan 2025". */
export function formatDay(time: number, now: number = Date.now()): string {
  const dayOffset = differenceInCalendarDays(time, now);
  if (dayOffset === 0) return i18n.t('time.today');
  if (dayOffset === -1) return i18n.t('time.yesterday');
  if (dayOffset === 1) return i18n.t('time.tomorrow');
  return isSameYear(time, now) ? formatWeekdayAndDate(time) : formatFullDate(time);
}

/** Formats a `YYYY-MM-DD` date like `formatDay`, as the same day in every time zone. */
export function formatCalendarDate(calendarDate: string, now: number = Date.now()): string {
  return formatDay(parseISO(calendarDate).getTime(), now);
}

/** "9:38", "Yesterday", "Fri", "4 Jan" or "4 Jan 2025". */
export function formatActivityTime(time: number, now: number = Date.now()): string {
  const ageInDays = differenceInCalendarDays(now, time);
  if (ageInDays <= 0) return formatTime(time);
  if (ageInDays === 1) return i18n.t('time.yesterday');
  if (ageInDays < DAYS_PER_WEEK) return formatWeekday(time);
  return isSameYear(time, now) ? formatDayAndMonth(time) : formatFullDate(time);
}

/** "Just now" or "2 min ago" within the last hour, and `formatActivityTime` before that. */
export function formatRelativeTime(time: number, now: number = Date.now()): string {
  const ageInMinutes = differenceInMinutes(now, time);
  if (ageInMinutes < 1) return i18n.t('time.justNow');
  if (ageInMinutes < 60) return i18n.t('time.minutesAgo', { count: ageInMinutes });
  return formatActivityTime(time, now);
}

/** "0:24" or "9:05", rounded up to the second. */
export function formatCountdown(durationMs: number): string {
  const totalSeconds = Math.ceil(durationMs / 1000);
  return `${Math.floor(totalSeconds / 60)}:${String(totalSeconds % 60).padStart(2, '0')}`;
}
