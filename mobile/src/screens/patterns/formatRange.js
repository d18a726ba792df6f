import { format, isFirstDayOfMonth, isLastDayOfMonth, isSameMonth, parseISO } from 'date-fns';

import { strings } from '../../i18n';
import { formatShortDate } from '../../utils/formatDate';

/** "January 2027" for a whole month, and otherwise "4 Jan to 10 Jan". */
export function formatRange({ fromDate, toDate }) {
  const [start, end] = [parseISO(fromDate), parseISO(toDate)];
  if (isFirstDayOfMonth(start) && isLastDayOfMonth(end) && isSameMonth(start, end)) {
    return format(start, 'MMMM yyyy');
  }
  return strings.patterns.dateRange(formatShortDate(fromDate), formatShortDate(toDate));
}
