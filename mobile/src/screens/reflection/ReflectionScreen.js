import { useMemo } from 'react';
import { useSelector } from 'react-redux';

import EmptyState from '../../components/EmptyState';
import requireDiary from '../../components/requireDiary';
import Screen from '../../components/Screen';
import ScreenBody from '../../components/ScreenBody';
import { strings } from '../../i18n';
import { selectDiaryEntries } from '../../store/entries';
import useOpenQuickLog from '../quickLog/useOpenQuickLog';
import ReflectionBody from './ReflectionBody';
import ReflectionHeader from './ReflectionHeader';
import useViewedReflection from './useViewedReflection';

const MIN_ENTRY_COUNT_FOR_TRENDS = 4;

/** Questions about trends or good times suit neither a new diary nor one that records danger. */
function chooseOpeners(entries) {
  const { diary, gentle } = strings.reflection.openers;
  const isNew = entries.length < MIN_ENTRY_COUNT_FOR_TRENDS;
  return isNew || entries.some((entry) => entry.isCrisis) ? gentle : diary;
}

/** Route params: `{relationshipId, sessionId?, entryId?, seededShareId?, opener?}`. */
function ReflectionScreen({ route: { params }, relationship }) {
  const text = strings.reflection;
  const openQuickLog = useOpenQuickLog();
  const view = useViewedReflection(relationship.id, params.sessionId);
  const entries = useSelector((state) => selectDiaryEntries(state, relationship.id));
  const openers = useMemo(() => chooseOpeners(entries), [entries]);

  return (
    <Screen>
      <ReflectionHeader relationship={relationship} reflection={view.reflection} />
      {entries.length === 0 && !view.reflection ? (
        <ScreenBody>
          <EmptyState
            icon="sparkles"
            title={text.emptyTitle}
            message={text.emptyMessage(relationship.name)}
            actionLabel={strings.common.logMoment}
            onAction={() => openQuickLog(relationship.id)}
          />
        </ScreenBody>
      ) : (
        <ReflectionBody
          key={relationship.id}
          relationship={relationship}
          params={params}
          view={view}
          openers={openers}
        />
      )}
    </Screen>
  );
}

export default requireDiary(ReflectionScreen);
