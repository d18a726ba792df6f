import MissingRecordScreen from '../../components/MissingRecordScreen';
import { strings } from '../../i18n';
import useShareDraft from './useShareDraft';

/** Wraps a step of the builder, and renders it only while the draft's diary exists. */
export default function requireDraftDiary(StepScreen) {
  return function DraftDiaryGuard(screenProps) {
    const { relationship } = useShareDraft();
    if (relationship) return <StepScreen {...screenProps} />;
    const { missingTitle, missingMessage } = strings.diary;
    return <MissingRecordScreen title={missingTitle} message={missingMessage} />;
  };
}
