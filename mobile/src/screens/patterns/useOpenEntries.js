import { useNavigation } from '@react-navigation/native';

/** Returns `openEntries(filter)`, which lists the diary's entries that `filterEntries` selects. */
export default function useOpenEntries(relationshipId) {
  const navigation = useNavigation();
  return (filter) => navigation.navigate('PatternEntries', { relationshipId, filter });
}
