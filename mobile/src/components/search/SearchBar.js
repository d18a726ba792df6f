import { StyleSheet, View } from 'react-native';

import { useOpenSheet } from '../../context/SheetContext';
import useAnnouncement from '../../hooks/useAnnouncement';
import { strings } from '../../i18n';
import { spacing } from '../../theme';
import Button from '../Button';
import IconButton from '../IconButton';
import Row from '../Row';
import TextField from '../TextField';
import Typography from '../Typography';
import FilterSheet from './FilterSheet';

/** The search field and filters of one diary. `search` comes from useEntrySearch. */
export default function SearchBar({ search }) {
  const openSheet = useOpenSheet();
  const { query, setQuery, filters, setFilters, filterCount, isActive, results, clearSearch } =
    search;
  const summary = [
    strings.diary.matchCount(results.length),
    ...(filterCount > 0 ? [strings.diary.filterCount(filterCount)] : []),
  ].join(' · ');
  useAnnouncement(isActive && summary);

  return (
    <View>
      <TextField
        isLabelHidden
        icon="search"
        label={strings.diary.search}
        placeholder={strings.diary.search}
        value={query}
        onChangeText={setQuery}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        trailing={
          <IconButton
            isPlain
            icon={filterCount > 0 ? 'options' : 'options-outline'}
            color="accent"
            label={strings.diary.filters}
            onPress={() =>
              openSheet(FilterSheet, { initialFilters: filters, onChange: setFilters })
            }
          />
        }
      />
      {isActive && (
        <Row style={styles.summaryRow}>
          <Typography variant="caption" color="caption" style={styles.summary}>
            {summary}
          </Typography>
          <Button variant="link" label={strings.diary.clearAll} onPress={clearSearch} />
        </Row>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summaryRow: { marginBottom: -spacing.sm },
  summary: { flex: 1 },
});
