import { StyleSheet, View } from 'react-native';

import { MAX_HEADER_FONT_SCALE, sizes, spacing } from '../theme';
import Row from './Row';
import Typography from './Typography';

/** The header of a tab. `detail` is drawn under the title; children sit at the right. */
export default function TabHeader({ title, detail, children }) {
  return (
    <Row style={styles.header}>
      <View style={[styles.titles, detail && styles.shrinking]}>
        <Typography role="heading" variant="title" maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}>
          {title}
        </Typography>
        {detail}
      </View>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.md },
  titles: { flexGrow: 1, minHeight: sizes.touchTarget, justifyContent: 'center' },
  shrinking: { flexShrink: 1 },
});
