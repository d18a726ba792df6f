import { FlashList } from '@shopify/flash-list';
import { useCallback, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import useBottomClearance from '../../hooks/useBottomClearance';
import useOpenEntry from '../../hooks/useOpenEntry';
import useToday from '../../hooks/useToday';
import { spacing } from '../../theme';
import { formatDayHeading } from '../../utils/formatDate';
import { getLocalDate } from '../../utils/localDate';
import SectionHeading from '../SectionHeading';
import EntryCard from './EntryCard';

const getEntryId = (entry) => entry.id;

/** Without this, an entry saved at the top of the list would stay scrolled out of view. */
const NO_SCROLL_ANCHORING = { disabled: true };

/**
 * A virtualised list of `entries`, newest first, under day headings. A tap opens the entry unless
 * `onPressEntry` is given; with a `selectedIds` Set the cards are checkboxes. A new `query` or new
 * `filters` scroll it to the top.
 */
export default function EntryList({
  entries,
  query,
  filters,
  selectedIds,
  onPressEntry,
  header,
  footerClearance = 0,
}) {
  const today = useToday();
  const openEntry = useOpenEntry();
  const paddingBottom = useBottomClearance() + footerClearance;
  const listRef = useRef(null);

  useEffect(() => {
    listRef.current.scrollToTop({ animated: false });
  }, [query, filters]);

  const renderEntry = useCallback(
    ({ item: entry, index }) => {
      const localDate = getLocalDate(entry.occurredAt);
      const previousEntry = entries[index - 1];
      const startsDay = !previousEntry || getLocalDate(previousEntry.occurredAt) !== localDate;
      return (
        <View style={styles.item}>
          {startsDay && <SectionHeading>{formatDayHeading(localDate, today)}</SectionHeading>}
          <EntryCard
            entry={entry}
            query={query}
            isSelected={selectedIds?.has(entry.id)}
            onPress={onPressEntry ?? openEntry}
          />
        </View>
      );
    },
    [entries, today, query, selectedIds, onPressEntry, openEntry],
  );

  return (
    <FlashList
      ref={listRef}
      data={entries}
      renderItem={renderEntry}
      keyExtractor={getEntryId}
      ListHeaderComponent={header}
      maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingHorizontal: spacing.gutter, paddingBottom }}
    />
  );
}

const styles = StyleSheet.create({
  item: { gap: spacing.md, paddingTop: spacing.md },
});
