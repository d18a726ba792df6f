import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';

import Card from '../../../components/Card';
import LabelChips from '../../../components/entries/LabelChips';
import Typography from '../../../components/Typography';
import { FixedAppearance } from '../../../context/AppearanceContext';
import useBottomClearance from '../../../hooks/useBottomClearance';
import { strings } from '../../../i18n';
import { createStyleHook, palettes, radii, spacing } from '../../../theme';
import { formatFullDate } from '../../../utils/formatDate';
import PatternCounts from './PatternCounts';
import SnapshotText from './SnapshotText';

const text = strings.shares.snapshot;

/** A slice of the recipient's page, which is drawn in the light palette to set it apart. */
function PageSection({ style, children }) {
  const { section } = usePageStyles();
  return (
    <View style={[section, style]}>
      <FixedAppearance mode="light">{children}</FixedAppearance>
    </View>
  );
}

function Introduction({ snapshot, creationDate, expiryDate, onPressWord }) {
  const { type, question, name, patterns, entries } = snapshot;
  return (
    <PageSection style={styles.pageTop}>
      <View style={styles.titles}>
        <Typography variant="overline" color="caption">
          {text.overline[type]}
        </Typography>
        <SnapshotText
          role="heading"
          variant="heading"
          text={question ?? text.defaultHeading[type]}
          onPressWord={question ? onPressWord : undefined}
        />
        {name && <Typography color="secondary">{text.about(name)}</Typography>}
        <Typography variant="caption" color="caption">
          {text.confidenceNote(formatFullDate(expiryDate))}
        </Typography>
      </View>
      {patterns.length > 0 && <PatternCounts snapshot={snapshot} creationDate={creationDate} />}
      {type === 'therapist' && (
        <Typography role="heading" variant="cardTitle" style={styles.entryCount}>
          {strings.common.entryCount(entries.length)}
        </Typography>
      )}
    </PageSection>
  );
}

function SnapshotEntry({ entry, onPressWord }) {
  return (
    <PageSection>
      <Card role="listitem" style={styles.entry}>
        {entry.date && (
          <Typography variant="caption" color="caption">
            {formatFullDate(entry.date)}
          </Typography>
        )}
        <SnapshotText variant="entry" text={entry.text} onPressWord={onPressWord} />
        <LabelChips labels={entry} />
      </Card>
    </PageSection>
  );
}

/** Draws a server `snapshot` as its recipient sees it, below `header`. Dates are 'YYYY-MM-DD'. */
export default function SnapshotList({ snapshot, creationDate, expiryDate, header, onPressWord }) {
  const paddingBottom = useBottomClearance();
  return (
    <FlashList
      data={snapshot.entries}
      renderItem={({ item }) => <SnapshotEntry entry={item} onPressWord={onPressWord} />}
      ListHeaderComponent={
        <View style={styles.header}>
          {header}
          <Introduction
            snapshot={snapshot}
            creationDate={creationDate}
            expiryDate={expiryDate}
            onPressWord={onPressWord}
          />
        </View>
      }
      ListFooterComponent={<PageSection style={styles.pageBottom} />}
      contentContainerStyle={{ paddingHorizontal: spacing.gutter, paddingBottom }}
    />
  );
}

const usePageStyles = createStyleHook((colors) => ({
  section: {
    paddingHorizontal: spacing.sm,
    paddingTop: spacing.sm,
    borderColor: colors.accentBorder,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    backgroundColor: palettes.light.page,
  },
}));

const styles = StyleSheet.create({
  header: { gap: spacing.md },
  titles: { gap: spacing.xs, padding: spacing.sm, paddingBottom: spacing.xs },
  entryCount: { paddingHorizontal: spacing.sm, paddingTop: spacing.lg },
  entry: { gap: spacing.sm },
  pageTop: {
    borderTopWidth: 1,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  pageBottom: {
    height: radii.card,
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
});
