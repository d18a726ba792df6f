import { strings } from '../i18n';
import Button from './Button';
import Sheet from './Sheet';
import Typography from './Typography';

/** Asks a yes-or-no question, and closes with true when she confirms. */
export default function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel = strings.common.cancel,
  isDestructive = false,
  onClose,
}) {
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <>
          <Button
            variant={isDestructive ? 'danger' : 'primary'}
            label={confirmLabel}
            onPress={() => onClose(true)}
          />
          <Button variant="secondary" label={cancelLabel} onPress={onClose} />
        </>
      }
    >
      <Typography color="secondary">{message}</Typography>
    </Sheet>
  );
}
