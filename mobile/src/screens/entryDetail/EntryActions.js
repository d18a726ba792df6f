import { useNavigation } from '@react-navigation/native';

import ListRow from '../../components/ListRow';
import PersonSheet from '../../components/PersonSheet';
import RowGroup from '../../components/RowGroup';
import SectionHeading from '../../components/SectionHeading';
import { useOpenSheet } from '../../context/SheetContext';
import useActiveRelationships from '../../hooks/useActiveRelationships';
import useRunAction from '../../hooks/useRunAction';
import { strings } from '../../i18n';
import { deleteEntry, editEntry } from '../../store/entries';
import DeleteEntrySheet from './DeleteEntrySheet';

export default function EntryActions({ entry, hasDiary }) {
  const navigation = useNavigation();
  const openSheet = useOpenSheet();
  const runAction = useRunAction();
  const { relationships } = useActiveRelationships();
  const canMove = relationships.some(({ id }) => id !== entry.relationshipId);

  const moveEntry = async () => {
    const relationshipId = await openSheet(PersonSheet, {
      title: strings.entries.moveTitle,
      selectedId: entry.relationshipId,
    });
    if (!relationshipId || relationshipId === entry.relationshipId) return;
    runAction(editEntry(entry.id, { relationshipId }), strings.entries.movedToast);
  };

  const confirmDeletion = async () => {
    if (!(await openSheet(DeleteEntrySheet, { entryId: entry.id }))) return;
    navigation.goBack();
    runAction(deleteEntry(entry.id), strings.entries.deletedToast);
  };

  return (
    <>
      <SectionHeading>{strings.entries.actions}</SectionHeading>
      <RowGroup>
        {canMove && (
          <ListRow icon="swap-horizontal" title={strings.entries.move} onPress={moveEntry} />
        )}
        {!canMove && !hasDiary && (
          <ListRow
            icon="person-add"
            title={strings.relationships.add}
            detail={strings.entries.addPersonToMove}
            onPress={() => navigation.navigate('RelationshipEdit')}
          />
        )}
        <ListRow
          isDestructive
          icon="trash"
          title={strings.entries.delete}
          onPress={confirmDeletion}
        />
      </RowGroup>
    </>
  );
}
