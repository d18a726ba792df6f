import { useState } from 'react';
import { StyleSheet } from 'react-native';

import Button from '../../components/Button';
import Card from '../../components/Card';
import { strings } from '../../i18n';
import { RATINGS } from '../../store/patterns';
import { spacing } from '../../theme';
import CardTitle from './CardTitle';
import WeekChart from './charts/WeekChart';
import CountTiles from './CountTiles';
import RangeRow from './RangeRow';

const text = strings.patterns;

function describeBalance({ dayCounts: { good, hard }, hasCrisis }) {
  if (hard > good) return text.balance.hard;
  if (hasCrisis) return text.balance.neutral;
  if (good > hard) return text.balance.good;
  return good > 0 ? text.balance.even : text.balance.mixed;
}

/** Good, mixed and hard days. The weeks also come as a list, whose rows are full-size targets. */
export default function DaysSection({ summary, onOpenEntries }) {
  const { range, dayCounts, weeks } = summary;
  const [isList, setIsList] = useState(false);
  const tiles = RATINGS.map((rating) => ({
    count: dayCounts[rating],
    name: text.ratingTiles[rating],
    label: text.ratedDays(dayCounts[rating], rating),
    color: rating === 'mixed' ? 'secondary' : rating,
    filter: { ...range, dayRating: rating },
  }));

  return (
    <>
      <CountTiles tiles={tiles} onOpenEntries={onOpenEntries} />
      <Card style={styles.card}>
        <CardTitle
          title={describeBalance(summary)}
          caption={isList ? text.weekListCaption : text.weekChartCaption}
        />
        {isList ? (
          weeks
            .filter(({ entryCount }) => entryCount > 0)
            .reverse()
            .map((week) => (
              <RangeRow
                key={week.range.fromDate}
                summary={week}
                onOpenEntries={onOpenEntries}
                style={styles.weekRow}
              />
            ))
        ) : (
          <WeekChart weeks={weeks} onOpenEntries={onOpenEntries} />
        )}
        <Button
          variant="link"
          label={isList ? text.showWeekChart : text.showWeekList}
          onPress={() => setIsList(!isList)}
        />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingBottom: spacing.xs },
  weekRow: { paddingHorizontal: 0 },
});
