import {
  addMonths,
  eachDayOfInterval,
  endOfMonth,
  endOfWeek,
  format,
  isSameMonth,
  min,
  parseISO,
  startOfMonth,
  startOfWeek,
} from 'date-fns';
import { useState } from 'react';
import { View } from 'react-native';

import { useChangeAnnouncement } from '../../hooks/useAnnouncement';
import { strings } from '../../i18n';
import { createStyleHook, radii, sizes } from '../../theme';
import Icon from '../Icon';
import Row from '../Row';
import Touchable from '../Touchable';
import Typography from '../Typography';

const WEEK_OPTIONS = { weekStartsOn: 1 };
const DAYS_PER_WEEK = 7;
const { when } = strings.entries;

/** Picks a 'YYYY-MM-DD' date from `minDate` (optional) to `maxDate`, paging by month or year. */
export default function MonthCalendar({ value, minDate, maxDate, onChange }) {
  const styles = useStyles();
  const lastMonth = startOfMonth(parseISO(maxDate));
  const [month, setMonth] = useState(() => startOfMonth(parseISO(value ?? maxDate)));
  const monthTitle = format(month, 'MMM yyyy');
  useChangeAnnouncement(monthTitle);
  const days = eachDayOfInterval({
    start: startOfWeek(month, WEEK_OPTIONS),
    end: endOfWeek(endOfMonth(month), WEEK_OPTIONS),
  });

  const renderPager = (label, monthCount) => {
    const icon = (
      <Icon
        name={monthCount > 0 ? 'chevron-forward' : 'chevron-back'}
        color="accent"
        style={styles.chevron}
      />
    );
    return (
      <Touchable
        aria-label={label}
        disabled={monthCount > 0 && month >= lastMonth}
        onPress={() => setMonth(min([addMonths(month, monthCount), lastMonth]))}
        style={styles.pager}
      >
        {icon}
        {Math.abs(monthCount) > 1 && icon}
      </Touchable>
    );
  };

  const renderDay = (day) => {
    const localDate = format(day, 'yyyy-MM-dd');
    if (!isSameMonth(day, month)) return <View key={localDate} style={styles.cell} />;
    const isSelected = localDate === value;
    const isDisabled = localDate > maxDate || (Boolean(minDate) && localDate < minDate);
    return (
      <Touchable
        key={localDate}
        aria-label={format(day, 'EEEE d MMMM yyyy')}
        aria-selected={isSelected}
        disabled={isDisabled}
        onPress={() => onChange(localDate)}
        style={styles.cell}
      >
        <View style={[styles.day, isSelected && styles.selectedDay]}>
          <Typography color={isSelected ? 'onPrimary' : 'text'} maxFontSizeMultiplier={1.4}>
            {day.getDate()}
          </Typography>
        </View>
      </Touchable>
    );
  };

  return (
    <View>
      <Row style={styles.pagerRow}>
        {renderPager(when.previousYear, -12)}
        {renderPager(when.previousMonth, -1)}
        <Typography role="heading" variant="cardTitle" isCentered style={styles.monthTitle}>
          {monthTitle}
        </Typography>
        {renderPager(when.nextMonth, 1)}
        {renderPager(when.nextYear, 12)}
      </Row>
      <View style={styles.grid}>
        {days.slice(0, DAYS_PER_WEEK).map((day) => (
          <Typography
            key={day.getDay()}
            aria-hidden
            variant="chip"
            color="caption"
            isCentered
            maxFontSizeMultiplier={1.4}
            style={styles.weekday}
          >
            {format(day, 'EEEEEE')}
          </Typography>
        ))}
        {days.map(renderDay)}
      </View>
    </View>
  );
}

const COLUMN_WIDTH = '14.28%';

const useStyles = createStyleHook((colors) => ({
  pagerRow: { gap: 0 },
  pager: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
  },
  chevron: { marginHorizontal: -6 },
  monthTitle: { flex: 1 },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  weekday: { width: COLUMN_WIDTH },
  cell: {
    width: COLUMN_WIDTH,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  day: {
    width: 38,
    height: 38,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  selectedDay: { backgroundColor: colors.primary },
}));
