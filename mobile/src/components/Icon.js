import Ionicons from '@expo/vector-icons/Ionicons';

import { useAppearance } from '../context/AppearanceContext';

/** A decorative Ionicon. `color` names a palette role. */
export default function Icon({ name, size = 20, color = 'text', style }) {
  const { colors } = useAppearance();
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} style={style} />;
}
