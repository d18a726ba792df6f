import { StyleSheet } from 'react-native';

import Notice from '../../components/Notice';
import Pill from '../../components/Pill';
import Row from '../../components/Row';
import { describeError, strings } from '../../i18n';
import { UserBubble } from './Bubbles';
import TypingBubble from './TypingBubble';

/** The message that has no reply yet: being answered, or failed and ready to retry. */
export default function OutgoingMessage({ sender }) {
  const { outgoing, isSending, error } = sender;
  return (
    <>
      <UserBubble text={outgoing.text} />
      {isSending ? (
        <TypingBubble />
      ) : (
        <>
          <Notice
            variant="error"
            message={error ? describeError(error) : strings.reflection.notSent}
          />
          <Row isWrapping style={styles.actions}>
            <Pill
              icon="pencil"
              label={strings.reflection.editMessage}
              onPress={sender.editOutgoing}
            />
            <Pill
              isSelected
              icon="refresh"
              label={strings.common.retry}
              onPress={sender.retryOutgoing}
            />
          </Row>
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  actions: { justifyContent: 'flex-end' },
});
