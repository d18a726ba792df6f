import { memo, useDeferredValue } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import ChoicePills from '../../components/ChoicePills';
import EmptyState from '../../components/EmptyState';
import ScreenBody from '../../components/ScreenBody';
import useToday from '../../hooks/useToday';
import { strings } from '../../i18n';
import { selectDiaryEntries } from '../../store/entries';
import { MIN_ENTRY_COUNT, summarizeWindow, WINDOW_DAYS } from '../../store/patterns';
import { selectPreference, setPreference } from '../../store/preferences';
import useOpenQuickLog from '../quickLog/useOpenQuickLog';
import MonthsSection from './MonthsSection';
import useOpenEntries from './useOpenEntries';
import WindowReport from './WindowReport';

const text = strings.patterns;
const WINDOW_PREFERENCE = 'patternWindowDays';
const DEFAULT_WINDOW_DAYS = 60;
const WINDOW_OPTIONS = WINDOW_DAYS.map((value) => ({ value, label: text.windowOption(value) }));

const Report = memo(function Report({ relationship, entries }) {
  const dispatch = useDispatch();
  const today = useToday();
  const openQuickLog = useOpenQuickLog();
  const openEntries = useOpenEntries(relationship.id);
  const windowDays =
    useSelector((state) => selectPreference(state, WINDOW_PREFERENCE)) ?? DEFAULT_WINDOW_DAYS;
  const logMoment = () => openQuickLog(relationship.id);

  if (entries.length < MIN_ENTRY_COUNT) {
    return (
      <EmptyState
        icon="stats-chart"
        title={text.tooFewTitle(MIN_ENTRY_COUNT - entries.length)}
        message={text.tooFewMessage(relationship.name)}
        actionLabel={text.logEntry}
        onAction={logMoment}
      />
    );
  }
  return (
    <>
      <ChoicePills
        isStretched
        label={text.window}
        options={WINDOW_OPTIONS}
        value={windowDays}
        onChange={(value) => dispatch(setPreference({ key: WINDOW_PREFERENCE, value }))}
      />
      <WindowReport
        summary={summarizeWindow(entries, today, windowDays)}
        onOpenEntries={openEntries}
        onLogMoment={logMoment}
      />
      <MonthsSection
        relationshipId={relationship.id}
        entries={entries}
        onOpenEntries={openEntries}
      />
    </>
  );
});

/** One diary's patterns. The tab stays mounted, so its charts redraw after a save, not during it. */
export default function PatternsBody({ relationship }) {
  const entries = useSelector((state) => selectDiaryEntries(state, relationship.id));
  const deferredEntries = useDeferredValue(entries);
  return (
    <ScreenBody>
      <Report relationship={relationship} entries={deferredEntries} />
    </ScreenBody>
  );
}
