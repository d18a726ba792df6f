import { StyleSheet } from 'react-native';

import { useAppearance } from '../context/AppearanceContext';
import { radii, sizes } from '../theme';
import Gradient from './Gradient';
import Icon from './Icon';
import Typography from './Typography';

/** A gradient circle with the initial of `name`, or with `icon`. A name always gets the same colours. */
export default function Avatar({ name = '', icon, size = sizes.avatar }) {
  const { avatarGradients } = useAppearance().colors;
  const characters = [...name.normalize()];
  const codePointSum = characters.reduce((sum, character) => sum + character.codePointAt(0), 0);
  const fontSize = Math.max(12, Math.round(size * 0.4));
  return (
    <Gradient
      stops={avatarGradients[codePointSum % avatarGradients.length]}
      style={[styles.circle, { width: size, height: size }]}
    >
      {icon ? (
        <Icon name={icon} size={size * 0.55} color="onPrimary" />
      ) : (
        <Typography
          aria-hidden
          variant="heading"
          color="onPrimary"
          allowFontScaling={false}
          style={{ fontSize, lineHeight: fontSize * 1.3 }}
        >
          {characters[0]?.toUpperCase()}
        </Typography>
      )}
    </Gradient>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});
