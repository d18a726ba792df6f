import { StyleSheet } from 'react-native';

import Card from '../../components/Card';
import Row from '../../components/Row';
import Typography from '../../components/Typography';
import { spacing } from '../../theme';

/** A row of large numbers, from `tiles` of `{ count, name, label, color, filter }`. */
export default function CountTiles({ tiles, onOpenEntries, tileStyle }) {
  return (
    <Row style={styles.row}>
      {tiles.map(({ count, name, label, color, filter }) => (
        <Card
          key={name}
          accessible
          aria-label={label}
          role={count > 0 ? 'button' : 'img'}
          onPress={count > 0 ? () => onOpenEntries(filter) : undefined}
          style={[styles.tile, tileStyle]}
        >
          <Typography variant="title" color={color} maxFontSizeMultiplier={1.3}>
            {count}
          </Typography>
          <Typography variant="caption" color="caption" maxFontSizeMultiplier={1.4}>
            {name}
          </Typography>
        </Card>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'stretch' },
  tile: { flex: 1, gap: 0, padding: spacing.md, paddingRight: spacing.xs },
});
