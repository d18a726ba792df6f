import { StyleSheet, View } from 'react-native';

import Card from '../../../components/Card';
import SeparatedText from '../../../components/SeparatedText';
import Typography from '../../../components/Typography';
import { strings } from '../../../i18n';
import { spacing } from '../../../theme';

const text = strings.shares.snapshot;

export default function PatternCounts({ snapshot: { patterns, windowDays } }) {
  return (
    <Card style={styles.card}>
      <Typography role="heading" variant="cardTitle">
        {text.patternsTitle}
      </Typography>
      {patterns.map(({ dimension, kind, count, windowCounts }) => (
        <View key={`${dimension}-${kind}`}>
          <Typography variant="bodyStrong">
            {`${strings.patterns.patternName(dimension, kind)}: ${text.totalCount(count)}`}
          </Typography>
          <SeparatedText
            color="secondary"
            text={windowDays
              .map((days, index) => text.windowCount(windowCounts[index], days))
              .join(' · ')}
          />
        </View>
      ))}
      <Typography variant="caption" color="caption">
        {text.patternsNote}
      </Typography>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, marginTop: spacing.sm },
});
