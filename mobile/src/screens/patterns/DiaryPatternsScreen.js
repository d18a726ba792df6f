import requireDiary from '../../components/requireDiary';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import { strings } from '../../i18n';
import PatternsBody from './PatternsBody';

/** The Patterns tab's content for one diary, archived or not, as a pushed screen. */
function DiaryPatternsScreen({ relationship }) {
  return (
    <Screen>
      <ScreenHeader title={strings.patterns.title} subtitle={relationship.name} />
      <PatternsBody relationship={relationship} />
    </Screen>
  );
}

export default requireDiary(DiaryPatternsScreen);
