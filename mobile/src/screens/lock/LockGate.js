import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { CoveredContext } from '../../context/CoveredContext';
import { selectChallenge, selectIsInForeground } from '../../store/lock';
import LoadingScreen from '../startup/LoadingScreen';
import LockScreen from './LockScreen';

/** `pointerEvents` stops touches only. A hardware keyboard can still focus and press a hidden view. */
const KEYBOARD_BLOCKING_PROPS = {
  onFocus: (event) => event.target.blur(),
  onClickCapture: (event) => event.stopPropagation(),
};

/**
 * Covers `children` with the lock screen, or with the app's icon while the app is not in front.
 * They stay mounted, so unlocking restores the same screen and any unsaved text.
 */
export default function LockGate({ children }) {
  const challenge = useSelector(selectChallenge);
  const isInForeground = useSelector(selectIsInForeground);
  const isCovered = challenge !== null || !isInForeground;
  return (
    <>
      <View
        collapsable={false}
        aria-hidden={isCovered}
        style={[styles.content, isCovered && styles.hidden]}
        {...(challenge && KEYBOARD_BLOCKING_PROPS)}
      >
        <CoveredContext value={isCovered}>{children}</CoveredContext>
      </View>
      {isCovered && (
        <View aria-modal style={StyleSheet.absoluteFill}>
          {challenge ? <LockScreen key={challenge.id} challenge={challenge} /> : <LoadingScreen />}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  hidden: { opacity: 0, pointerEvents: 'none' },
});
