import { StyleSheet } from 'react-native';

import { strings } from '../i18n';
import { spacing } from '../theme';
import Button from './Button';
import Sheet from './Sheet';
import Typography from './Typography';

/**
 * Asks a yes-or-no question, and closes with true on confirmation, unless `onConfirm` handles
 * that. Children follow the message.
 */
export default function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel = strings.common.cancel,
  isDestructive = false,
  isBusy = false,
  onClose,
  onConfirm = () => onClose(true),
  children,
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
            isBusy={isBusy}
            onPress={onConfirm}
          />
          <Button variant="secondary" label={cancelLabel} onPress={onClose} />
        </>
      }
    >
      <Typography color="secondary" style={styles.message}>
        {message}
      </Typography>
      {children}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  message: { marginBottom: spacing.xs },
});
