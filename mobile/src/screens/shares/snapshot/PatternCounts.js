import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import Card from '../../../components/Card';
import Typography from '../../../components/Typography';
import { strings } from '../../../i18n';
import { createStyleHook, spacing } from '../../../theme';
import { formatFullDate } from '../../../utils/formatDate';

const text = strings.shares.snapshot;

/** Column widths at a font scale of 1. With larger text the table scrolls sideways. */
const MIN_NAME_WIDTH = 106;
const COUNT_WIDTH = 34;

function useColumnStyles() {
  const { fontScale } = useWindowDimensions();
  return {
    name: { flexGrow: 4, width: MIN_NAME_WIDTH * fontScale },
    count: { flexGrow: 1, width: COUNT_WIDTH * fontScale, textAlign: 'right' },
  };
}

function HeaderRow({ windowDays }) {
  const columns = useColumnStyles();
  const titles = [text.patternColumn, ...windowDays.map(text.windowColumn), text.totalColumn];
  return (
    <View role="row" style={styles.headerRow}>
      {titles.map((title, index) => (
        <Typography
          key={title}
          role="columnheader"
          variant="chip"
          color="caption"
          style={index === 0 ? columns.name : columns.count}
        >
          {title}
        </Typography>
      ))}
    </View>
  );
}

/** Native screen readers have no table navigation, so the row's label names every column. */
function PatternRow({ pattern: { dimension, kind, count, windowCounts }, windowDays }) {
  const { row } = useRowStyles();
  const columns = useColumnStyles();
  const name = strings.patterns.patternName(dimension, kind);
  const countLabels = [
    ...windowDays.map((days, index) => text.windowCount(windowCounts[index], days)),
    text.totalCount(count),
  ];
  return (
    <View accessible role="row" aria-label={`${name}: ${countLabels.join(', ')}`} style={row}>
      <Typography role="rowheader" variant="captionStrong" style={columns.name}>
        {name}
      </Typography>
      {windowDays.map((days, index) => (
        <Typography key={days} role="cell" variant="caption" style={columns.count}>
          {windowCounts[index]}
        </Typography>
      ))}
      <Typography role="cell" variant="captionStrong" style={columns.count}>
        {count}
      </Typography>
    </View>
  );
}

/** The table and note of the server's therapist_view.html. */
export default function PatternCounts({ snapshot: { patterns, windowDays }, creationDate }) {
  return (
    <Card style={styles.card}>
      <Typography role="heading" variant="cardTitle">
        {text.patternsTitle}
      </Typography>
      <ScrollView horizontal contentContainerStyle={styles.growing}>
        <View role="table" aria-label={text.patternsTitle} style={styles.growing}>
          <HeaderRow windowDays={windowDays} />
          {patterns.map((pattern) => (
            <PatternRow
              key={`${pattern.dimension}-${pattern.kind}`}
              pattern={pattern}
              windowDays={windowDays}
            />
          ))}
        </View>
      </ScrollView>
      <Typography variant="caption" color="caption">
        {text.patternsNote(formatFullDate(creationDate))}
      </Typography>
    </Card>
  );
}

const useRowStyles = createStyleHook((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));

const styles = StyleSheet.create({
  card: { gap: spacing.sm, marginTop: spacing.sm, paddingHorizontal: spacing.md },
  growing: { flexGrow: 1 },
  headerRow: { flexDirection: 'row', alignItems: 'flex-end', paddingBottom: spacing.sm },
});
