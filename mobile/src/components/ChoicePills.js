import { StyleSheet } from 'react-native';

import Pill from './Pill';
import Row from './Row';

/** A radio group of pills over `options` of `{ value, label }`. `isStretched` fills each row. */
export default function ChoicePills({
  label,
  options,
  value,
  onChange,
  isStretched = false,
  optionStyle,
}) {
  return (
    <Row collapsable={false} role="radiogroup" aria-label={label} isWrapping>
      {options.map((option) => (
        <Pill
          key={option.value}
          role="radio"
          aria-checked={option.value === value}
          label={option.label}
          icon={option.icon}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
          style={[isStretched && styles.stretched, optionStyle]}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  stretched: { flexGrow: 1 },
});
