import { shallowEqual, useSelector } from 'react-redux';

import ConfirmSheet from '../../components/ConfirmSheet';
import { strings } from '../../i18n';
import { selectActiveShareIdsByEntry } from '../../store/shares';
import ActiveShareWarning from '../shares/ActiveShareWarning';
import useShareRevocation from '../shares/useShareRevocation';

/** Closes with true when the deletion is confirmed. */
export default function DeleteEntrySheet({ entryId, onClose }) {
  const shareIds = useSelector(
    (state) => selectActiveShareIdsByEntry(state, entryId),
    shallowEqual,
  );
  const revocation = useShareRevocation(shareIds, () => onClose(true));

  return (
    <ConfirmSheet
      isDestructive
      title={strings.entries.deleteTitle}
      message={strings.entries.deleteMessage}
      confirmLabel={strings.common.delete}
      isBusy={revocation.isRevoking}
      onConfirm={revocation.confirmDeletion}
      onClose={onClose}
    >
      <ActiveShareWarning
        revocation={revocation}
        formatWarning={strings.shares.deletion.entryWarning}
      />
    </ConfirmSheet>
  );
}
