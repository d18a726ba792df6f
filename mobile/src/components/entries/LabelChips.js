import { StyleSheet } from 'react-native';

import { strings } from '../../i18n';
import { spacing } from '../../theme';
import { AXES } from '../../utils/labels';
import Chip from '../Chip';
import Row from '../Row';

export const AXIS_COLORS = { dimension: 'accent', lifeArea: 'lifeArea', kind: 'kind' };

/** The chips for `labels` of `{ dimension, lifeArea, kind }`, followed by any children. */
export default function LabelChips({ labels, children }) {
  return (
    <Row isWrapping style={styles.chips}>
      {AXES.filter((axis) => labels[axis]).map((axis) => (
        <Chip key={axis} label={strings.labels[axis][labels[axis]]} color={AXIS_COLORS[axis]} />
      ))}
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  chips: { flexShrink: 1, gap: spacing.xs + 1 },
});
