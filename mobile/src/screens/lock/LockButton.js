import { useDispatch, useSelector } from 'react-redux';

import IconButton from '../../components/IconButton';
import { strings } from '../../i18n';
import { beginChallenge, selectIsLockEnabled } from '../../store/lock';

/** Locks at once. It starts no prompt, since a face in front of the phone would undo the lock. */
export default function LockButton() {
  const dispatch = useDispatch();
  if (!useSelector(selectIsLockEnabled)) return null;
  return (
    <IconButton
      icon="lock-closed-outline"
      label={strings.lock.lockNow}
      onPress={() => dispatch(beginChallenge({ shouldPrompt: false }))}
    />
  );
}
