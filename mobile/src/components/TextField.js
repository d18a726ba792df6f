import { useState } from 'react';
import { TextInput, View } from 'react-native';

import { useAppearance } from '../context/AppearanceContext';
import useAnnouncement from '../hooks/useAnnouncement';
import { strings } from '../i18n';
import { createStyleHook, radii, sizes, spacing, textStyles } from '../theme';
import Icon from './Icon';
import IconButton from './IconButton';
import Typography from './Typography';

/**
 * A text input with its label above and its error or hint below. `isLabelHidden` keeps the label
 * for screen readers only, and `isSecret` masks the text behind a reveal button.
 */
export default function TextField({
  label,
  isLabelHidden = false,
  isSecret = false,
  icon,
  trailing,
  hint,
  error,
  onFocus,
  onBlur,
  inputStyle,
  ...inputProps
}) {
  const styles = useStyles();
  const { colors, mode } = useAppearance();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  useAnnouncement(error);

  return (
    <View style={styles.field}>
      {!isLabelHidden && (
        <Typography aria-hidden variant="overline" color="caption">
          {label}
        </Typography>
      )}
      <View style={[styles.box, isFocused && styles.focused, error && styles.invalid]}>
        {icon && <Icon name={icon} color="caption" style={styles.icon} />}
        <TextInput
          aria-label={label}
          keyboardAppearance={mode}
          maxFontSizeMultiplier={2}
          placeholderTextColor={colors.caption}
          selectionColor={colors.accent}
          secureTextEntry={isSecret && !isRevealed}
          {...(isSecret && { autoCapitalize: 'none', autoCorrect: false })}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multiline, inputStyle]}
          {...inputProps}
        />
        {isSecret && (
          <IconButton
            isPlain
            color="caption"
            icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
            label={isRevealed ? strings.common.hideText : strings.common.showText}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
        {trailing}
      </View>
      {(error || hint) && (
        <Typography
          role={error ? 'alert' : undefined}
          variant="caption"
          color={error ? 'error' : 'caption'}
        >
          {error ?? hint}
        </Typography>
      )}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  field: { gap: spacing.sm },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.field,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.error },
  icon: { marginLeft: spacing.md, marginRight: -spacing.xs },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.control - spacing.xs,
    paddingHorizontal: spacing.lg - 2,
    paddingVertical: spacing.md,
    fontSize: textStyles.entry.fontSize,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: {
    minHeight: sizes.minMultilineInput,
    maxHeight: sizes.maxMultilineInput,
    lineHeight: textStyles.entry.lineHeight,
    textAlignVertical: 'top',
  },
}));
