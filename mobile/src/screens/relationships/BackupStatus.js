import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import Icon from '../../components/Icon';
import Row from '../../components/Row';
import Typography from '../../components/Typography';
import { strings } from '../../i18n';
import { selectSyncStatus } from '../../store/sync';

const ICONS = {
  offline: 'cloud-offline',
  failed: 'time',
  backingUp: 'sync',
  backedUp: 'lock-closed',
};

function selectBackupState(state) {
  const { isOnline, isSyncing, hasFailed, unsentCount } = selectSyncStatus(state);
  if (!isOnline) return 'offline';
  if (unsentCount === 0 && !hasFailed) return 'backedUp';
  return isSyncing && !hasFailed ? 'backingUp' : 'failed';
}

export default function BackupStatus() {
  const backupState = useSelector(selectBackupState);
  return (
    <Row gap="xs">
      <Icon name={ICONS[backupState]} size={13} color="caption" />
      <Typography variant="caption" color="caption" style={styles.label}>
        {strings.relationships.status[backupState]}
      </Typography>
    </Row>
  );
}

const styles = StyleSheet.create({
  label: { flexShrink: 1 },
});
