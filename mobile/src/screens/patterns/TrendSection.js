import { StyleSheet } from 'react-native';

import Icon from '../../components/Icon';
import IconTile from '../../components/IconTile';
import ListRow from '../../components/ListRow';
import RowGroup from '../../components/RowGroup';
import SectionHeading from '../../components/SectionHeading';
import Touchable from '../../components/Touchable';
import Typography from '../../components/Typography';
import { strings } from '../../i18n';
import { spacing } from '../../theme';
import CardTitle from './CardTitle';
import { describeDimensionTrend, describeOverallTrend } from './describeTrend';

const text = strings.patterns;

/** The directions that are named, and so come with both means. */
const DIRECTION_ICONS = {
  improving: { icon: 'trending-up', color: 'good' },
  declining: { icon: 'trending-down', color: 'hard' },
  steady: { icon: 'remove', color: 'caption' },
};

const isNamed = ({ direction }) => direction in DIRECTION_ICONS;

export default function TrendSection({ summary, onOpenEntries }) {
  const { trend, dimensionTrends, range, windowDays } = summary;
  const caption = describeOverallTrend(trend, windowDays / 2);
  const insufficientNames = dimensionTrends
    .filter(({ dimension, direction }) => direction === 'insufficient' && dimension !== 'other')
    .map(({ dimension }) => strings.labels.dimension[dimension]);

  return (
    <>
      <SectionHeading>{text.trendHeading}</SectionHeading>
      <RowGroup>
        <Touchable onPress={() => onOpenEntries(range)} style={styles.overall}>
          <CardTitle title={text.trendTitles[trend.direction]} caption={caption} />
          <Icon name="chevron-forward" size={18} color="caption" />
        </Touchable>
        {dimensionTrends.filter(isNamed).map((dimensionTrend) => (
          <ListRow
            key={dimensionTrend.dimension}
            leading={<IconTile {...DIRECTION_ICONS[dimensionTrend.direction]} />}
            title={strings.labels.dimension[dimensionTrend.dimension]}
            detail={describeDimensionTrend(dimensionTrend)}
            onPress={() => onOpenEntries({ ...range, dimension: dimensionTrend.dimension })}
          />
        ))}
        {trend.direction !== 'insufficient' && insufficientNames.length > 0 && (
          <Typography variant="caption" color="caption" style={styles.note}>
            {text.insufficientDimensions(insufficientNames)}
          </Typography>
        )}
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  overall: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.lg },
  note: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
