import { StyleSheet, View } from 'react-native';

import useIsLargeText from '../hooks/useIsLargeText';
import { spacing } from '../theme';
import Typography from './Typography';

const SEPARATOR = ' · ';

/**
 * Draws `text`, whose parts are joined by " · ", and wraps it between the parts. Each part has a
 * leading dot, and a negative margin clips the dot that starts a line.
 */
export default function SeparatedText({
  text,
  variant = 'caption',
  color = 'caption',
  ...textProps
}) {
  const separatorWidth = useIsLargeText() ? spacing.lg : spacing.md;
  const typographyProps = { variant, color, ...textProps };
  const parts = text.split(SEPARATOR);
  if (parts.length === 1) return <Typography {...typographyProps}>{text}</Typography>;
  return (
    <View accessible aria-label={text} style={styles.clip}>
      <View style={[styles.parts, { marginLeft: -separatorWidth }]}>
        {parts.map((part, index) => (
          <View key={index} style={styles.part}>
            <Typography
              aria-hidden
              isCentered
              {...typographyProps}
              style={[styles.separator, { width: separatorWidth }]}
            >
              {SEPARATOR.trim()}
            </Typography>
            <Typography {...typographyProps} style={styles.partText}>
              {part}
            </Typography>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  clip: { flexShrink: 1, overflow: 'hidden' },
  parts: { flexDirection: 'row', flexWrap: 'wrap' },
  part: { maxWidth: '100%', flexDirection: 'row' },
  separator: { flexShrink: 0 },
  partText: { flexShrink: 1 },
});
