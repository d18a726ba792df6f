import { useSelector } from 'react-redux';

import Card from '../../components/Card';
import ProgressBar from '../../components/ProgressBar';
import Typography from '../../components/Typography';
import { strings } from '../../i18n';
import { selectSyncStatus } from '../../store/sync';

/** Shown while a first sign-in, or a long absence, pulls many pages. */
export default function RestoreProgress() {
  const progress = useSelector((state) => selectSyncStatus(state).restoreProgress);
  if (progress === null) return null;
  return (
    <Card variant="accent">
      <Typography variant="cardTitle">
        {strings.relationships.restoringTitle(Math.round(progress * 100))}
      </Typography>
      <ProgressBar fraction={progress} />
      <Typography variant="caption" color="caption">
        {strings.relationships.restoringMessage}
      </Typography>
    </Card>
  );
}
