import { useNavigation } from '@react-navigation/native';

import Button from '../../components/Button';
import PersonSheet from '../../components/PersonSheet';
import { useOpenSheet } from '../../context/SheetContext';
import useActiveRelationships from '../../hooks/useActiveRelationships';
import { strings } from '../../i18n';

/** Replaces Save when the diary was deleted. If no other is left, the draft waits for a new one. */
export default function ChooseDiaryButton({ onChange }) {
  const navigation = useNavigation();
  const openSheet = useOpenSheet();
  const { relationships } = useActiveRelationships();

  const chooseDiary = async () => {
    const relationshipId = await openSheet(PersonSheet);
    if (relationshipId) onChange(relationshipId);
  };

  return relationships.length > 0 ? (
    <Button label={strings.entries.chooseDiary} onPress={chooseDiary} />
  ) : (
    <Button
      label={strings.relationships.add}
      onPress={() => navigation.navigate('RelationshipEdit')}
    />
  );
}
