import { useSelector } from 'react-redux';

import useIsOnline from '../../hooks/useIsOnline';
import { strings } from '../../i18n';
import { selectRelationshipById } from '../../store/relationships';
import Chip from '../Chip';
import LabelChips from './LabelChips';

const { status } = strings.entries;

function PendingChip() {
  return <Chip icon="time-outline" label={useIsOnline() ? status.sorting : status.offline} />;
}

/** An entry's labels, or why it has none yet, and any sync problem. */
export default function EntryChips({ entry }) {
  const hasDiary = useSelector((state) =>
    Boolean(selectRelationshipById(state, entry.relationshipId)),
  );
  const isLocalOnly = Boolean(entry.rejection) || !hasDiary;
  return (
    <LabelChips labels={entry}>
      {entry.classStatus === 'pending' && !isLocalOnly && <PendingChip />}
      {entry.classStatus === 'failed' && (
        <Chip icon="refresh" label={status.failed} color="accent" />
      )}
      {isLocalOnly && <Chip icon="cloud-offline-outline" label={status.rejected} />}
      {entry.conflictTexts?.length > 0 && <Chip icon="copy-outline" label={status.conflict} />}
    </LabelChips>
  );
}
