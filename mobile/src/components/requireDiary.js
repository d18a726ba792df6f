import { useSelector } from 'react-redux';

import MissingRecordScreen from './MissingRecordScreen';
import { strings } from '../i18n';
import { selectRelationshipById } from '../store/relationships';

/** Wraps a screen so that it receives the `relationship` of its `relationshipId` route param. */
export default function requireDiary(DiaryScreen) {
  return function DiaryGuard(screenProps) {
    const { relationshipId } = screenProps.route.params;
    const relationship = useSelector((state) => selectRelationshipById(state, relationshipId));
    const { missingTitle, missingMessage } = strings.diary;
    if (!relationship) return <MissingRecordScreen title={missingTitle} message={missingMessage} />;
    return <DiaryScreen {...screenProps} relationship={relationship} />;
  };
}
