import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { strings } from '../i18n';
import { MAX_HEADER_FONT_SCALE, spacing } from '../theme';
import IconButton from './IconButton';
import Row from './Row';
import SeparatedText from './SeparatedText';
import Typography from './Typography';

/** The header of a pushed screen. `leading` follows the back button; children sit at the right. */
export default function ScreenHeader({ title, subtitle, leading, onBack, children }) {
  const navigation = useNavigation();
  return (
    <Row style={styles.header}>
      <IconButton
        isPlain
        icon="chevron-back"
        label={strings.common.back}
        onPress={onBack ?? navigation.goBack}
        style={styles.backButton}
      />
      {leading}
      <View style={styles.titles}>
        {title && (
          <Typography
            role="heading"
            variant="heading"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
          >
            {title}
          </Typography>
        )}
        {subtitle && (
          <SeparatedText
            text={subtitle}
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
          />
        )}
      </View>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingLeft: spacing.xs, paddingRight: spacing.gutter, paddingVertical: spacing.md },
  backButton: { marginRight: -spacing.sm },
  titles: { flex: 1 },
});
