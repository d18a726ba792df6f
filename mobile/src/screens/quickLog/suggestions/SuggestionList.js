import { useMemo, useState } from 'react';
import { useSelector } from 'react-redux';

import FeelingSuggestion from '../../../components/entries/FeelingSuggestion';
import RowGroup from '../../../components/RowGroup';
import useToday from '../../../hooks/useToday';
import { selectDiaryEntries } from '../../../store/entries';
import { selectSharesById } from '../../../store/serverRecords';
import { listSuggestions } from '../../../store/suggestions';
import {
  CircleRow,
  PatternsReadyRow,
  RecurrenceRow,
  ReflectionRow,
  SimilarRow,
} from './suggestionRows';

const COMPONENTS_BY_TYPE = {
  recurrence: RecurrenceRow,
  patternsReady: PatternsReadyRow,
  circle: CircleRow,
  similar: SimilarRow,
  feeling: FeelingSuggestion,
  reflection: ReflectionRow,
};

/** The suggestions for a saved `entry`. They follow the store, so they update when labels arrive. */
export default function SuggestionList({ entry, relationship }) {
  const today = useToday();
  const diaryEntries = useSelector((state) => selectDiaryEntries(state, relationship.id));
  const sharesById = useSelector(selectSharesById);
  const [wasFeelingSkipped] = useState(!entry.feeling);
  const suggestions = useMemo(() => {
    const shares = Object.values(sharesById);
    return listSuggestions({ entry, relationship, diaryEntries, shares, today, wasFeelingSkipped });
  }, [entry, relationship, diaryEntries, sharesById, today, wasFeelingSkipped]);

  return suggestions.map((suggestion) => {
    const Suggestion = COMPONENTS_BY_TYPE[suggestion.type];
    return (
      <RowGroup key={suggestion.type}>
        <Suggestion suggestion={suggestion} entry={entry} />
      </RowGroup>
    );
  });
}
