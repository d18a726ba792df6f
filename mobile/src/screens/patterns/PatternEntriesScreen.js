import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import EntryList from '../../components/entries/EntryList';
import requireDiary from '../../components/requireDiary';
import Row from '../../components/Row';
import Screen from '../../components/Screen';
import ScreenBody from '../../components/ScreenBody';
import ScreenFooter from '../../components/ScreenFooter';
import ScreenHeader from '../../components/ScreenHeader';
import { strings } from '../../i18n';
import { selectDiaryEntries } from '../../store/entries';
import { countDaysByRating, filterEntries } from '../../store/patterns';
import { MAX_SHARE_ENTRY_COUNT } from '../../store/shares';
import { AXES } from '../../utils/labels';
import { countDaysBetween } from '../../utils/localDate';
import { formatRange } from './formatRange';

const text = strings.patterns;

const isPatternFilter = ({ dimension, kind }) => Boolean(dimension && kind);

function describeFilter(filter, entries) {
  const { dimension, kind, dayRating } = filter;
  if (isPatternFilter(filter)) return text.patternName(dimension, kind);
  if (dayRating) return text.ratedDays(countDaysByRating(entries)[dayRating], dayRating);
  if (filter.isUnclassified) return text.unclassifiedTitle;
  const axis = AXES.find((candidate) => filter[candidate]);
  return axis ? strings.labels[axis][filter[axis]] : text.allEntries;
}

/** The entries behind a bar or card, from the `filter` route param. It follows edits to them. */
function PatternEntriesScreen({ relationship, navigation, route }) {
  const { relationshipId, filter } = route.params;
  const diaryEntries = useSelector((state) => selectDiaryEntries(state, relationship.id));
  const entries = useMemo(() => filterEntries(diaryEntries, filter), [diaryEntries, filter]);
  const title = describeFilter(filter, entries);
  const hasEntries = entries.length > 0;

  const openReflection = () => {
    const windowDays = countDaysBetween(filter.fromDate, filter.toDate) + 1;
    const opener = text.patternOpener(title, entries.length, windowDays);
    navigation.navigate('Reflection', { relationshipId, entryId: entries[0].id, opener });
  };
  const openShareBuilder = () => {
    const entryIds = entries.slice(0, MAX_SHARE_ENTRY_COUNT).map(({ id }) => id);
    navigation.navigate('ShareBuilder', { relationshipId, entryIds });
  };
  const shareLabel =
    entries.length > MAX_SHARE_ENTRY_COUNT ? text.shareNewest(MAX_SHARE_ENTRY_COUNT) : text.share;

  return (
    <Screen>
      <ScreenHeader
        title={title}
        subtitle={`${strings.common.entryCount(entries.length)} · ${formatRange(filter)}`}
      />
      {hasEntries ? (
        <EntryList entries={entries} />
      ) : (
        <ScreenBody>
          <EmptyState
            icon="leaf"
            title={text.noEntriesTitle}
            message={text.noEntriesMessage}
            actionLabel={strings.common.goBack}
            onAction={navigation.goBack}
          />
        </ScreenBody>
      )}
      {hasEntries && isPatternFilter(filter) && (
        <ScreenFooter>
          <Row isWrapping>
            <Button label={text.askWren} onPress={openReflection} style={styles.button} />
            <Button
              variant="secondary"
              label={shareLabel}
              onPress={openShareBuilder}
              style={styles.button}
            />
          </Row>
        </ScreenFooter>
      )}
    </Screen>
  );
}

export default requireDiary(PatternEntriesScreen);

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
});
