import { StyleSheet } from 'react-native';

import Icon from '../../components/Icon';
import Row from '../../components/Row';
import SplitBar from '../../components/SplitBar';
import Touchable from '../../components/Touchable';
import Typography from '../../components/Typography';
import { strings } from '../../i18n';
import { preventWrapping } from '../../i18n/preventWrapping';
import { RATINGS } from '../../store/patterns';
import { spacing } from '../../theme';
import { formatRange } from './formatRange';

/** One week or month, from the result of `summarizeRange`. */
export default function RangeRow({ summary, onOpenEntries, style }) {
  const { range, entryCount, dayCounts } = summary;
  const title = formatRange(range);
  const entryText = strings.common.entryCount(entryCount);
  const dayText = strings.patterns.dayCounts(dayCounts);
  const segments = RATINGS.map((rating) => ({ color: rating, count: dayCounts[rating] }));
  return (
    <Touchable
      aria-label={`${title}: ${entryText}. ${dayText}`}
      onPress={() => onOpenEntries(range)}
      style={[styles.row, style]}
    >
      <Row gap="xs">
        <Typography variant="bodyStrong" style={styles.title}>
          {title}
        </Typography>
        <Typography variant="caption" color="caption">
          {entryText}
        </Typography>
        <Icon name="chevron-forward" size={18} color="caption" />
      </Row>
      {segments.some(({ count }) => count > 0) && <SplitBar segments={segments} />}
      <Typography variant="caption" color="caption">
        {dayText.split(', ').map(preventWrapping).join(', ')}
      </Typography>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  title: { flex: 1 },
});
