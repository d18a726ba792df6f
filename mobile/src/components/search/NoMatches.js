import { strings } from '../../i18n';
import EmptyState from '../EmptyState';
import ScreenBody from '../ScreenBody';

export default function NoMatches() {
  return (
    <ScreenBody>
      <EmptyState
        icon="search"
        title={strings.diary.noMatchesTitle}
        message={strings.diary.noMatchesMessage}
      />
    </ScreenBody>
  );
}
