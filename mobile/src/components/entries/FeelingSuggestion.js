import { StyleSheet, View } from 'react-native';

import useRunAction from '../../hooks/useRunAction';
import { strings } from '../../i18n';
import { editEntry } from '../../store/entries';
import { spacing } from '../../theme';
import Typography from '../Typography';
import FeelingPicker from './FeelingPicker';

/** Saves a feeling in one tap. It stays afterwards, so that a mistaken tap can be corrected. */
export default function FeelingSuggestion({ entry }) {
  const runAction = useRunAction();
  return (
    <View style={styles.suggestion}>
      <Typography variant="bodyStrong" style={styles.title}>
        {entry.feeling ? strings.suggestions.feelingAdded : strings.suggestions.feeling}
      </Typography>
      <FeelingPicker
        value={entry.feeling}
        onChange={(feeling) => runAction(editEntry(entry.id, { feeling }))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  suggestion: { gap: spacing.sm, padding: spacing.sm, paddingTop: spacing.md },
  title: { paddingHorizontal: spacing.sm },
});
