import { StyleSheet } from 'react-native';

import { spacing } from '../../theme';
import Button from '../Button';
import Card from '../Card';
import ErrorNotice from '../ErrorNotice';

/** The fields of `form`, then its error, its submit button and `footer`. */
export default function FormCard({ form, submitLabel, submitVariant, disabled, footer, children }) {
  return (
    <Card style={styles.card}>
      {children}
      <ErrorNotice error={form.submitError} onRetry={form.submit} />
      <Button
        variant={submitVariant}
        label={submitLabel}
        isBusy={form.isSubmitting}
        disabled={disabled}
        onPress={form.submit}
      />
      {footer}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg, marginTop: spacing.sm },
});
