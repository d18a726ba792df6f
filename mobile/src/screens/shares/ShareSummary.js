import { StyleSheet } from 'react-native';

import Card from '../../components/Card';
import SplitBar from '../../components/SplitBar';
import Typography from '../../components/Typography';
import { useChangeAnnouncement } from '../../hooks/useAnnouncement';
import { strings } from '../../i18n';
import { getShareStatus } from '../../store/shares';
import { spacing } from '../../theme';
import { READ_COLORS } from './shareAppearance';

const text = strings.shares.responses;

function countReads(responses) {
  return Object.entries(READ_COLORS)
    .map(([read, color]) => ({
      read,
      color,
      count: responses.filter((response) => response.read === read).length,
    }))
    .filter(({ count }) => count > 0);
}

function describeResponses(share, readCounts) {
  if (share.type === 'therapist') return text.readOnly;
  if (readCounts.length === 0) {
    return getShareStatus(share) === 'active' ? text.waiting : text.closed;
  }
  return text.spread(
    readCounts.map(({ read, count }) => `${count} ${strings.shares.read[read].toLowerCase()}`),
  );
}

/** The share's question, and the count of each read. */
export default function ShareSummary({ share, responses }) {
  const readCounts = countReads(responses);
  const description = describeResponses(share, readCounts);
  useChangeAnnouncement(description);
  return (
    <Card style={styles.card}>
      <Typography variant="overline" color="caption">
        {share.question ? text.youAsked : text.youShared}
      </Typography>
      <Typography variant="cardTitle">
        {share.question ?? strings.common.entryCount(share.entryIds.length)}
      </Typography>
      {readCounts.length > 0 && <SplitBar segments={readCounts} />}
      <Typography variant="caption" color="caption">
        {description}
      </Typography>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
});
