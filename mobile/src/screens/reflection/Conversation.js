import { useNavigation } from '@react-navigation/native';
import { useEffect, useMemo, useRef } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import ListRow from '../../components/ListRow';
import RowGroup from '../../components/RowGroup';
import SupportCard from '../../components/support/SupportCard';
import { strings } from '../../i18n';
import { spacing } from '../../theme';
import { detectCrisis } from '../../utils/crisis';
import { UserBubble } from './Bubbles';
import ReplyBubble from './ReplyBubble';

const END_PADDING = spacing.sm;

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
 * The turns of one reflection, then `children`. The list is inverted, so its end stays in view when
 * the keyboard opens. Only the latest crisis turn has the whole support card. A change of
 * `scrollKey` scrolls to the end.
 */
export default function Conversation({ turns, hasOwnSupportCard, scrollKey, children }) {
  const listRef = useRef(null);
  const listHeight = useRef(0);
  const rows = useMemo(() => listRows(turns), [turns]);
  const revealedTurnId = useRef(turns.at(-1)?.message.id);
  const supportRow = hasOwnSupportCard ? null : rows.find((row) => row.crisisKind);

  useEffect(() => {
    if (scrollKey) listRef.current.scrollToOffset({ offset: 0, animated: false });
  }, [scrollKey]);

  /** A new turn that is taller than the list is read from its start, not from its end. */
  function revealTurnStart({ nativeEvent: { layout } }) {
    if (revealedTurnId.current === rows[0].message.id) return;
    revealedTurnId.current = rows[0].message.id;
    // The suggested replies resize the list in the same layout pass, and that event can come later.
    requestAnimationFrame(() => {
      const overflow = layout.height + spacing.md + END_PADDING - listHeight.current;
      if (overflow > 0) listRef.current?.scrollToOffset({ offset: overflow });
    });
  }

  const renderRow = ({ item: row, index }) => (
    <View style={styles.group} onLayout={index === 0 ? revealTurnStart : undefined}>
      <UserBubble text={row.message.text} />
      <ReplyBubble reply={row.reply} />
      {row.crisisKind &&
        (row === supportRow ? <SupportCard crisisKind={row.crisisKind} /> : <SupportLink />)}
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
      ListHeaderComponent={<View style={styles.group}>{children}</View>}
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
