import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';

/** "Today, 09:12", "Yesterday", "8 Jan" or "8 Jan 2025". */
export function formatModifiedDate(isoDate: string, now = new Date()): string {
  const date = new Date(isoDate);
  const ageInDays = differenceInCalendarDays(now, date);
  if (ageInDays === 0) return format(date, "'Today,' HH:mm");
  if (ageInDays === 1) return 'Yesterday';
  return format(date, date.getFullYear() === now.getFullYear() ? 'd MMM' : 'd MMM yyyy');
}
