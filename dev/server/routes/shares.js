/** Shares, with a plain word replacement in place of the real server's redaction. */
import { v4 as createUuid } from 'uuid';

import HttpError from '../HttpError';

const DAY_MS = 24 * 60 * 60 * 1000;
const ERASED_RESPONSE_FIELDS = {
  deleted: true,
  nickname: '',
  read: null,
  standsOut: '',
  wantYouToKnow: '',
};

function requireRow({ database, account }, tableName, id) {
  const row = database.getRow(account, tableName, id);
  if (!row || row.deleted) throw new HttpError(404, 'not_found');
  return row;
}

function countPatterns(entries) {
  const patternsByKey = {};
  for (const { dimension, kind } of entries.filter((entry) => entry.dimension && entry.kind)) {
    const count = (patternsByKey[dimension + kind]?.count ?? 0) + 1;
    patternsByKey[dimension + kind] = { dimension, kind, count, windowCounts: [count] };
  }
  return Object.values(patternsByKey);
}

function previewShare(context) {
  const { type, relationshipId, entryIds, question, includeName, includeDates } = context.body;
  const { name, role } = requireRow(context, 'relationships', relationshipId);
  const entries = entryIds.map((id) => requireRow(context, 'entries', id));
  let hiddenNameCount = 0;
  const redactText = (text) =>
    text.replace(/\p{L}+/gu, (word) => {
      if (context.body.hiddenWords?.includes(word)) return '[hidden]';
      if (includeName || word !== name) return word;
      hiddenNameCount += 1;
      return `[${role[0].toUpperCase()}${role.slice(1)}]`;
    });
  const snapshot = {
    version: 1,
    type,
    name: includeName ? name : null,
    question: question ? redactText(question) : null,
    entries: entries.map(({ text, occurredAt, dimension, lifeArea, kind }) => {
      const date = includeDates ? occurredAt.slice(0, 10) : null;
      return { text: redactText(text), date, dimension, lifeArea, kind };
    }),
    windowDays: [90],
    patterns: type === 'therapist' ? countPatterns(entries) : [],
  };
  const hash = [...JSON.stringify(snapshot)].reduce(
    (sum, character) => (sum * 31 + character.codePointAt(0)) % 2 ** 32,
    0,
  );
  return { snapshot, previewDigest: hash.toString(16), hiddenNameCount };
}

function createShare(context) {
  const { body, database, account } = context;
  const storedShare = database.getRow(account, 'shares', body.id);
  if (storedShare) return storedShare;
  const { snapshot, previewDigest } = previewShare(context);
  if (previewDigest !== body.previewDigest) throw new HttpError(409, 'preview_changed');
  const { id, type, relationshipId, entryIds, includeName = false, expiresInDays = 14 } = body;
  const share = {
    id,
    type,
    relationshipId,
    entryIds,
    includeName,
    snapshot,
    question: snapshot.question,
    url: `https://tuckleaf.example/s/${createUuid().replaceAll('-', '')}`,
    status: 'active',
    deleted: false,
    createdAt: new Date().toISOString(),
    expiresAt: new Date(Date.now() + expiresInDays * DAY_MS).toISOString(),
  };
  database.putRow(account, 'shares', share);
  return share;
}

function updateRow(context, tableName, id, fields) {
  const row = { ...requireRow(context, tableName, id), ...fields };
  context.database.putRow(context.account, tableName, row);
  return row;
}

function listResponses(context) {
  const share = requireRow(context, 'shares', context.params.id);
  return context.database
    .listLiveRows(context.account, 'responses')
    .filter(({ shareId }) => shareId === share.id);
}

function revokeShare(context) {
  return updateRow(context, 'shares', context.params.id, { status: 'revoked' });
}

function deleteShare(context) {
  for (const { id } of listResponses(context)) {
    updateRow(context, 'responses', id, ERASED_RESPONSE_FIELDS);
  }
  const erasedFields = { url: null, snapshot: null, question: null, entryIds: [] };
  updateRow(context, 'shares', context.params.id, { ...erasedFields, deleted: true });
}

function deleteResponse(context) {
  updateRow(context, 'responses', context.params.responseId, ERASED_RESPONSE_FIELDS);
}

export default [
  { method: 'POST', path: '/shares/preview', handle: previewShare },
  { method: 'POST', path: '/shares', status: 201, handle: createShare },
  { method: 'POST', path: '/shares/{id}/revoke', handle: revokeShare },
  { method: 'DELETE', path: '/shares/{id}', status: 204, handle: deleteShare },
  { method: 'GET', path: '/shares/{id}/responses', handle: listResponses },
  {
    method: 'DELETE',
    path: '/shares/{id}/responses/{responseId}',
    status: 204,
    handle: deleteResponse,
  },
];
