import { useSelector } from 'react-redux';

import EmptyState from '../../components/EmptyState';
import IconButton from '../../components/IconButton';
import ListRow from '../../components/ListRow';
import RowGroup from '../../components/RowGroup';
import Screen from '../../components/Screen';
import ScreenBody from '../../components/ScreenBody';
import TabHeader from '../../components/TabHeader';
import useActiveRelationships from '../../hooks/useActiveRelationships';
import { strings } from '../../i18n';
import { selectOrphanedEntries } from '../../store/entries';
import { selectRelationships } from '../../store/relationships';
import { selectSyncStatus } from '../../store/sync';
import BackupStatus from './BackupStatus';
import RelationshipCard from './RelationshipCard';
import RestoreProgress from './RestoreProgress';

const text = strings.relationships;

function getEmptyStateText({ archivedCount, hasSynced }) {
  if (archivedCount > 0) return { title: text.allArchivedTitle, message: text.allArchivedMessage };
  if (!hasSynced) return { title: text.waitingTitle, message: text.waitingMessage };
  return { title: text.emptyTitle, message: text.emptyMessage };
}

export default function RelationshipsScreen({ navigation }) {
  const { relationships } = useActiveRelationships();
  const archivedCount = useSelector(selectRelationships).length - relationships.length;
  const orphanCount = useSelector(selectOrphanedEntries).length;
  const hasSynced = useSelector((state) => Boolean(selectSyncStatus(state).lastSyncedAt));
  const addPerson = () => navigation.navigate('RelationshipEdit');

  return (
    <Screen>
      <TabHeader title={text.title} detail={<BackupStatus />}>
        <IconButton icon="add" label={text.newDiary} onPress={addPerson} />
      </TabHeader>
      <ScreenBody>
        <RestoreProgress />
        {orphanCount > 0 && (
          <RowGroup variant="accent">
            <ListRow
              icon="file-tray"
              title={text.orphansNotice(orphanCount)}
              onPress={() => navigation.navigate('OrphanedEntries')}
            />
          </RowGroup>
        )}
        {relationships.length === 0 && (
          <EmptyState
            icon="book"
            {...getEmptyStateText({ archivedCount, hasSynced })}
            actionLabel={text.add}
            onAction={addPerson}
          />
        )}
        {relationships.map((relationship) => (
          <RelationshipCard key={relationship.id} relationship={relationship} />
        ))}
        {archivedCount > 0 && (
          <RowGroup>
            <ListRow
              icon="archive"
              title={text.archived}
              value={text.archivedCount(archivedCount)}
              onPress={() => navigation.navigate('ArchivedDiaries')}
            />
          </RowGroup>
        )}
      </ScreenBody>
    </Screen>
  );
}
