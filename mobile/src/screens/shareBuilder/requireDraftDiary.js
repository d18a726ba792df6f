import MissingDiaryScreen from '../../components/MissingDiaryScreen';
import useShareDraft from './useShareDraft';

/** Wraps a step of the builder, and renders it only while the draft's diary exists. */
export default function requireDraftDiary(StepScreen) {
  return function DraftDiaryGuard(screenProps) {
    const { relationship } = useShareDraft();
    if (relationship) return <StepScreen {...screenProps} />;
    return <MissingDiaryScreen />;
  };
}
