import {formatEditDate} from '../../lib/screens/menu/format-edit-date';

it.each([
  ['2027-01-09T11:59:30', 'Just now'],
  ['2027-01-09T12:00:30', 'Just now'],
  ['2027-01-09T11:59:00', '1 minute ago'],
  ['2027-01-09T09:10:00', '2 hours ago'],
  ['2027-01-08T23:00:00', 'Yesterday'],
  ['2027-01-04T12:00:00', 'Jan 4'],
  ['2026-12-24T12:00:00', 'Dec 24, 2026'],
])('formats %s as "%s" at noon on 2027-01-09', (timestamp, expectedText) => {
  expect(formatEditDate(timestamp, Date.parse('2027-01-09T12:00:00'))).toBe(
    expectedText,
  );
});
