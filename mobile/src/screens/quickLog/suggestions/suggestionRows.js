/** The suggestions that open a screen. Each receives `{ suggestion, entry }`. */
import { useNavigation } from '@react-navigation/native';

import ListRow from '../../../components/ListRow';
import useReflectionAllowanceText from '../../../hooks/useReflectionAllowanceText';
import { strings } from '../../../i18n';
import { formatShortDate } from '../../../utils/formatDate';
import formatExcerpt from '../../../utils/formatExcerpt';
import { getLocalDate } from '../../../utils/localDate';

const text = strings.suggestions;

function LinkRow({ routeName, params, ...rowProps }) {
  const navigation = useNavigation();
  return <ListRow {...rowProps} onPress={() => navigation.navigate(routeName, params)} />;
}

export function RecurrenceRow({ suggestion, entry: { relationshipId, dimension, kind } }) {
  const { count, windowDays, isLatest, filter } = suggestion;
  const { patternName, times } = strings.patterns;
  return (
    <LinkRow
      icon="repeat"
      title={isLatest ? text.nthTime(count, windowDays) : times(count, windowDays)}
      detail={patternName(dimension, kind)}
      routeName="PatternEntries"
      params={{ relationshipId, filter }}
    />
  );
}

export function SimilarRow({ suggestion: { similarEntry } }) {
  const date = formatShortDate(getLocalDate(similarEntry.occurredAt));
  return (
    <LinkRow
      icon="book"
      title={text.similar}
      detail={text.similarDetail(date, formatExcerpt(similarEntry.text))}
      routeName="EntryDetail"
      params={{ entryId: similarEntry.id }}
    />
  );
}

export function PatternsReadyRow({ entry: { relationshipId } }) {
  return (
    <LinkRow
      icon="stats-chart"
      title={text.patternsReady}
      detail={text.patternsReadyDetail}
      routeName="DiaryPatterns"
      params={{ relationshipId }}
    />
  );
}

export function CircleRow({ entry: { relationshipId } }) {
  return (
    <LinkRow
      icon="people"
      title={text.circle}
      detail={text.circleDetail}
      routeName="ShareBuilder"
      params={{ relationshipId }}
    />
  );
}

export function ReflectionRow({ entry: { id, relationshipId } }) {
  const allowanceText = useReflectionAllowanceText(relationshipId);
  return (
    <LinkRow
      icon="sparkles"
      title={text.reflection}
      detail={allowanceText}
      routeName="Reflection"
      params={{ relationshipId, entryId: id }}
    />
  );
}
