import { StyleSheet } from 'react-native';

import Gradient from '../../components/Gradient';
import Icon from '../../components/Icon';
import { radii, sizes } from '../../theme';

export default function CompanionMark({ size = sizes.iconTile }) {
  return (
    <Gradient style={[styles.mark, { width: size, height: size }]}>
      <Icon name="sparkles" size={Math.round(size * 0.52)} color="onPrimary" />
    </Gradient>
  );
}

const styles = StyleSheet.create({
  mark: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});
