import { StyleSheet } from 'react-native';

import { strings } from '../i18n';
import Button from './Button';
import Row from './Row';

/**
 * A cancel button beside an optional main button with the props `action`, for sheets that lack the
 * height to stack them. They wrap when their labels do not fit.
 */
export default function ActionRow({ action, cancelLabel = strings.common.cancel, onCancel }) {
  return (
    <Row isWrapping>
      <Button variant="secondary" label={cancelLabel} onPress={onCancel} style={styles.cancel} />
      {action && <Button {...action} style={styles.action} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  cancel: { flexGrow: 1, flexShrink: 1 },
  action: { flexGrow: 4, flexShrink: 1 },
});
