import {differenceInCalendarDays} from 'date-fns/differenceInCalendarDays';
import {differenceInMinutes} from 'date-fns/differenceInMinutes';
import {format} from 'date-fns/format';
import {formatDistanceStrict} from 'date-fns/formatDistanceStrict';
import {isSameYear} from 'date-fns/isSameYear';

/**
 * @param {string} timestamp ISO 8601.
 * @param {number} now Milliseconds since the epoch.
 * @returns {string} Such as "Just now", "2 hours ago", "Yesterday", "Jan 4" or "Jan 4, 2026".
 */
export function formatEditDate(timestamp, now) {
  const dayCount = differenceInCalendarDays(now, timestamp);
  if (dayCount === 0) {
    return differenceInMinutes(now, timestamp) < 1
      ? 'Just now'
      : formatDistanceStrict(timestamp, now, {
          addSuffix: true,
          roundingMethod: 'trunc',
        });
  }
  if (dayCount === 1) {
    return 'Yesterday';
  }
  return format(
    timestamp,
    isSameYear(timestamp, now) ? 'MMM d' : 'MMM d, yyyy',
  );
}
