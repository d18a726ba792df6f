import { describeError, strings } from '../i18n';
import Notice from './Notice';

const RETRYABLE_CODES = ['timeout', 'unreachable'];

/** Explains a failed request or save, if `error` is set. Connection failures offer `onRetry`. */
export default function ErrorNotice({ error, onRetry }) {
  if (!error) return null;
  const canRetry = onRetry && (RETRYABLE_CODES.includes(error.code) || error.status >= 500);
  return (
    <Notice
      variant="error"
      message={describeError(error)}
      actionLabel={canRetry ? strings.common.retry : undefined}
      onAction={onRetry}
    />
  );
}
