import DiaryScreen from '../../screens/diary/DiaryScreen';
import EntryDetailScreen from '../../screens/entryDetail/EntryDetailScreen';
import EntryEditScreen from '../../screens/entryDetail/EntryEditScreen';
import RelationshipEditScreen from '../../screens/relationshipEdit/RelationshipEditScreen';
import ArchivedDiariesScreen from '../../screens/relationships/ArchivedDiariesScreen';
import OrphanedEntriesScreen from '../../screens/relationships/OrphanedEntriesScreen';

export default {
  RelationshipEdit: RelationshipEditScreen,
  ArchivedDiaries: ArchivedDiariesScreen,
  OrphanedEntries: OrphanedEntriesScreen,
  Diary: DiaryScreen,
  EntryDetail: EntryDetailScreen,
  EntryEdit: EntryEditScreen,
};
