import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import Button from '../../components/Button';
import Card from '../../components/Card';
import IconButton from '../../components/IconButton';
import IconTile from '../../components/IconTile';
import Row from '../../components/Row';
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

/** Offers the lock from her first entry until she declines or turns it on, and never again. */
export default function LockOffer() {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const enableLock = useEnableLock();
  const isLockEnabled = useSelector(selectIsLockEnabled);
  const isOffered = useSelector(selectIsLockOffered);

  useEffect(() => {
    if (isLockEnabled) dispatch(setPreference(ANSWERED_PREFERENCE));
  }, [dispatch, isLockEnabled]);

  if (!isOffered) return null;
  return (
    <Card variant="accent">
      <Row gap="md">
        <IconTile icon="lock-closed" />
        <Typography role="heading" variant="cardTitle" style={styles.title}>
          {text.title}
        </Typography>
        <IconButton
          isPlain
          icon="close"
          color="caption"
          label={text.decline}
          onPress={() => dispatch(setPreference(ANSWERED_PREFERENCE))}
          style={styles.close}
        />
      </Row>
      <Typography color="secondary">{text.message}</Typography>
      <Typography variant="caption" color="caption">
        {text.warning}
      </Typography>
      <Button label={text.usePin} onPress={() => navigation.navigate('PinSetup')} />
      <Button variant="link" label={text.useDevice} onPress={enableLock} style={styles.link} />
    </Card>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1 },
  close: { margin: -spacing.sm },
  link: { marginVertical: -spacing.sm },
});
