import { useSelector } from 'react-redux';

import { selectRelationshipById } from '../store/relationships';
import MissingDiaryScreen from './MissingDiaryScreen';

/** Wraps a screen so that it receives the `relationship` of its `relationshipId` route param. */
export default function requireDiary(DiaryScreen) {
  return function DiaryGuard(screenProps) {
    const { relationshipId } = screenProps.route.params;
    const relationship = useSelector((state) => selectRelationshipById(state, relationshipId));
    if (!relationship) return <MissingDiaryScreen />;
    return <DiaryScreen {...screenProps} relationship={relationship} />;
  };
}
