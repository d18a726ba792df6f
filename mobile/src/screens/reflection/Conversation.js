import { useNavigation } from '@react-navigation/native';
import { useEffect, useMemo, useRef } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';

import ListRow from '../../components/ListRow';
import RowGroup from '../../components/RowGroup';
import SupportCard from '../../components/support/SupportCard';
import { strings } from '../../i18n';
import { spacing } from '../../theme';
import { detectCrisis } from '../../utils/crisis';
import { UserBubble } from './Bubbles';
import ReplyBubble from './ReplyBubble';

const END_PADDING = spacing.sm;
/** The height of the support card's heading, message and first helpline, at a font scale of 1. */
const MIN_VISIBLE_SUPPORT_HEIGHT = 220;

const getTurnKey = (turn) => turn.message.id;

/** Returns the turns newest first, each with the crisis kind that the server or the phone found. */
function listRows(turns) {
  return turns
    .map((turn) => ({
      ...turn,
      crisisKind: turn.reply.crisisKind ?? detectCrisis(turn.message.text),
    }))
    .reverse();
}

function SupportLink() {
  const navigation = useNavigation();
  return (
    <RowGroup variant="support">
      <ListRow
        icon="heart"
        title={strings.support.title}
        onPress={() => navigation.navigate('Support')}
      />
    </RowGroup>
  );
}

/**
 * The turns of one reflection, then `children` and `trailingSupportCard`. The list is inverted, so
 * its end stays in view when the keyboard opens. Without a `trailingSupportCard`, the latest crisis
 * turn has the whole card. A change of `scrollKey` scrolls to the end.
 */
export default function Conversation({ turns, trailingSupportCard, scrollKey, children }) {
  const { fontScale } = useWindowDimensions();
  const listRef = useRef(null);
  const listHeight = useRef(0);
  const turnCardHeight = useRef(0);
  const rows = useMemo(() => listRows(turns), [turns]);
  const revealedTurnId = useRef(turns.at(-1)?.message.id);
  const supportRow = trailingSupportCard ? null : rows.find((row) => row.crisisKind);

  useEffect(() => {
    if (scrollKey) listRef.current.scrollToOffset({ offset: 0, animated: false });
  }, [scrollKey]);

  /** Defers `computeOffset`, because the `onLayout` events of one layout pass have no fixed order. */
  function scrollAfterLayout(computeOffset) {
    requestAnimationFrame(() => {
      const offset = computeOffset();
      if (offset > 0) listRef.current?.scrollToOffset({ offset });
    });
  }

  /** Shows a new turn from its start, unless that would hide the top of its support card. */
  function revealTurn({ nativeEvent: { layout } }) {
    if (revealedTurnId.current === rows[0].message.id) return;
    revealedTurnId.current = rows[0].message.id;
    scrollAfterLayout(() => {
      const endInset = spacing.md + END_PADDING;
      const turnOffset = layout.height + endInset - listHeight.current;
      if (rows[0] !== supportRow) return turnOffset;
      const visibleHeight = Math.min(MIN_VISIBLE_SUPPORT_HEIGHT * fontScale, listHeight.current);
      return Math.min(turnOffset, turnCardHeight.current + endInset - visibleHeight);
    });
  }

  function revealTrailingCard({ nativeEvent: { layout } }) {
    scrollAfterLayout(() => layout.height + spacing.sm + END_PADDING - listHeight.current);
  }

  const renderSupport = (row) =>
    row === supportRow ? (
      <View
        onLayout={({ nativeEvent: { layout } }) => {
          turnCardHeight.current = layout.height;
        }}
      >
        <SupportCard crisisKind={row.crisisKind} />
      </View>
    ) : (
      <SupportLink />
    );

  const renderRow = ({ item: row, index }) => (
    <View style={styles.group} onLayout={index === 0 ? revealTurn : undefined}>
      <UserBubble text={row.message.text} />
      <ReplyBubble reply={row.reply} />
      {row.crisisKind && renderSupport(row)}
    </View>
  );

  return (
    <FlatList
      ref={listRef}
      inverted
      data={rows}
      renderItem={renderRow}
      keyExtractor={getTurnKey}
      initialNumToRender={4}
      ListHeaderComponent={
        <View style={styles.group}>
          {children}
          {trailingSupportCard && (
            // The key remounts the view, so that `onLayout` follows each scroll to the end.
            <View key={scrollKey} onLayout={revealTrailingCard}>
              {trailingSupportCard}
            </View>
          )}
        </View>
      }
      onLayout={({ nativeEvent: { layout } }) => {
        listHeight.current = layout.height;
      }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    justifyContent: 'flex-end',
    paddingHorizontal: spacing.gutter,
    paddingTop: END_PADDING,
  },
  group: { gap: spacing.md, paddingTop: spacing.md },
});
