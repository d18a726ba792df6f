import { useSelector } from 'react-redux';

import CardList from '../../components/CardList';
import EmptyState from '../../components/EmptyState';
import requireDiary from '../../components/requireDiary';
import RowGroup from '../../components/RowGroup';
import Screen from '../../components/Screen';
import ScreenBody from '../../components/ScreenBody';
import ScreenHeader from '../../components/ScreenHeader';
import { strings } from '../../i18n';
import { selectDiaryReflections } from '../../store/reflections';
import ReflectionRow from './ReflectionRow';

const renderReflection = (reflection) => (
  <RowGroup>
    <ReflectionRow reflection={reflection} />
  </RowGroup>
);

function PastReflectionsScreen({ navigation, relationship }) {
  const text = strings.reflection;
  const reflections = useSelector((state) => selectDiaryReflections(state, relationship.id));

  return (
    <Screen>
      <ScreenHeader title={text.pastTitle} subtitle={text.about(relationship.name)} />
      {reflections.length === 0 ? (
        <ScreenBody>
          <EmptyState
            icon="chatbubbles"
            title={text.pastEmptyTitle}
            message={text.pastEmptyMessage}
            actionLabel={strings.common.goBack}
            onAction={navigation.goBack}
          />
        </ScreenBody>
      ) : (
        <CardList items={reflections} renderCard={renderReflection} />
      )}
    </Screen>
  );
}

export default requireDiary(PastReflectionsScreen);
