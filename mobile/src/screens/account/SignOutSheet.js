import { useSelector } from 'react-redux';

import Button from '../../components/Button';
import Notice from '../../components/Notice';
import Sheet from '../../components/Sheet';
import Typography from '../../components/Typography';
import useRunAction from '../../hooks/useRunAction';
import { strings } from '../../i18n';
import { selectUser } from '../../store/session';
import { selectSyncStatus, syncNow } from '../../store/sync';

const text = strings.account.signOut;

/** Says what signing out would lose, and closes with true on confirmation. */
export default function SignOutSheet({ onClose }) {
  const runAction = useRunAction();
  const { isEmailConfirmed } = useSelector(selectUser);
  const { unsentCount, isSyncing } = useSelector(selectSyncStatus);
  const hasUnsentRows = unsentCount > 0;

  return (
    <Sheet
      title={text.title}
      onClose={onClose}
      footer={
        <>
          {hasUnsentRows && (
            <Button label={text.backUp} isBusy={isSyncing} onPress={() => runAction(syncNow())} />
          )}
          <Button
            variant={hasUnsentRows ? 'danger' : 'primary'}
            label={hasUnsentRows ? text.anyway : text.action}
            onPress={() => onClose(true)}
          />
          <Button variant="secondary" label={strings.common.cancel} onPress={onClose} />
        </>
      }
    >
      {hasUnsentRows && <Notice variant="error" message={text.unsent(unsentCount)} />}
      <Typography color="secondary">{text.message}</Typography>
      {!isEmailConfirmed && <Notice icon="key" message={text.noRecovery} />}
    </Sheet>
  );
}
