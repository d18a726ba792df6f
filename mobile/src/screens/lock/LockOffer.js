import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import Button from '../../components/Button';
import OfferCard from '../../components/OfferCard';
import Typography from '../../components/Typography';
import { strings } from '../../i18n';
import { selectDiaryEntries } from '../../store/entries';
import { selectIsLockEnabled } from '../../store/lock';
import { selectPreference, setPreference } from '../../store/preferences';
import { selectRelationships } from '../../store/relationships';
import { spacing } from '../../theme';
import useEnableLock from './useEnableLock';

const text = strings.lock.offer;
const ANSWERED_PREFERENCE = { key: 'isLockOfferAnswered', value: true };

const selectHasEntry = (state) =>
  selectRelationships(state).some(({ id }) => selectDiaryEntries(state, id).length > 0);

export const selectIsLockOffered = (state) =>
  !selectPreference(state, ANSWERED_PREFERENCE.key) &&
  !selectIsLockEnabled(state) &&
  selectHasEntry(state);

/** Offers the lock from the first entry until it is declined or enabled, and never again. */
export default function LockOffer() {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const enableLock = useEnableLock(strings.lock.enabledToast);
  const isLockEnabled = useSelector(selectIsLockEnabled);
  const isOffered = useSelector(selectIsLockOffered);

  useEffect(() => {
    if (isLockEnabled) dispatch(setPreference(ANSWERED_PREFERENCE));
  }, [dispatch, isLockEnabled]);

  if (!isOffered) return null;
  return (
    <OfferCard
      variant="accent"
      icon="lock-closed"
      text={text}
      onDecline={() => dispatch(setPreference(ANSWERED_PREFERENCE))}
    >
      <Typography variant="caption" color="caption">
        {text.warning}
      </Typography>
      <Button label={text.usePin} onPress={() => navigation.navigate('PinSetup')} />
      <Button variant="link" label={text.useDevice} onPress={enableLock} style={styles.link} />
    </OfferCard>
  );
}

const styles = StyleSheet.create({
  link: { marginVertical: -spacing.sm },
});
