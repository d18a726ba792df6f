import { StyleSheet, View } from 'react-native';

import useIsLargeText from '../hooks/useIsLargeText';
import { sizes, spacing } from '../theme';
import Icon from './Icon';
import IconTile from './IconTile';
import SeparatedText from './SeparatedText';
import Touchable from './Touchable';
import Typography from './Typography';

/**
 * One row of a RowGroup: an icon (or `leading`), a title, and a `value` or `trailing` control.
 * A row with `onPress` and no `trailing` shows a chevron. With large text, `value` moves under the
 * title.
 */
export default function ListRow({
  icon,
  leading,
  title,
  detail,
  value,
  trailing,
  isDestructive = false,
  ...pressableProps
}) {
  const isValueStacked = useIsLargeText();
  const isTappable = Boolean(pressableProps.onPress);
  const Container = isTappable ? Touchable : View;
  return (
    <Container style={styles.row} {...pressableProps}>
      {icon ? <IconTile icon={icon} color={isDestructive ? 'error' : 'accent'} /> : leading}
      <View style={styles.titles}>
        <Typography color={isDestructive ? 'error' : 'text'} style={detail && styles.strongTitle}>
          {title}
        </Typography>
        {detail && <SeparatedText text={detail} />}
        {value && isValueStacked && <SeparatedText text={value} />}
      </View>
      {value && !isValueStacked && (
        <Typography variant="caption" color="caption" numberOfLines={1} style={styles.value}>
          {value}
        </Typography>
      )}
      {trailing ?? (isTappable && <Icon name="chevron-forward" size={18} color="caption" />)}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.control + spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md - 1,
  },
  titles: { flex: 1 },
  strongTitle: { fontWeight: '600' },
  value: { maxWidth: '45%' },
});
