import { useSelector } from 'react-redux';

import EmptyState from '../../components/EmptyState';
import Screen from '../../components/Screen';
import ScreenBody from '../../components/ScreenBody';
import { strings } from '../../i18n';
import { selectDiaryEntries } from '../../store/entries';
import requireDiary from '../patterns/requireDiary';
import useOpenQuickLog from '../quickLog/useOpenQuickLog';
import ReflectionBody from './ReflectionBody';
import ReflectionHeader from './ReflectionHeader';
import useViewedReflection from './useViewedReflection';

const MIN_ENTRY_COUNT_FOR_TRENDS = 4;

/** Route params: `{relationshipId, sessionId?, entryId?, seededShareId?, opener?}`. */
function ReflectionScreen({ route: { params }, relationship }) {
  const text = strings.reflection;
  const openQuickLog = useOpenQuickLog();
  const view = useViewedReflection(relationship.id, params.sessionId);
  const entryCount = useSelector((state) => selectDiaryEntries(state, relationship.id).length);
  const isNewDiary = entryCount < MIN_ENTRY_COUNT_FOR_TRENDS;

  return (
    <Screen>
      <ReflectionHeader relationship={relationship} reflection={view.reflection} />
      {entryCount === 0 && !view.reflection ? (
        <ScreenBody>
          <EmptyState
            icon="sparkles"
            title={text.emptyTitle}
            message={text.emptyMessage(relationship.name)}
            actionLabel={strings.common.tabs.log}
            onAction={() => openQuickLog(relationship.id)}
          />
        </ScreenBody>
      ) : (
        <ReflectionBody
          key={relationship.id}
          relationship={relationship}
          params={params}
          view={view}
          openers={isNewDiary ? text.openers.newDiary : text.openers.diary}
        />
      )}
    </Screen>
  );
}

export default requireDiary(ReflectionScreen);
