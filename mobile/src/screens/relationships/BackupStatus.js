import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import Icon from '../../components/Icon';
import Row from '../../components/Row';
import Typography from '../../components/Typography';
import { strings } from '../../i18n';
import { isOrphaned, selectUnsentEntries } from '../../store/entries/selectors';
import { selectSyncStatus } from '../../store/sync';
import { MAX_HEADER_FONT_SCALE } from '../../theme';

const ICONS = {
  offline: 'cloud-offline',
  failed: 'time',
  partial: 'cloud-offline',
  backingUp: 'sync',
  backedUp: 'lock-closed',
};

function selectBackupState(state) {
  const { isOnline, hasFailed, unsentCount } = selectSyncStatus(state);
  if (!isOnline) return 'offline';
  if (hasFailed) return 'failed';
  if (unsentCount === 0) return 'backedUp';
  // No retry sends these: each needs an edit, a move or a deletion.
  const isBlocked = (entry) => entry.rejection || isOrphaned(entry, state.vault.relationships);
  return selectUnsentEntries(state).some(isBlocked) ? 'partial' : 'backingUp';
}

export default function BackupStatus() {
  const backupState = useSelector(selectBackupState);
  return (
    <Row gap="xs">
      <Icon name={ICONS[backupState]} size={13} color="caption" />
      <Typography
        variant="caption"
        color="caption"
        maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
        style={styles.label}
      >
        {strings.relationships.status[backupState]}
      </Typography>
    </Row>
  );
}

const styles = StyleSheet.create({
  label: { flexShrink: 1 },
});
