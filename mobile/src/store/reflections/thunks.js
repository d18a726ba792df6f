import { deleteSession, postMessage } from '../../api/reflections';
import { selectEntryById } from '../entries';
import { receiveRecords, selectSharesById, toTombstone } from '../serverRecords';
import { receiveUser } from '../session';
import { selectSyncStatus, syncNow } from '../sync';
import { selectReflectionById } from './selectors';

/** Leaves out a reference that the server cannot resolve, which would fail every retry. */
function buildMessageBody(state, relationshipId, { messageId, text, entryId, seededShareId }) {
  const entry = selectEntryById(state, entryId);
  return {
    messageId,
    relationshipId,
    text,
    entryId: entry && !entry.isUnsent ? entryId : undefined,
    seededShareId: selectSharesById(state)[seededShareId]?.id,
  };
}

/** Sends `outgoing` (see drafts.js) to `sessionId`, or to a new session, and stores the reply. */
export function sendMessage({ relationshipId, sessionId, outgoing }) {
  return async (dispatch, getState, { api, account }) => {
    // The server needs the latest entries and deletions before it selects quotes.
    if (selectSyncStatus(getState()).unsentCount > 0) await dispatch(syncNow());
    const body = buildMessageBody(getState(), relationshipId, outgoing);
    try {
      const response = await postMessage(api, sessionId ?? outgoing.newSessionId, body);
      const { session, userMessage, user, ...reply } = response;
      await dispatch(receiveRecords({ sessions: [session], messages: [userMessage, reply] }));
      dispatch(receiveUser(user));
    } catch (error) {
      // A refusal means that the phone's copy of the count, the session or the diary is stale.
      if ([402, 404, 409].includes(error.status)) account.syncEngine?.requestSync();
      if (error.code === 'session_closed' && sessionId) {
        await dispatch(receiveRecords({ sessions: [{ id: sessionId, isClosed: true }] }));
      }
      throw error;
    }
  };
}

/** Needs a connection. */
export function deleteReflection(sessionId) {
  return async (dispatch, getState, { api }) => {
    await deleteSession(api, sessionId);
    const turns = selectReflectionById(getState(), sessionId)?.turns ?? [];
    const messages = turns.flatMap(({ message, reply }) => [message, reply]).map(toTombstone);
    await dispatch(receiveRecords({ sessions: [{ id: sessionId, deleted: true }], messages }));
  };
}
