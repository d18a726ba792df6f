import { StyleSheet } from 'react-native';

import { useAppearance } from '../../context/AppearanceContext';
import { useServices } from '../../context/ServicesContext';
import { strings } from '../../i18n';
import { radii, spacing } from '../../theme';
import { FEELINGS } from '../../utils/labels';
import Row from '../Row';
import Touchable from '../Touchable';
import Typography from '../Typography';
import FeelingFace, { getFeelingColor } from './FeelingFace';

/** Five faces. Tapping the chosen one again clears it to null. */
export default function FeelingPicker({ value, onChange }) {
  const { colors } = useAppearance();
  const { haptics } = useServices();
  const toggleFeeling = (feeling) => {
    haptics.playLightImpact();
    onChange(feeling === value ? null : feeling);
  };

  return (
    <Row collapsable={false} role="radiogroup" aria-label={strings.entries.feeling} gap="xs">
      {FEELINGS.map((feeling) => {
        const isSelected = feeling === value;
        const color = isSelected ? getFeelingColor(feeling) : 'caption';
        return (
          <Touchable
            key={feeling}
            role="radio"
            aria-checked={isSelected}
            onPress={() => toggleFeeling(feeling)}
            style={[
              styles.option,
              isSelected
                ? { borderColor: colors[color], backgroundColor: colors[`${color}Tint`] }
                : { borderColor: colors.transparent },
            ]}
          >
            <FeelingFace feeling={feeling} size={28} color={color} />
            <Typography variant="chip" color={color} maxFontSizeMultiplier={1.4}>
              {strings.labels.feeling[feeling]}
            </Typography>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  option: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    borderWidth: 1,
  },
});
