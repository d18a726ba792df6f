import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import RowGroup from '../../components/RowGroup';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import useBottomClearance from '../../hooks/useBottomClearance';
import { strings } from '../../i18n';
import { selectDiaryEntries } from '../../store/entries';
import { listMonthRanges, summarizeRange } from '../../store/patterns';
import { spacing } from '../../theme';
import RangeRow from './RangeRow';
import useOpenEntries from './useOpenEntries';

/** Every month of a diary. A month is counted only when its row is drawn. */
export default function PatternMonthsScreen({ relationship }) {
  const entries = useSelector((state) => selectDiaryEntries(state, relationship.id));
  const openEntries = useOpenEntries(relationship.id);
  const paddingBottom = useBottomClearance();
  return (
    <Screen>
      <ScreenHeader title={strings.patterns.monthsHeading} subtitle={relationship.name} />
      <FlashList
        data={listMonthRanges(entries)}
        keyExtractor={(range) => range.fromDate}
        renderItem={({ item: range }) => (
          <View style={styles.item}>
            <RowGroup>
              <RangeRow summary={summarizeRange(entries, range)} onOpenEntries={openEntries} />
            </RowGroup>
          </View>
        )}
        contentContainerStyle={{ paddingHorizontal: spacing.gutter, paddingBottom }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  item: { paddingBottom: spacing.sm },
});
