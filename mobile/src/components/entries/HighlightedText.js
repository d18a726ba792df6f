import { Text } from 'react-native';

import { createStyleHook } from '../../theme';
import { findMatchRanges } from '../../utils/searchText';
import Typography from '../Typography';

/** Entry text with every match of `query` marked. */
export default function HighlightedText({ text, query, ...textProps }) {
  const styles = useStyles();
  const ranges = query ? findMatchRanges(text, query) : [];
  const parts = ranges.flatMap(([start, end], index) => [
    text.slice(ranges[index - 1]?.[1] ?? 0, start),
    <Text key={start} testID="search-match" style={styles.match}>
      {text.slice(start, end)}
    </Text>,
  ]);
  return (
    <Typography variant="entry" {...textProps}>
      {parts}
      {text.slice(ranges.at(-1)?.[1] ?? 0)}
    </Typography>
  );
}

const useStyles = createStyleHook((colors) => ({
  match: { backgroundColor: colors.highlight, fontWeight: '600' },
}));
