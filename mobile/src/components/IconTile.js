import { StyleSheet, View } from 'react-native';

import { useAppearance } from '../context/AppearanceContext';
import { radii, sizes } from '../theme';
import Icon from './Icon';

/** An icon on its own tint. `color` is a palette role that has a `<color>Tint`. */
export default function IconTile({ icon, color = 'accent' }) {
  const { colors } = useAppearance();
  return (
    <View style={[styles.tile, { backgroundColor: colors[`${color}Tint`] }]}>
      <Icon name={icon} size={18} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: sizes.iconTile,
    height: sizes.iconTile,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.small,
  },
});
