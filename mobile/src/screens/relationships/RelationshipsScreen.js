import { useSelector } from 'react-redux';

import DayLegend from '../../components/DayLegend';
import EmptyState from '../../components/EmptyState';
import IconButton from '../../components/IconButton';
import ListRow from '../../components/ListRow';
import RowGroup from '../../components/RowGroup';
import Screen from '../../components/Screen';
import ScreenBody from '../../components/ScreenBody';
import PendingSupportNotice from '../../components/support/PendingSupportNotice';
import TabHeader from '../../components/TabHeader';
import useActiveRelationships from '../../hooks/useActiveRelationships';
import { strings } from '../../i18n';
import { selectDiaryEntries, selectOrphanedEntries } from '../../store/entries';
import { selectRelationships } from '../../store/relationships';
import { selectSyncStatus } from '../../store/sync';
import RecoveryOffer from '../account/RecoveryOffer';
import LockButton from '../lock/LockButton';
import LockOffer, { selectIsLockOffered } from '../lock/LockOffer';
import UnreadResponsesBanner from '../shares/UnreadResponsesBanner';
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
  const hasEntries = useSelector((state) =>
    relationships.some(({ id }) => selectDiaryEntries(state, id).length > 0),
  );
  const isLockOffered = useSelector(selectIsLockOffered);
  const addPerson = () => navigation.navigate('RelationshipEdit');

  return (
    <Screen>
      <TabHeader title={text.title} detail={<BackupStatus />}>
        <LockButton />
        <IconButton icon="add" label={text.newDiary} onPress={addPerson} />
      </TabHeader>
      <ScreenBody>
        <PendingSupportNotice />
        <RestoreProgress />
        <UnreadResponsesBanner />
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
        {hasEntries && <DayLegend />}
        <LockOffer />
        {hasEntries && !isLockOffered && <RecoveryOffer />}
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
