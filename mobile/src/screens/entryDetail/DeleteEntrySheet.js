import ConfirmSheet from '../../components/ConfirmSheet';
import { strings } from '../../i18n';

/** Closes with true when she confirms the deletion. */
export default function DeleteEntrySheet({ onClose }) {
  return (
    <ConfirmSheet
      isDestructive
      title={strings.entries.deleteTitle}
      message={strings.entries.deleteMessage}
      confirmLabel={strings.common.delete}
      onClose={onClose}
    />
  );
}
