import { StyleSheet, View } from 'react-native';

import Card from '../../components/Card';
import { LegendItem } from '../../components/DayLegend';
import Icon from '../../components/Icon';
import Row from '../../components/Row';
import Typography from '../../components/Typography';
import { strings } from '../../i18n';
import { RATINGS } from '../../store/patterns';
import { spacing } from '../../theme';
import Timeline from './charts/Timeline';

const text = strings.patterns;

/** Returns the parts of a pattern's count by feeling. They add up to the count. */
function listSplit({ entries, ratingCounts }) {
  const split = RATINGS.filter((rating) => ratingCounts[rating] > 0).map((rating) => ({
    rating,
    label: text.ratedEntries(ratingCounts[rating], rating),
  }));
  const unratedCount = entries.length - ratingCounts.good - ratingCounts.mixed - ratingCounts.hard;
  if (unratedCount > 0) split.push({ rating: null, label: text.unratedEntries(unratedCount) });
  return split;
}

export default function PatternCard({ pattern, range, windowDays, onOpenEntries }) {
  const { dimension, kind, entries } = pattern;
  const name = text.patternName(dimension, kind);
  const times = text.times(entries.length, windowDays);
  const split = listSplit(pattern);
  return (
    <Card
      variant="accent"
      aria-label={`${name} · ${times}: ${split.map(({ label }) => label).join(', ')}`}
      onPress={() => onOpenEntries({ ...range, dimension, kind })}
      style={styles.card}
    >
      <Row>
        <View style={styles.titles}>
          <Typography variant="captionStrong" color="accent">
            {name}
          </Typography>
          <Typography variant="heading">{times}</Typography>
        </View>
        <Icon name="chevron-forward" color="accent" />
      </Row>
      <Timeline entries={entries} range={range} />
      <Row isWrapping gap="md" style={styles.split}>
        {split.map(({ rating, label }) => (
          <LegendItem key={label} rating={rating} label={label} color="secondary" />
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  titles: { flex: 1 },
  split: { rowGap: spacing.xs },
});
