import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import EmptyState from '../../components/EmptyState';
import EntryList from '../../components/entries/EntryList';
import IconButton from '../../components/IconButton';
import Notice from '../../components/Notice';
import requireDiary from '../../components/requireDiary';
import Screen from '../../components/Screen';
import ScreenBody from '../../components/ScreenBody';
import ScreenHeader from '../../components/ScreenHeader';
import NoMatches from '../../components/search/NoMatches';
import SearchBar from '../../components/search/SearchBar';
import useEntrySearch from '../../hooks/useEntrySearch';
import useRunAction from '../../hooks/useRunAction';
import { strings } from '../../i18n';
import { selectDiaryEntries } from '../../store/entries';
import { saveRelationship } from '../../store/relationships';
import { sizes, spacing } from '../../theme';
import useOpenQuickLog from '../quickLog/useOpenQuickLog';
import DiaryShortcuts from './DiaryShortcuts';
import LogButton from './LogButton';

function DiaryScreen({ navigation, relationship }) {
  const { id: relationshipId, name, role, archived } = relationship;
  const entries = useSelector((state) => selectDiaryEntries(state, relationshipId));
  const search = useEntrySearch(entries);
  const openQuickLog = useOpenQuickLog();
  const runAction = useRunAction();

  const hasEntries = entries.length > 0;
  const entryCountText = hasEntries
    ? strings.common.entryCount(entries.length)
    : strings.relationships.noEntries;
  const logMoment = () => openQuickLog(relationshipId);
  const restoreDiary = () =>
    runAction(
      saveRelationship({ id: relationshipId, archived: false }),
      strings.relationships.restoredToast,
    );

  return (
    <Screen>
      <ScreenHeader title={name} subtitle={`${strings.labels.role[role]} · ${entryCountText}`}>
        <IconButton
          icon="ellipsis-horizontal"
          label={strings.diary.edit}
          onPress={() => navigation.navigate('RelationshipEdit', { relationshipId })}
        />
      </ScreenHeader>
      <View style={styles.controls}>
        {archived && (
          <Notice
            icon="archive"
            message={strings.diary.archivedNotice}
            actionLabel={strings.diary.restore}
            onAction={restoreDiary}
          />
        )}
        {hasEntries && !search.isActive && <DiaryShortcuts relationshipId={relationshipId} />}
        {hasEntries && <SearchBar search={search} />}
      </View>
      {!hasEntries && (
        <ScreenBody>
          <EmptyState
            icon="pencil"
            title={strings.diary.emptyTitle}
            message={strings.diary.emptyMessage(name)}
            actionLabel={strings.common.logMoment}
            onAction={logMoment}
          />
        </ScreenBody>
      )}
      {hasEntries && search.results.length === 0 && <NoMatches />}
      {search.results.length > 0 && (
        <EntryList
          entries={search.results}
          query={search.appliedQuery}
          filters={search.filters}
          footerClearance={sizes.logButton + spacing.lg}
        />
      )}
      {hasEntries && <LogButton onPress={logMoment} />}
    </Screen>
  );
}

export default requireDiary(DiaryScreen);

const styles = StyleSheet.create({
  controls: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingBottom: spacing.xs },
});
