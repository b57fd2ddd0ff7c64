export const HOURS_PER_PERIOD = 12;

export interface TimeOfDay {
  /** 0 to 23. */
  hour: number;
  minute: number;
}

export function padToTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** `reminderTime` is `HH:mm`. */
export function parseReminderTime(reminderTime: string): TimeOfDay {
  return { hour: Number(reminderTime.slice(0, 2)), minute: Number(reminderTime.slice(3, 5)) };
}

export function serializeReminderTime({ hour, minute }: TimeOfDay): string {
  return `${padToTwoDigits(hour)}:${padToTwoDigits(minute)}`;
}

export function formatHour(hour: number, uses24HourClock: boolean): string {
  if (uses24HourClock) return padToTwoDigits(hour);
  return String(hour % HOURS_PER_PERIOD || HOURS_PER_PERIOD);
}

export function getDayPeriod(hour: number): 'AM' | 'PM' {
  return hour < HOURS_PER_PERIOD ? 'AM' : 'PM';
}

/** Returns "20:05" or "8:05 PM". */
export function formatTimeOfDay({ hour, minute }: TimeOfDay, uses24HourClock: boolean): string {
  const digits = `${formatHour(hour, uses24HourClock)}:${padToTwoDigits(minute)}`;
  return uses24HourClock ? digits : `${digits} ${getDayPeriod(hour)}`;
}
