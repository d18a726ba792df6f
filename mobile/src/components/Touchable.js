import { Pressable, StyleSheet } from 'react-native';

/** A Pressable with the button role that dims while pressed or disabled. */
export default function Touchable({ role = 'button', style, disabled, ...pressableProps }) {
  return (
    <Pressable
      role={role}
      disabled={disabled}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.5 },
});
