import EmptyState from '../../components/EmptyState';
import Screen from '../../components/Screen';
import ScreenBody from '../../components/ScreenBody';
import { strings } from '../../i18n';

/** Fills the app when it cannot go on: after a failed load, or a rendering error. */
export default function FailureScreen({ title, message, onRetry }) {
  return (
    <Screen>
      <ScreenBody>
        <EmptyState
          icon="refresh"
          title={title}
          message={message}
          actionLabel={strings.common.retry}
          onAction={onRetry}
        />
      </ScreenBody>
    </Screen>
  );
}
