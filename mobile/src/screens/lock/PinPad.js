import { useRef, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import IconButton from '../../components/IconButton';
import Row from '../../components/Row';
import Touchable from '../../components/Touchable';
import Typography from '../../components/Typography';
import useAnnouncement from '../../hooks/useAnnouncement';
import { strings } from '../../i18n';
import { PIN_LENGTH } from '../../store/lock';
import { createStyleHook, radii, sizes, spacing, textStyles } from '../../theme';

const text = strings.lock;
const DIGIT_ROWS = ['123', '456', '789'];
const MAX_KEY_SIZE = 76;
const KEY_SHARE_OF_HEIGHT = 0.09;

/**
 * The app's own keypad, so that no third-party keyboard sees the PIN. It awaits `onComplete(digits)`
 * after the last digit, then clears itself. `error` replaces `hint`.
 */
export default function PinPad({ title, hint, error, disabled = false, onComplete }) {
  const styles = useStyles();
  const { height } = useWindowDimensions();
  // Presses can arrive faster than renders.
  const digits = useRef('');
  const [digitCount, setDigitCount] = useState(0);
  useAnnouncement(error);

  const keySize = Math.max(sizes.touchTarget, Math.min(MAX_KEY_SIZE, height * KEY_SHARE_OF_HEIGHT));
  const keyBox = { width: keySize, height: keySize };

  async function changeDigits(getDigits) {
    if (digits.current.length === PIN_LENGTH) return;
    digits.current = getDigits(digits.current);
    setDigitCount(digits.current.length);
    if (digits.current.length < PIN_LENGTH) return;
    await onComplete(digits.current);
    digits.current = '';
    setDigitCount(0);
  }

  const renderKey = (digit) => (
    <Touchable
      key={digit}
      disabled={disabled}
      onPress={() => changeDigits((current) => current + digit)}
      style={[styles.key, keyBox]}
    >
      <Typography variant="title" maxFontSizeMultiplier={1.2} style={styles.digit}>
        {digit}
      </Typography>
    </Touchable>
  );

  return (
    <View style={styles.pad}>
      <Typography role="heading" variant="heading" isCentered>
        {title}
      </Typography>
      <Row accessible role="img" aria-label={text.digitCount(digitCount, PIN_LENGTH)} gap="lg">
        {Array.from({ length: PIN_LENGTH }, (_, index) => (
          <View key={index} style={[styles.dot, index < digitCount && styles.filledDot]} />
        ))}
      </Row>
      <Typography
        role={error ? 'alert' : undefined}
        variant="caption"
        color={error ? 'error' : 'caption'}
        isCentered
        style={styles.message}
      >
        {error || hint}
      </Typography>
      {DIGIT_ROWS.map((row) => (
        <Row key={row} gap="xl">
          {[...row].map(renderKey)}
        </Row>
      ))}
      <Row gap="xl">
        <View style={keyBox} />
        {renderKey('0')}
        <IconButton
          isPlain
          icon="backspace-outline"
          label={text.deleteDigit}
          disabled={digitCount === 0}
          onPress={() => changeDigits((current) => current.slice(0, -1))}
          style={keyBox}
        />
      </Row>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  pad: { alignItems: 'center', gap: spacing.md },
  dot: {
    width: spacing.lg,
    height: spacing.lg,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.outline,
  },
  filledDot: { borderColor: colors.accent, backgroundColor: colors.accent },
  message: {
    minHeight: 2 * textStyles.caption.lineHeight,
    paddingHorizontal: spacing.sm,
    marginBottom: spacing.xs,
  },
  key: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  digit: { fontWeight: '500' },
}));
