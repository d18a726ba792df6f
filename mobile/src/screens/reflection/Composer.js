import { useNavigation } from '@react-navigation/native';
import { ScrollView, TextInput, View } from 'react-native';

import Gradient from '../../components/Gradient';
import Icon from '../../components/Icon';
import Notice from '../../components/Notice';
import Pill from '../../components/Pill';
import Touchable from '../../components/Touchable';
import { useAppearance } from '../../context/AppearanceContext';
import { strings } from '../../i18n';
import { createStyleHook, radii, sizes, spacing, textStyles } from '../../theme';

/**
 * The message field, under a row of `suggestions` that each send with one tap. `hasSupportLink` puts
 * Get support first in that row, since a long reply can push the support card out of view.
 */
export default function Composer({
  text,
  suggestions,
  hasSupportLink,
  error,
  isBusy,
  onChangeText,
  onSend,
}) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { colors, mode } = useAppearance();

  return (
    <>
      {error && <Notice variant="error" message={error} />}
      {(hasSupportLink || suggestions.length > 0) && !text && (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          style={styles.suggestions}
          contentContainerStyle={styles.suggestionRow}
        >
          {hasSupportLink && (
            <Pill
              isSupport
              icon="heart"
              label={strings.support.title}
              onPress={() => navigation.navigate('Support')}
            />
          )}
          {suggestions.map((suggestion) => (
            <Pill
              key={suggestion}
              isSelected
              label={suggestion}
              disabled={isBusy}
              onPress={() => onSend(suggestion)}
            />
          ))}
        </ScrollView>
      )}
      <View style={styles.box}>
        <TextInput
          multiline
          numberOfLines={text ? undefined : 1}
          aria-label={strings.reflection.composerLabel}
          placeholder={strings.reflection.composerLabel}
          placeholderTextColor={colors.caption}
          selectionColor={colors.accent}
          keyboardAppearance={mode}
          maxFontSizeMultiplier={2}
          value={text}
          onChangeText={onChangeText}
          style={styles.input}
        />
        <Touchable
          aria-label={strings.reflection.send}
          disabled={isBusy || !text.trim()}
          onPress={() => onSend(text)}
        >
          <Gradient style={styles.send}>
            <Icon name="arrow-up" size={22} color="onPrimary" />
          </Gradient>
        </Touchable>
      </View>
    </>
  );
}

const useStyles = createStyleHook((colors) => ({
  suggestions: { flexGrow: 0, marginHorizontal: -spacing.gutter },
  suggestionRow: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
  box: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: spacing.sm,
    padding: spacing.xs,
    paddingLeft: spacing.lg,
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.field,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    maxHeight: 3 * sizes.touchTarget,
    paddingVertical: spacing.md,
    fontSize: textStyles.entry.fontSize,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  send: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
}));
