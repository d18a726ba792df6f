import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useDispatch, useSelector, useStore } from 'react-redux';
import { v4 as createUuid } from 'uuid';

import { useOpenSheet } from '../../context/SheetContext';
import useIsOnline from '../../hooks/useIsOnline';
import { strings } from '../../i18n';
import {
  joinTexts,
  MAX_MESSAGE_LENGTH,
  restoreOutgoing,
  selectIsOutgoingDelivered,
  selectReflectionDraft,
  sendMessage,
  updateReflectionDraft,
} from '../../store/reflections';
import { detectCrisis } from '../../utils/crisis';
import { createTextSchema } from '../../utils/validation';
import PaywallSheet from '../subscription/PaywallSheet';

const messageSchema = createTextSchema(MAX_MESSAGE_LENGTH, strings.reflection.messageRequired);

/**
 * Sends messages to `sessionId`, or to a new session. No path loses the text: a message that cannot
 * be sent stays in the composer, and one that fails stays as `outgoing` with the same id.
 * `crisisKind` describes the message that has no reply yet.
 */
export default function useMessageSender({ relationshipId, sessionId, isAtLimit, onDelivered }) {
  const dispatch = useDispatch();
  const store = useStore();
  const navigation = useNavigation();
  const openSheet = useOpenSheet();
  const isOnline = useIsOnline();
  const draft = useSelector((state) => selectReflectionDraft(state, relationshipId));
  const isDelivered = useSelector((state) => selectIsOutgoingDelivered(state, relationshipId));
  const [attempt, setAttempt] = useState({});
  const outgoing = isDelivered ? null : draft.outgoing;
  const updateDraft = (fields) => dispatch(updateReflectionDraft(relationshipId, fields));

  useEffect(() => {
    if (isDelivered) dispatch(updateReflectionDraft(relationshipId, { outgoing: null }));
  }, [dispatch, isDelivered, relationshipId]);

  /** Resolves to whether the user subscribed. The paywall never covers a support card. */
  const offerSubscription = async (text) => !detectCrisis(text) && openSheet(PaywallSheet);

  async function deliverMessage(message) {
    setAttempt({ isSending: true });
    try {
      await dispatch(sendMessage({ relationshipId, sessionId, outgoing: message }));
      onDelivered();
      setAttempt({});
    } catch (error) {
      if (error.status !== 402 && error.code !== 'session_closed') {
        setAttempt({ error });
        return;
      }
      dispatch(restoreOutgoing(relationshipId));
      setAttempt({ crisisKind: detectCrisis(message.text) });
      if (error.status === 402 && navigation.isFocused()) await offerSubscription(message.text);
    }
  }

  /** `references` holds the `entryId` and `seededShareId` that the message is about. */
  async function sendText(typedText, references) {
    // Two taps can arrive before a render: the second finds the first one's message in the store.
    if (selectReflectionDraft(store.getState(), relationshipId).outgoing !== draft.outgoing) return;
    const fullText = joinTexts(outgoing?.text, typedText);
    const { data: text, error } = messageSchema.safeParse(fullText);
    updateDraft({ text: typedText });
    setAttempt({ crisisKind: detectCrisis(fullText), inputError: error?.issues[0].message });
    if (error || !isOnline || (isAtLimit && !(await offerSubscription(text)))) return;

    const newSessionId = outgoing?.newSessionId ?? createUuid();
    const message = { ...references, messageId: createUuid(), newSessionId, text };
    updateDraft({ text: '', outgoing: message });
    await deliverMessage(message);
  }

  return {
    text: draft.text,
    outgoing,
    isSending: Boolean(attempt.isSending),
    error: attempt.error,
    inputError: attempt.inputError,
    crisisKind: attempt.crisisKind ?? (outgoing && detectCrisis(outgoing.text)),
    sendText,
    retryOutgoing: () => deliverMessage(outgoing),
    editOutgoing() {
      dispatch(restoreOutgoing(relationshipId));
      setAttempt({ crisisKind: detectCrisis(outgoing.text) });
    },
    changeText(text) {
      updateDraft({ text });
      if (attempt.inputError) setAttempt({ crisisKind: attempt.crisisKind });
    },
  };
}
