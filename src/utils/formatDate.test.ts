import {
  formatActivityTime,
  formatCalendarDate,
  formatCountdown,
  formatDay,
  formatRelativeTime,
  formatTime,
} from './formatDate';

const now = new Date(2027, 0, 15, 0, 30).getTime();
const MINUTE_MS = 60_000;

afterEach(() => jest.restoreAllMocks());

describe('formatActivityTime', () => {
  it('shows the time for today', () => {
    expect(formatActivityTime(now - MINUTE_MS, now)).toBe(formatTime(now - MINUTE_MS));
  });

  it('counts calendar days, not periods of 24 hours', () => {
    expect(formatActivityTime(now - 31 * MINUTE_MS, now)).toBe('Yesterday');
  });

  it('includes the year only for another year', () => {
    expect(formatActivityTime(new Date(2027, 0, 2).getTime(), now)).not.toContain('2027');
    expect(formatActivityTime(new Date(2026, 11, 2).getTime(), now)).toContain('2026');
  });
});

describe('formatRelativeTime', () => {
  it('counts minutes within the last hour', () => {
    expect(formatRelativeTime(now - 2 * MINUTE_MS, now)).toBe('2 min ago');
  });

  it('shows a time ahead of the device clock as "Just now"', () => {
    expect(formatRelativeTime(now + 5 * MINUTE_MS, now)).toBe('Just now');
  });
});

describe('formatCalendarDate', () => {
  it('reads the date in the local time zone', () => {
    expect(formatCalendarDate('2027-07-20', now)).toBe(
      formatDay(new Date(2027, 6, 20).getTime(), now),
    );
  });

  it('constructs another formatter after the device changes its time zone', () => {
    formatCalendarDate('2027-07-20', now);
    const constructFormatter = jest.spyOn(Intl, 'DateTimeFormat');
    jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValue(-765);

    formatCalendarDate('2027-07-20', now);

    expect(constructFormatter).toHaveBeenCalledTimes(1);
  });

  it('names the adjacent days', () => {
    const labels = ['2027-01-14', '2027-01-15', '2027-01-16'].map((date) =>
      formatCalendarDate(date, now),
    );

    expect(labels).toEqual(['Yesterday', 'Today', 'Tomorrow']);
  });
});

describe('formatCountdown', () => {
  it.each([
    [1, '0:01'],
    [24_000, '0:24'],
    [599_001, '10:00'],
  ])('formats %i ms as %s', (durationMs, expected) => {
    expect(formatCountdown(durationMs)).toBe(expected);
  });
});
