import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';

import useBottomClearance from '../hooks/useBottomClearance';
import { spacing } from '../theme';

/** With anchoring, an item inserted at index 0 would stay scrolled out of view. */
const NO_SCROLL_ANCHORING = { disabled: true };

const getItemId = (item) => item.id;

/** A screen's virtualised list of `items`, each drawn by `renderCard(item)`. */
export default function CardList({ items, renderCard, getKey = getItemId }) {
  const paddingBottom = useBottomClearance();
  return (
    <FlashList
      data={items}
      keyExtractor={getKey}
      renderItem={({ item }) => <View style={styles.item}>{renderCard(item)}</View>}
      maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
      contentContainerStyle={{ paddingHorizontal: spacing.gutter, paddingBottom }}
    />
  );
}

const styles = StyleSheet.create({
  item: { paddingTop: spacing.xs, paddingBottom: spacing.sm },
});
