import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

/** Returns the local calendar day as `YYYY-MM-DD`. `toISOString` would give the UTC day. */
export function toCalendarDate(date: Date): string {
  return lightFormat(date, 'yyyy-MM-dd');
}

/** Returns local midnight of a `YYYY-MM-DD` day. */
export function parseCalendarDate(calendarDate: string): Date {
  return parseISO(calendarDate);
}

export function formatSlipDate(calendarDate: string): string {
  const [year, month, day] = calendarDate.split('-').map(Number);
  return `${year}年${month}月${day}日`;
}
