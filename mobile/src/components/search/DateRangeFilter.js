import { useOpenSheet } from '../../context/SheetContext';
import useToday from '../../hooks/useToday';
import { strings } from '../../i18n';
import { formatShortDate } from '../../utils/formatDate';
import { shiftDate } from '../../utils/localDate';
import ChoicePills from '../ChoicePills';
import MonthCalendar from '../dates/MonthCalendar';
import Pill from '../Pill';
import Row from '../Row';
import Sheet from '../Sheet';

const PRESET_DAY_COUNTS = [7, 30];

function DateSheet({ title, onClose, ...calendarProps }) {
  return (
    <Sheet title={title} onClose={onClose}>
      <MonthCalendar onChange={onClose} {...calendarProps} />
    </Sheet>
  );
}

/** Presets and two date pills. A null `fromDate` or `toDate` leaves that end open. */
export default function DateRangeFilter({ fromDate, toDate, onChange }) {
  const today = useToday();
  const openSheet = useOpenSheet();
  const presets = [
    { value: null, label: strings.diary.anyTime },
    ...PRESET_DAY_COUNTS.map((dayCount) => ({
      value: shiftDate(today, 1 - dayCount),
      label: strings.diary.lastDays(dayCount),
    })),
  ];

  const chooseDate = async (key, sheetProps) => {
    const localDate = await openSheet(DateSheet, sheetProps);
    if (localDate) onChange({ [key]: localDate });
  };
  const chooseFromDate = () =>
    chooseDate('fromDate', {
      title: strings.diary.chooseFromDate,
      value: fromDate,
      maxDate: toDate ?? today,
    });
  const chooseToDate = () =>
    chooseDate('toDate', {
      title: strings.diary.chooseToDate,
      value: toDate,
      minDate: fromDate,
      maxDate: today,
    });

  return (
    <>
      <ChoicePills
        label={strings.diary.dates}
        options={presets}
        value={toDate ? undefined : fromDate}
        onChange={(presetDate) => onChange({ fromDate: presetDate, toDate: null })}
      />
      <Row isWrapping>
        <Pill
          hasMenu
          icon="calendar-outline"
          label={strings.diary.fromDate(fromDate && formatShortDate(fromDate))}
          onPress={chooseFromDate}
        />
        <Pill
          hasMenu
          icon="calendar-outline"
          label={strings.diary.toDate(toDate && formatShortDate(toDate))}
          onPress={chooseToDate}
        />
      </Row>
    </>
  );
}
