import { Children } from 'react';
import { View } from 'react-native';

import { createStyleHook } from '../theme';
import Card from './Card';

/** A card of ListRows with a rule between them. */
export default function RowGroup({ variant, children }) {
  const styles = useStyles();
  return (
    <Card variant={variant} style={styles.group}>
      {Children.toArray(children).map((row, index) => (
        <View key={row.key} style={index > 0 && styles.divided}>
          {row}
        </View>
      ))}
    </Card>
  );
}

const useStyles = createStyleHook((colors) => ({
  group: { gap: 0, padding: 0, overflow: 'hidden' },
  divided: { borderTopWidth: 1, borderTopColor: colors.border },
}));
