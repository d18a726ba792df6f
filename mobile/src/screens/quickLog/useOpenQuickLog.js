import { useNavigation } from '@react-navigation/native';

import { useOpenSheet } from '../../context/SheetContext';
import useActiveRelationships from '../../hooks/useActiveRelationships';
import QuickLogSheet from './QuickLogSheet';
import SavedSheet from './SavedSheet';

/**
 * Returns `openQuickLog(relationshipId?)`, which runs Quick Log and then the saved sheet, again for
 * as long as "Log another" is chosen. With no diary to write in, it opens Relationship Edit.
 */
export default function useOpenQuickLog() {
  const navigation = useNavigation();
  const openSheet = useOpenSheet();
  const { lastUsed } = useActiveRelationships();

  return async function openQuickLog(relationshipId) {
    if (!relationshipId && !lastUsed) {
      navigation.navigate('RelationshipEdit');
      return;
    }
    const entryId = await openSheet(QuickLogSheet, { relationshipId });
    if (!entryId) return;
    const nextRelationshipId = await openSheet(SavedSheet, { entryId });
    if (nextRelationshipId) await openQuickLog(nextRelationshipId);
  };
}
