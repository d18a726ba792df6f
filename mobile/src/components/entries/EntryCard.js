import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { strings } from '../../i18n';
import { spacing, textStyles } from '../../theme';
import { formatTime } from '../../utils/formatDate';
import Card from '../Card';
import Icon from '../Icon';
import Row from '../Row';
import Typography from '../Typography';
import EntryChips from './EntryChips';
import FeelingFace from './FeelingFace';
import HighlightedText from './HighlightedText';

const MAX_LINE_COUNT = 6;

/** One entry in a list. With a boolean `isSelected` it is a checkbox. `onPress` receives the entry. */
function EntryCard({ entry, query, isSelected, onPress }) {
  const isSelectable = isSelected !== undefined;
  return (
    <Card
      role={isSelectable ? 'checkbox' : 'button'}
      aria-checked={isSelected}
      variant={isSelected ? 'accent' : 'plain'}
      onPress={() => onPress(entry)}
      style={styles.card}
    >
      <Row gap="md" style={styles.textRow}>
        {isSelectable && (
          <Icon
            name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
            size={22}
            color={isSelected ? 'accent' : 'caption'}
          />
        )}
        <HighlightedText
          text={entry.text}
          query={query}
          numberOfLines={query ? undefined : MAX_LINE_COUNT}
          style={styles.text}
        />
        {entry.feeling && (
          <View collapsable={false} role="img" aria-label={strings.labels.feeling[entry.feeling]}>
            <FeelingFace feeling={entry.feeling} />
          </View>
        )}
      </Row>
      <Row style={styles.detailRow}>
        <EntryChips entry={entry} />
        <Typography variant="caption" color="caption" style={styles.time}>
          {formatTime(entry.occurredAt)}
        </Typography>
      </Row>
    </Card>
  );
}

export default memo(EntryCard);

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingVertical: spacing.lg - 2 },
  textRow: { alignItems: 'flex-start' },
  text: { flex: 1 },
  detailRow: { justifyContent: 'space-between', alignItems: 'flex-end', gap: spacing.xs },
  time: { flexShrink: 0, fontSize: textStyles.chip.fontSize, paddingBottom: 2 },
});
