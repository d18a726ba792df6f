import { StyleSheet } from 'react-native';

import { useOpenSheet } from '../context/SheetContext';
import useActiveRelationships from '../hooks/useActiveRelationships';
import useIsNarrow from '../hooks/useIsNarrow';
import { strings } from '../i18n';
import { sizes } from '../theme';
import Avatar from './Avatar';
import MenuSheet from './MenuSheet';
import Pill from './Pill';

/** Lists the diaries that are not archived, and closes with the chosen one's id. */
export function PersonSheet({ title = strings.common.choosePerson, selectedId, onClose }) {
  const { relationships } = useActiveRelationships();
  const options = relationships.map(({ id, name, role }) => ({
    value: id,
    title: name,
    detail: strings.labels.role[role],
    leading: <Avatar name={name} size={sizes.iconTile} />,
  }));
  return <MenuSheet title={title} options={options} selectedValue={selectedId} onClose={onClose} />;
}

/** Shows the chosen diary's person, and calls `onChange` with the id of another. */
export default function PersonPicker({ relationship, onChange }) {
  const openSheet = useOpenSheet();
  const isNarrow = useIsNarrow();
  const choosePerson = async () => {
    const relationshipId = await openSheet(PersonSheet, { selectedId: relationship.id });
    if (relationshipId) onChange(relationshipId);
  };
  return (
    <Pill
      hasMenu
      label={relationship.name}
      aria-label={strings.common.changePerson(relationship.name)}
      leading={!isNarrow && <Avatar name={relationship.name} size={26} />}
      onPress={choosePerson}
      style={styles.picker}
    />
  );
}

const styles = StyleSheet.create({
  picker: { maxWidth: 180 },
});
