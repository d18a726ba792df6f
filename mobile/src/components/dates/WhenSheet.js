import { format, parseISO, set, subDays, subHours } from 'date-fns';
import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import useIsNarrow from '../../hooks/useIsNarrow';
import useToday from '../../hooks/useToday';
import { strings } from '../../i18n';
import { spacing } from '../../theme';
import { formatOccurredAt } from '../../utils/localDate';
import { occurredAtSchema } from '../../utils/validation';
import Button from '../Button';
import Notice from '../Notice';
import Pill from '../Pill';
import Row from '../Row';
import Sheet from '../Sheet';
import MonthCalendar from './MonthCalendar';
import TimeStepper from './TimeStepper';

const { when } = strings.entries;

function listPastPresets(now) {
  const setHour = (date, hours) => set(date, { hours, minutes: 0, seconds: 0, milliseconds: 0 });
  return [
    { label: when.hourAgo, date: subHours(now, 1) },
    { label: when.thisMorning, date: setHour(now, 8) },
    { label: when.lastNight, date: setHour(subDays(now, 1), 21) },
    { label: when.yesterday, date: setHour(subDays(now, 1), 12) },
  ].filter(({ date }) => date < now);
}

/**
 * On a narrow phone the presets scroll sideways, which leaves the calendar its height. They are
 * compact there and reach the screen's edge, so that a partly visible pill signals the overflow.
 */
function PresetRow({ presets, onSelect }) {
  const isNarrow = useIsNarrow();
  const pills = presets.map(({ label, date }) => (
    <Pill
      key={label}
      label={label}
      onPress={() => onSelect(date && formatOccurredAt(date))}
      style={isNarrow && styles.compactPill}
    />
  ));
  if (!isNarrow) return <Row isWrapping>{pills}</Row>;
  return (
    <ScrollView horizontal style={styles.presetScroller} contentContainerStyle={styles.presets}>
      {pills}
    </ScrollView>
  );
}

/** Chooses when a moment happened. Closes with an `occurredAt` string, or with null for "now". */
export default function WhenSheet({ occurredAt, onClose }) {
  const today = useToday();
  const [presets] = useState(() => listPastPresets(new Date()));
  // The offset is dropped, so that the controls start from the clock time that the entry shows.
  const [date, setDate] = useState(() =>
    occurredAt ? parseISO(occurredAt.slice(0, 19)) : new Date(),
  );
  const { error } = occurredAtSchema.safeParse(formatOccurredAt(date));

  const changeDay = (localDate) => setDate(parseISO(`${localDate}T${format(date, 'HH:mm')}`));

  return (
    <Sheet
      title={when.title}
      onClose={onClose}
      footer={
        <>
          {error && <Notice variant="error" message={error.issues[0].message} />}
          <View style={styles.stepper}>
            <TimeStepper value={date} onChange={setDate} />
          </View>
          <Button
            label={when.use}
            disabled={Boolean(error)}
            onPress={() => onClose(formatOccurredAt(date))}
          />
        </>
      }
    >
      <PresetRow presets={[{ label: when.now, date: null }, ...presets]} onSelect={onClose} />
      <MonthCalendar value={format(date, 'yyyy-MM-dd')} maxDate={today} onChange={changeDay} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  presetScroller: { marginHorizontal: -spacing.gutter, marginBottom: -spacing.xs },
  presets: { gap: spacing.xs, paddingHorizontal: spacing.gutter },
  compactPill: { paddingHorizontal: spacing.md - 2 },
  stepper: { marginBottom: spacing.sm },
});
