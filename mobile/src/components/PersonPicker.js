import { StyleSheet } from 'react-native';

import { useOpenSheet } from '../context/SheetContext';
import useIsNarrow from '../hooks/useIsNarrow';
import { strings } from '../i18n';
import { MAX_HEADER_FONT_SCALE } from '../theme';
import Avatar from './Avatar';
import PersonSheet from './PersonSheet';
import Pill from './Pill';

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
      maxFontScale={MAX_HEADER_FONT_SCALE}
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
