import { StyleSheet, useWindowDimensions, View } from 'react-native';

import Card from '../../components/Card';
import CompanionMark from '../../components/CompanionMark';
import DayStrip from '../../components/DayStrip';
import LabelChips from '../../components/entries/LabelChips';
import Row from '../../components/Row';
import Typography from '../../components/Typography';
import { strings } from '../../i18n';
import { spacing } from '../../theme';

const { hero } = strings.auth;
/** The labels that the server's classifier gives `hero.entry`. */
const SAMPLE_LABELS = { dimension: 'communication', lifeArea: 'social', kind: 'withheld' };
// prettier-ignore
const SAMPLE_DAYS = [
  'good', null, 'hard', 'hard', null, 'mixed', null,
  'good', 'hard', null, 'hard', null, 'mixed', 'good',
];
const MIN_HEIGHT_FOR_REFLECTION = 660;
const MIN_HEIGHT_FOR_STRIP = 780;

/** An illustration of the app, with as many cards as fit above the sign-up button. */
export default function WelcomeHero() {
  const { height, fontScale } = useWindowDimensions();
  const availableHeight = height / fontScale;
  return (
    <View aria-hidden style={styles.hero}>
      <Card style={styles.entry}>
        <Typography>{hero.entry}</Typography>
        <LabelChips labels={SAMPLE_LABELS} />
      </Card>
      {availableHeight >= MIN_HEIGHT_FOR_REFLECTION && (
        <Card variant="accent" style={styles.reflection}>
          <Row gap="md" style={styles.reflectionRow}>
            <CompanionMark size={32} />
            <Typography style={styles.reflectionText}>{hero.reflection}</Typography>
          </Row>
        </Card>
      )}
      {availableHeight >= MIN_HEIGHT_FOR_STRIP && (
        <Card style={styles.strip}>
          <Typography variant="caption" color="caption">
            {hero.strip}
          </Typography>
          <DayStrip ratings={SAMPLE_DAYS} />
        </Card>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { flexGrow: 1, justifyContent: 'center', gap: spacing.md, paddingVertical: spacing.lg },
  entry: { alignSelf: 'flex-start', gap: spacing.sm, transform: [{ rotate: '-3deg' }] },
  reflection: { marginLeft: spacing.xxl + spacing.md, transform: [{ rotate: '2deg' }] },
  reflectionRow: { alignItems: 'flex-start' },
  reflectionText: { flex: 1 },
  strip: { marginRight: spacing.xxl, gap: spacing.sm, transform: [{ rotate: '-1.5deg' }] },
});
