/** The fake companion, which quotes the diary's first entry and ends with a question. */
import { v4 as createUuid } from 'uuid';

import { deleteSession } from '../deletion';
import HttpError from '../HttpError';
import { isCrisisText } from './entries';

const FREE_SESSION_COUNT = 5;
const SESSION_DURATION_MS = 24 * 60 * 60 * 1000;
const SUGGESTED_REPLIES = ['I’m not sure', 'What else do you notice?'];

function startSession({ params, body, account, database }) {
  const { user } = account;
  if (user.tier === 'free' && user.sessionsThisMonth >= FREE_SESSION_COUNT) {
    throw new HttpError(402, 'session_limit_reached');
  }
  user.sessionsThisMonth += 1;
  database.putRow(account, 'sessions', {
    id: params.sessionId,
    relationshipId: body.relationshipId,
    startedAt: new Date().toISOString(),
    seededShareId: body.seededShareId ?? null,
    deleted: false,
  });
}

function storeMessage({ params, account, database }, fields) {
  const message = {
    sessionId: params.sessionId,
    segments: [],
    citedEntryIds: [],
    isCrisis: false,
    crisisKind: null,
    replyToMessageId: null,
    createdAt: new Date().toISOString(),
    deleted: false,
    ...fields,
  };
  database.putRow(account, 'messages', message);
  return message;
}

function createReply({ messageId, text }, entry) {
  const segments = [
    { type: 'text', text: 'You wrote: ' },
    { type: 'quote', text: `“${entry.text}”`, entryId: entry.id, display: 'card' },
    { type: 'text', text: ' What was that like for you?' },
  ];
  return {
    id: createUuid(),
    role: 'companion',
    text: segments.map((segment) => segment.text).join(''),
    segments,
    citedEntryIds: [entry.id],
    replyToMessageId: messageId,
    ...(isCrisisText(text) && { isCrisis: true, crisisKind: 'abuse' }),
  };
}

function serializeReply({ account, database }, reply) {
  return {
    ...reply,
    suggestedReplies: SUGGESTED_REPLIES,
    userMessage: database.getRow(account, 'messages', reply.replyToMessageId),
    session: database.getRow(account, 'sessions', reply.sessionId),
    user: account.user,
  };
}

function resumeSession({ body: { seededShareId }, account, database }, session) {
  if (session.deleted || Date.now() >= Date.parse(session.startedAt) + SESSION_DURATION_MS) {
    throw new HttpError(409, 'session_closed');
  }
  if (seededShareId) database.putRow(account, 'sessions', { ...session, seededShareId });
}

function sendMessage(context) {
  const { params, body, account, database } = context;
  const storedReply = database
    .listLiveRows(account, 'messages')
    .find((message) => message.replyToMessageId === body.messageId);
  if (storedReply) return serializeReply(context, storedReply);
  const entry = database
    .listLiveRows(account, 'entries')
    .find(({ relationshipId }) => relationshipId === body.relationshipId);
  if (!entry) throw new HttpError(409, 'empty_diary');
  const session = database.getRow(account, 'sessions', params.sessionId);
  if (session) resumeSession(context, session);
  else startSession(context);
  const citedEntryIds = body.entryId ? [body.entryId] : [];
  storeMessage(context, { id: body.messageId, role: 'user', text: body.text, citedEntryIds });
  return serializeReply(context, storeMessage(context, createReply(body, entry)));
}

function deleteReflection(context) {
  const session = context.database.getRow(context.account, 'sessions', context.params.sessionId);
  if (!session) throw new HttpError(404, 'not_found');
  deleteSession(context, session);
}

export default [
  { method: 'POST', path: '/reflections/{sessionId}/messages', handle: sendMessage },
  { method: 'DELETE', path: '/reflections/{sessionId}', status: 204, handle: deleteReflection },
];
