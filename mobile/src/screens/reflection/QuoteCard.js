import { View } from 'react-native';
import { useSelector } from 'react-redux';

import Icon from '../../components/Icon';
import SeparatedText from '../../components/SeparatedText';
import Touchable from '../../components/Touchable';
import Typography from '../../components/Typography';
import useOpenEntry from '../../hooks/useOpenEntry';
import { strings } from '../../i18n';
import { selectEntryById } from '../../store/entries';
import { createStyleHook, radii, sizes, spacing } from '../../theme';
import { formatDayHeading } from '../../utils/formatDate';
import { getLocalDate } from '../../utils/localDate';

/** Words of an entry; a tap opens it. Empty `text` is the blanked quote of a deleted entry. */
export default function QuoteCard({ entryId, text, caption, showsDate = true, numberOfLines }) {
  const styles = useStyles();
  const openEntry = useOpenEntry();
  const entry = useSelector((state) => selectEntryById(state, entryId));

  if (!text) {
    return (
      <View style={[styles.card, styles.deleted]}>
        <Icon name="trash-outline" size={16} color="caption" />
        <Typography color="caption" style={styles.words}>
          {strings.reflection.deletedEntry}
        </Typography>
      </View>
    );
  }
  // During a restore, a message can arrive before the entry that it quotes.
  if (!entry) {
    return (
      <View style={styles.card}>
        <Typography style={styles.words}>{text}</Typography>
      </View>
    );
  }

  const date = formatDayHeading(getLocalDate(entry.occurredAt));
  const heading = [caption, showsDate && date].filter(Boolean).join(' · ');
  return (
    <Touchable
      aria-label={strings.reflection.openEntry(date, text)}
      onPress={() => openEntry(entry)}
      style={styles.card}
    >
      <View style={styles.words}>
        {heading !== '' && <SeparatedText text={heading} />}
        <Typography numberOfLines={numberOfLines}>{text}</Typography>
      </View>
      <Icon name="chevron-forward" size={16} color="caption" />
    </Touchable>
  );
}

const useStyles = createStyleHook((colors) => ({
  card: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.small,
    borderLeftWidth: 3,
    borderLeftColor: colors.accent,
    backgroundColor: colors.accentTint,
  },
  deleted: { borderLeftColor: colors.outline, backgroundColor: colors.captionTint },
  words: { flexGrow: 1, flexShrink: 1 },
}));
