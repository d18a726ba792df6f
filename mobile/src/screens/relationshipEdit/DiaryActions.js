import ListRow from '../../components/ListRow';
import RowGroup from '../../components/RowGroup';
import { useOpenSheet } from '../../context/SheetContext';
import useRequireUnlock from '../../hooks/useRequireUnlock';
import useRunAction from '../../hooks/useRunAction';
import { strings } from '../../i18n';
import { deleteRelationship, saveRelationship } from '../../store/relationships';
import { eraseQuickLogDraft } from '../quickLog/quickLogDraft';
import DeleteDiarySheet from './DeleteDiarySheet';

const text = strings.relationships;

/** Archive, restore and delete. `onLeave` is called when the diary's screens should close. */
export default function DiaryActions({ relationship, onLeave }) {
  const { id, archived } = relationship;
  const openSheet = useOpenSheet();
  const requireUnlock = useRequireUnlock();
  const runAction = useRunAction();

  const toggleArchived = async () => {
    const toast = archived ? text.restoredToast : text.archivedToast;
    if (await runAction(saveRelationship({ id, archived: !archived }), toast)) onLeave();
  };

  const confirmDeletion = async () => {
    if (!(await openSheet(DeleteDiarySheet, { relationship }))) return;
    if (!(await requireUnlock())) return;
    onLeave();
    if (await runAction(deleteRelationship(id), text.deletedToast))
      runAction(eraseQuickLogDraft(id));
  };

  return (
    <RowGroup>
      <ListRow
        icon={archived ? 'arrow-undo' : 'archive'}
        title={archived ? text.restore : text.archive}
        detail={archived ? text.restoreDetail : text.archiveDetail}
        onPress={toggleArchived}
      />
      <ListRow
        isDestructive
        icon="trash"
        title={text.deleteDiary}
        detail={text.deleteDetail}
        onPress={confirmDeletion}
      />
    </RowGroup>
  );
}
