/** A reflection is a session with its `turns`, each a user's `message` and its `reply`. */
import { createSelector, lruMemoize } from '@reduxjs/toolkit';

import { selectMessagesById, selectSessionsById } from '../serverRecords';
import { isReflectionOpen } from './limits';

/** Compares UTC timestamps, whose text order is their time order. */
const compareTimes = (first, second) => Number(first > second) - Number(first < second);

function groupTurnsBySession(messagesById) {
  const replies = Object.values(messagesById)
    .filter((message) => messagesById[message.replyToMessageId])
    .sort((first, second) => compareTimes(first.createdAt, second.createdAt));
  const turnsBySessionId = {};
  for (const reply of replies) {
    const message = messagesById[reply.replyToMessageId];
    (turnsBySessionId[reply.sessionId] ??= []).push({ message, reply });
  }
  return turnsBySessionId;
}

/** Newest first. A session whose messages have not been pulled yet is left out. */
const selectReflections = createSelector(
  [selectSessionsById, selectMessagesById],
  (sessionsById, messagesById) =>
    Object.entries(groupTurnsBySession(messagesById))
      .filter(([sessionId]) => sessionsById[sessionId])
      .map(([sessionId, turns]) => ({ ...sessionsById[sessionId], turns }))
      .sort((first, second) => compareTimes(second.startedAt, first.startedAt)),
  { memoize: lruMemoize },
);

export const selectReflectionById = (state, sessionId) =>
  selectReflections(state).find(({ id }) => id === sessionId);

export const selectDiaryReflections = createSelector(
  [selectReflections, (_state, relationshipId) => relationshipId],
  (reflections, relationshipId) =>
    reflections.filter((reflection) => reflection.relationshipId === relationshipId),
);

export const selectOpenReflection = (state, relationshipId) =>
  selectDiaryReflections(state, relationshipId).find(isReflectionOpen);

/** The reflections that quote the entry or started from it. */
export const selectEntryReflections = createSelector(
  [selectReflections, (_state, entryId) => entryId],
  (reflections, entryId) =>
    reflections.filter(({ turns }) =>
      turns.some(
        ({ message, reply }) =>
          message.citedEntryIds.includes(entryId) || reply.citedEntryIds.includes(entryId),
      ),
    ),
);
