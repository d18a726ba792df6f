import { StyleSheet, View } from 'react-native';

import Card from '../../components/Card';
import ProgressBar from '../../components/ProgressBar';
import Row from '../../components/Row';
import SectionHeading from '../../components/SectionHeading';
import SplitBar from '../../components/SplitBar';
import Touchable from '../../components/Touchable';
import Typography from '../../components/Typography';
import { strings } from '../../i18n';
import { sizes, spacing } from '../../theme';
import { LABELS_BY_AXIS } from '../../utils/labels';
import CardTitle from './CardTitle';
import CountTiles from './CountTiles';

const text = strings.patterns;
const KIND_COLORS = { said: 'accent', did: 'lifeArea', withheld: 'kind' };

const describeCount = (name, count) => `${name}: ${strings.common.entryCount(count)}`;

/** `groups` is sorted by descending count. */
function describeLeader(axis, groups) {
  const leaders = groups.filter(({ entries }) => entries.length === groups[0].entries.length);
  if (leaders.length > 1 && leaders.length === groups.length) return text.equallyFrequent;
  const title = leaders.length === 1 ? text.leaderTitles[axis][leaders[0].label] : undefined;
  return title ?? text.mostFrequent(leaders.map(({ label }) => strings.labels[axis][label]));
}

function LabelBars({ axis, groups, range, onOpenEntries }) {
  return (
    <View>
      {groups.map(({ label, entries }) => (
        <Touchable
          key={label}
          aria-label={describeCount(strings.labels[axis][label], entries.length)}
          onPress={() => onOpenEntries({ ...range, [axis]: label })}
          style={styles.bar}
        >
          <Row style={styles.barText}>
            <Typography>{strings.labels[axis][label]}</Typography>
            <Typography variant="bodyStrong">{entries.length}</Typography>
          </Row>
          <ProgressBar fraction={entries.length / groups[0].entries.length} />
        </Touchable>
      ))}
    </View>
  );
}

function KindSplit({ groups, range, onOpenEntries }) {
  const tiles = LABELS_BY_AXIS.kind.map((kind) => {
    const name = strings.labels.kind[kind];
    const count = groups.find(({ label }) => label === kind)?.entries.length ?? 0;
    const label = describeCount(name, count);
    return { count, name, label, color: KIND_COLORS[kind], filter: { ...range, kind } };
  });
  return (
    <>
      <SplitBar segments={tiles} />
      <CountTiles tiles={tiles} onOpenEntries={onOpenEntries} tileStyle={styles.kindTile} />
    </>
  );
}

const CHARTS_BY_AXIS = { dimension: LabelBars, lifeArea: LabelBars, kind: KindSplit };

/** One card for each axis on which the window has labels. */
export default function CountsSection({ summary: { groupsByAxis, range }, onOpenEntries }) {
  const axes = Object.entries(groupsByAxis).filter(([, groups]) => groups.length > 0);
  if (axes.length === 0) return null;
  return (
    <>
      <SectionHeading>{text.countsHeading}</SectionHeading>
      {axes.map(([axis, groups]) => {
        const Chart = CHARTS_BY_AXIS[axis];
        return (
          <Card key={axis}>
            <CardTitle title={describeLeader(axis, groups)} caption={strings.labels.axis[axis]} />
            <Chart axis={axis} groups={groups} range={range} onOpenEntries={onOpenEntries} />
          </Card>
        );
      })}
    </>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: sizes.touchTarget, justifyContent: 'center', gap: spacing.xs },
  barText: { justifyContent: 'space-between' },
  kindTile: { paddingVertical: spacing.sm },
});
