import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { Keyboard } from 'react-native';

import { retryClassification } from '../store/entries';
import useRunAction from './useRunAction';

/** Returns `openEntry(entry)`. Opening an entry that shows "Tap to classify" also retries it. */
export default function useOpenEntry() {
  const navigation = useNavigation();
  const runAction = useRunAction();
  return useCallback(
    (entry) => {
      Keyboard.dismiss();
      if (entry.classStatus === 'failed') runAction(retryClassification(entry.id));
      navigation.navigate('EntryDetail', { entryId: entry.id });
    },
    [navigation, runAction],
  );
}
