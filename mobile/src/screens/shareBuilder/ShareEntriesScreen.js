import { useCallback, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector, useStore } from 'react-redux';

import Button from '../../components/Button';
import EntryList from '../../components/entries/EntryList';
import Row from '../../components/Row';
import Screen from '../../components/Screen';
import ScreenFooter from '../../components/ScreenFooter';
import ScreenHeader from '../../components/ScreenHeader';
import NoMatches from '../../components/search/NoMatches';
import SearchBar from '../../components/search/SearchBar';
import { showInfoToast } from '../../components/toasts';
import Typography from '../../components/Typography';
import { useChangeAnnouncement } from '../../hooks/useAnnouncement';
import useEntrySearch from '../../hooks/useEntrySearch';
import { strings } from '../../i18n';
import { selectDiaryEntries } from '../../store/entries';
import { MAX_SHARE_ENTRY_COUNT, selectShareDraft } from '../../store/shares';
import { spacing } from '../../theme';
import requireDraftDiary from './requireDraftDiary';
import useShareDraft from './useShareDraft';

const text = strings.shares.builder;

function ShareEntriesScreen({ navigation }) {
  const store = useStore();
  const { draft, updateDraft } = useShareDraft();
  const entries = useSelector((state) => selectDiaryEntries(state, draft.relationshipId));
  const search = useEntrySearch(entries);
  const selectedIds = useMemo(() => new Set(draft.entryIds), [draft.entryIds]);
  const unselectedResults = search.results.filter(({ id }) => !selectedIds.has(id));
  useChangeAnnouncement(text.selectedCount(selectedIds.size));

  const setSelection = useCallback(
    (entryIds) => {
      if (entryIds.length > MAX_SHARE_ENTRY_COUNT)
        showInfoToast(text.entryLimit(MAX_SHARE_ENTRY_COUNT));
      updateDraft({ entryIds: entryIds.slice(0, MAX_SHARE_ENTRY_COUNT) });
    },
    [updateDraft],
  );

  // Reading the store keeps this callback stable, so that a tap re-renders one card.
  const toggleEntry = useCallback(
    ({ id }) => {
      const { entryIds } = selectShareDraft(store.getState());
      setSelection(
        entryIds.includes(id) ? entryIds.filter((entryId) => entryId !== id) : [...entryIds, id],
      );
    },
    [store, setSelection],
  );

  return (
    <Screen>
      <ScreenHeader
        title={text.entriesTitle}
        subtitle={text.step(2, strings.shares.type[draft.type])}
      />
      <View style={styles.search}>
        <SearchBar search={search} />
      </View>
      {search.results.length === 0 ? (
        <NoMatches />
      ) : (
        <EntryList
          entries={search.results}
          query={search.appliedQuery}
          filters={search.filters}
          selectedIds={selectedIds}
          onPressEntry={toggleEntry}
        />
      )}
      <ScreenFooter>
        <Row isWrapping gap="xs">
          <Typography variant="captionStrong" style={styles.count}>
            {text.selectedCount(selectedIds.size)}
          </Typography>
          {selectedIds.size > 0 && (
            <Button variant="link" label={text.clearSelection} onPress={() => setSelection([])} />
          )}
          <Button
            variant="link"
            label={search.isActive ? text.selectMatches : text.selectAll}
            disabled={unselectedResults.length === 0}
            onPress={() => setSelection([...selectedIds, ...unselectedResults.map(({ id }) => id)])}
          />
        </Row>
        <Button
          label={text.next}
          disabled={selectedIds.size === 0}
          onPress={() => navigation.navigate('ShareDetails')}
        />
      </ScreenFooter>
    </Screen>
  );
}

export default requireDraftDiary(ShareEntriesScreen);

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.xs },
  count: { flexGrow: 1 },
});
