import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import Button from '../../components/Button';
import Notice from '../../components/Notice';
import Sheet from '../../components/Sheet';
import Typography from '../../components/Typography';
import useRequireUnlock from '../../hooks/useRequireUnlock';
import { strings } from '../../i18n';
import { exportData } from '../../store/export';
import { selectSyncStatus } from '../../store/sync';

const text = strings.settings.export;

function selectIsRestoring(state) {
  const { lastSyncedAt, restoreProgress } = selectSyncStatus(state);
  return !lastSyncedAt || restoreProgress !== null;
}

export default function ExportSheet({ onClose }) {
  const dispatch = useDispatch();
  const requireUnlock = useRequireUnlock();
  const isRestoring = useSelector(selectIsRestoring);
  const [status, setStatus] = useState('idle');

  async function shareExport() {
    if (!(await requireUnlock())) return;
    setStatus('exporting');
    try {
      if (await dispatch(exportData())) onClose();
      else setStatus('idle');
    } catch {
      setStatus('failed');
    }
  }

  return (
    <Sheet
      title={text.title}
      onClose={onClose}
      footer={
        <>
          {status === 'failed' && <Notice variant="error" message={text.failed} />}
          <Button
            icon="share-outline"
            label={text.confirm}
            isBusy={status === 'exporting'}
            onPress={shareExport}
          />
        </>
      }
    >
      <Typography color="secondary">{text.message}</Typography>
      {isRestoring && <Notice variant="offline" message={text.incomplete} />}
      <Notice icon="lock-open" message={text.warning} />
    </Sheet>
  );
}
